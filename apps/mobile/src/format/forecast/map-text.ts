import { formatLocalDate, type LocalDate } from '@catkin/core/dates';
import type { MapLayer, MapValue, StateGroup } from '@catkin/core/forecast';

import { formatLongDate } from '../dates';
import { formatUpi } from '../labels';
import { formatCount } from '../text';

export function formatMapValue(value: MapValue): string {
  if (value === 'inSeason') return 'Typically in season';
  return value === 'outOfSeason' ? 'Typically out of season' : formatUpi(value);
}

/** Says "Today" only when the values carry the user's own date. */
export function describeMapLayer({ kind, date }: MapLayer, today: LocalDate): string {
  switch (kind) {
    case 'current':
      return date === today ? `Today, ${formatLocalDate(date, 'MMMM D')}` : formatLongDate(date);
    case 'stale':
      return `${formatLongDate(date)} · Out of date`;
    case 'typical':
      return `Typical seasons in ${formatLocalDate(date, 'MMMM')}, not live readings`;
  }
}

/** "4 High: 7 states. 3 Moderate: 12 states." */
export function summarizeStateGroups(groups: StateGroup<unknown>[]): string {
  return groups
    .map(({ value, states }) => `${formatMapValue(value)}: ${formatCount(states.length, 'state')}.`)
    .join(' ');
}
