import type { ForecastDay } from '../conditions';
import { addDays, listDates, type LocalDate } from '../dates';
import { getSelectedUpi, type Allergen } from '../pollen';

const WEEK_DAY_COUNT = 7;

export type LimitRelation = 'below' | 'at' | 'above';

export interface OutlookDay {
  localDate: LocalDate;
  /** The selected UPI. Null when the forecast has no value for the date. */
  upi: number | null;
  estimated: boolean;
}

/** Always seven days from `today`, whichever dates `forecast` covers. */
export function buildWeekOutlook(
  forecast: readonly ForecastDay[],
  allergens: readonly Allergen[],
  today: LocalDate,
): OutlookDay[] {
  return listDates(today, addDays(today, WEEK_DAY_COUNT - 1)).map((localDate) => {
    const day = forecast.find((candidate) => candidate.localDate === localDate);
    const upi = day ? getSelectedUpi(day, allergens) : null;
    return { localDate, upi, estimated: upi !== null && day?.estimated === true };
  });
}

/** Null when either value is missing. */
export function getLimitRelation(
  upi: number | null,
  limitUpi: number | null,
): LimitRelation | null {
  if (upi === null || limitUpi === null) return null;
  if (upi === limitUpi) return 'at';
  return upi > limitUpi ? 'above' : 'below';
}

export function listDaysByRelation(
  days: readonly OutlookDay[],
  limitUpi: number | null,
  relation: LimitRelation,
): OutlookDay[] {
  return days.filter(({ upi }) => getLimitRelation(upi, limitUpi) === relation);
}
