import type { DailySnapshot } from '@catkin/core/conditions';
import { addDays, formatLocalDate, type LocalDate } from '@catkin/core/dates';
import type { CheckIn, RoutineEntry } from '@catkin/core/journal';
import { findTopAllergen } from '@catkin/core/pollen';

import { ALLERGEN_LABELS } from '../labels';
import { formatCount } from '../text';

export const WRITE_FAILURE_TEXT =
  "Couldn't save that. Your phone may be out of space. Your earlier entries are safe.";

export const SOURCE_LABELS: Record<Exclude<CheckIn['source'], 'app'>, string> = {
  widget: 'From widget',
  voice: 'By voice',
};

/** "Today", "Yesterday", "Sun, Apr 11", or "Apr 11, 2026" in another year. */
export function formatJournalDate(localDate: LocalDate, today: LocalDate): string {
  if (localDate === today) return 'Today';
  if (localDate === addDays(today, -1)) return 'Yesterday';
  const isThisYear = localDate.slice(0, 4) === today.slice(0, 4);
  return formatLocalDate(localDate, isThisYear ? 'ddd, MMM D' : 'MMM D, YYYY');
}

function formatRecordedPollen(snapshot: DailySnapshot): string {
  const top = findTopAllergen(snapshot, snapshot.allergens);
  if (!top) return 'No pollen data';
  const text = `${ALLERGEN_LABELS[top.allergen]} ${top.upi}`;
  return snapshot.estimated ? `${text} (estimate)` : text;
}

function listConditionParts(snapshot: DailySnapshot | null, activeLabel?: string): string[] {
  if (!snapshot) return ['No conditions recorded'];
  const { aqi, locationLabel } = snapshot;
  return [
    formatRecordedPollen(snapshot),
    aqi.overall === null ? 'No air data' : `AQI ${aqi.overall}`,
    ...(locationLabel === activeLabel ? [] : [locationLabel]),
  ];
}

/** "Grass 4 · AQI 62 · 1 dose". Names the recorded city when it differs from `activeLabel`. */
export function formatDaySummary(
  snapshot: DailySnapshot | null,
  doseCount: number,
  activeLabel?: string,
): string {
  const doseParts = doseCount > 0 ? [formatCount(doseCount, 'dose')] : [];
  return [...listConditionParts(snapshot, activeLabel), ...doseParts].join(' · ');
}

/** "10 mg", "2", or null without an amount. */
export function formatEntryAmount({ amount, unit }: RoutineEntry): string | null {
  if (amount === null) return null;
  return unit ? `${amount} ${unit}` : String(amount);
}
