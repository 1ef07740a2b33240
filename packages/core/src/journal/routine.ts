import type { LocalDate } from '../dates';
import type { RoutineEntry, RoutineItem } from './entities';
import { getNextUpdatedAt } from './revisions';

/**
 * Moves `itemId` by `offset` among the unarchived `items`, which are sorted by `order`. Returns the
 * items whose `order` changes: none when the move would leave the list.
 */
export function reorderRoutineItems(
  items: readonly RoutineItem[],
  itemId: string,
  offset: number,
): RoutineItem[] {
  const activeItems = items.filter((item) => !item.archived);
  const index = activeItems.findIndex((item) => item.id === itemId);
  if (index < 0 || !activeItems[index + offset]) return [];
  const movedItems = activeItems.splice(index, 1);
  activeItems.splice(index + offset, 0, ...movedItems);
  return activeItems.flatMap((item, order) => (item.order === order ? [] : [{ ...item, order }]));
}

export function markRoutineEntryDeleted(entry: RoutineEntry, nowMs: number): RoutineEntry {
  const updatedAt = getNextUpdatedAt(entry, nowMs);
  return { ...entry, amount: null, unit: null, updatedAt, deletedAt: updatedAt };
}

export interface RoutineDay {
  localDate: LocalDate;
  entries: RoutineEntry[];
}

/** Groups `entries`, which are sorted by date, and keeps their order. */
export function groupRoutineEntriesByDate(entries: readonly RoutineEntry[]): RoutineDay[] {
  const days: RoutineDay[] = [];
  for (const entry of entries) {
    const lastDay = days.at(-1);
    if (lastDay?.localDate === entry.localDate) lastDay.entries.push(entry);
    else days.push({ localDate: entry.localDate, entries: [entry] });
  }
  return days;
}
