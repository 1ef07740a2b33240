import { isUnhealthyAqi } from '@catkin/core/air';
import type { ConditionsSnapshot, ForecastDay } from '@catkin/core/conditions';
import { formatLocalDate, type LocalDate } from '@catkin/core/dates';
import { getSelectedUpi, POLLEN_TYPES, type Allergen } from '@catkin/core/pollen';

import { formatWeekday } from '../dates';
import { getUpiLabel } from '../labels';
import { formatAllergens, formatAqi } from '../snapshot-text';
import { describeMissingSource } from './source-text';

const MAX_NAMED_ALLERGEN_COUNT = 3;

/** "grass and oak", "all pollens", "your 5 pollens". */
export function summarizeAllergens(allergens: readonly Allergen[]): string {
  if (POLLEN_TYPES.every((type) => allergens.includes(type))) return 'all pollens';
  return allergens.length > MAX_NAMED_ALLERGEN_COUNT
    ? `your ${allergens.length} pollens`
    : formatAllergens(allergens);
}

/** "Today" or "Wednesday". */
export function formatDayName(localDate: LocalDate, today: LocalDate): string {
  return localDate === today ? 'Today' : formatWeekday(localDate);
}

/** "Today" or "Wed". */
export function formatShortDayName(localDate: LocalDate, today: LocalDate): string {
  return localDate === today ? 'Today' : formatLocalDate(localDate, 'ddd');
}

/** Such a day can have the lowest pollen, but no text calls it the best day. */
function hasUnhealthyAir(day: ForecastDay, { localDate, aqi }: ConditionsSnapshot): boolean {
  return day.localDate === localDate && isUnhealthyAqi(aqi.overall);
}

export function describeOutlook(
  snapshot: ConditionsSnapshot,
  bestDay: ForecastDay | null,
): { title: string; subtitle?: string } {
  const { stale, localDate, aqi } = snapshot;
  if (stale) return { title: `Forecast from ${formatWeekday(localDate)}` };
  if (!bestDay) {
    return { title: 'No pollen forecast', subtitle: describeMissingSource(snapshot, 'pollen') };
  }
  if (hasUnhealthyAir(bestDay, snapshot)) {
    return {
      title: 'Today has your lowest pollen',
      subtitle: `But mind the air: ${formatAqi(aqi.overall)}`,
    };
  }
  return { title: `${formatDayName(bestDay.localDate, localDate)} is your best day` };
}

/** The spoken label of one day of the strip. It starts with the visible text, for voice control. */
export function describeOutlookDay(
  day: ForecastDay,
  snapshot: ConditionsSnapshot,
  { dayName, isBest }: { dayName: string; isBest: boolean },
): string {
  const upi = getSelectedUpi(day, snapshot.allergens);
  const starLabel = hasUnhealthyAir(day, snapshot) ? 'lowest pollen' : 'best day';
  return [
    dayName,
    upi,
    getUpiLabel(upi),
    day.estimated ? 'estimate' : null,
    isBest ? starLabel : null,
  ]
    .filter((part) => part !== null)
    .join(', ');
}
