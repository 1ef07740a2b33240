import { routineEntrySchema, type RoutineEntry } from '@catkin/core/journal';
import { z } from 'zod';

import type { SqliteConnection, SqlValue } from '../../platform/storage';
import { ALL_DATES, selectRows, upsertRows, type DateRange } from './rows';

function selectEntries(sql: SqliteConnection, clauses: string, parameters: SqlValue[] = []) {
  return selectRows(
    sql,
    routineEntrySchema,
    `SELECT id, item_id AS itemId, at, local_date AS localDate, amount, unit,
       updated_at AS updatedAt, deleted_at AS deletedAt
     FROM routine_entries ${clauses}`,
    parameters,
  );
}

/** Oldest first, without deleted entries. */
export function listRoutineEntries(
  sql: SqliteConnection,
  { startDate, endDate }: DateRange = ALL_DATES,
): Promise<RoutineEntry[]> {
  const clauses = 'WHERE local_date BETWEEN ? AND ? AND deleted_at IS NULL ORDER BY local_date, at';
  return selectEntries(sql, clauses, [startDate, endDate]);
}

/** The last `limit` entries, newest first. */
export function listLatestRoutineEntries(
  sql: SqliteConnection,
  limit: number,
): Promise<RoutineEntry[]> {
  const clauses = 'WHERE deleted_at IS NULL ORDER BY local_date DESC, at DESC LIMIT ?';
  return selectEntries(sql, clauses, [limit]);
}

export async function findLastRoutineEntry(
  sql: SqliteConnection,
  itemId: string,
): Promise<RoutineEntry | null> {
  const clauses = 'WHERE item_id = ? AND deleted_at IS NULL ORDER BY at DESC LIMIT 1';
  const [entry] = await selectEntries(sql, clauses, [itemId]);
  return entry ?? null;
}

/** Oldest first, including deleted entries. */
export function listRoutineEntryRecords(sql: SqliteConnection): Promise<RoutineEntry[]> {
  return selectEntries(sql, 'ORDER BY local_date, at, id');
}

/** Rejects when `id` does not exist. The entry can be a deleted one. */
export async function getRoutineEntryRecord(
  sql: SqliteConnection,
  id: string,
): Promise<RoutineEntry> {
  const [entry] = await selectEntries(sql, 'WHERE id = ?', [id]);
  if (!entry) throw new Error(`routine entry ${id} does not exist`);
  return entry;
}

/** Rejects when an entry's `itemId` is not a stored item. */
export async function upsertRoutineEntries(
  sql: SqliteConnection,
  entries: readonly RoutineEntry[],
): Promise<void> {
  const validEntries = z.array(routineEntrySchema).parse(entries);
  return upsertRows(sql, 'routine_entries', validEntries, (entry) => ({
    id: entry.id,
    item_id: entry.itemId,
    at: entry.at,
    local_date: entry.localDate,
    amount: entry.amount,
    unit: entry.unit,
    updated_at: entry.updatedAt,
    deleted_at: entry.deletedAt,
  }));
}
