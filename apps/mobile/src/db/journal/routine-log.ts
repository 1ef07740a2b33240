import type { RoutineEntry, RoutineItem } from '@catkin/core/journal';

import type { SqliteConnection } from '../../platform/storage';
import { findLastRoutineEntry, listLatestRoutineEntries } from './routine-entries';
import { listRoutineItems } from './routine-items';

export interface ActiveRoutineItem {
  item: RoutineItem;
  lastEntry: RoutineEntry | null;
}

/** Everything that the Routine view shows, with the last `limit` entries, newest first. */
export async function readRoutineLog(sql: SqliteConnection, limit: number) {
  const items = await listRoutineItems(sql);
  const activeItems: ActiveRoutineItem[] = [];
  for (const item of items.filter(({ archived }) => !archived)) {
    activeItems.push({ item, lastEntry: await findLastRoutineEntry(sql, item.id) });
  }
  return {
    activeItems,
    itemsById: new Map(items.map((item) => [item.id, item])),
    entries: await listLatestRoutineEntries(sql, limit),
  };
}
