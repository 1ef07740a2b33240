import { getHourDate, type ConditionsSnapshot, type HourlyConditions } from '../conditions';
import { getSelectedUpi } from '../pollen';

/** The lower of the day's selected UPI and the hour's `pollenMax`; null when either is missing. */
export function getHourlySelectedUpi(
  snapshot: ConditionsSnapshot,
  hour: HourlyConditions,
): number | null {
  const day = snapshot.forecast.find(({ localDate }) => localDate === getHourDate(hour));
  const dayUpi = day ? getSelectedUpi(day, snapshot.allergens) : null;
  return dayUpi === null || hour.pollenMax === null ? null : Math.min(dayUpi, hour.pollenMax);
}
