import { dailySnapshotSchema, type DailySnapshot } from '@catkin/core/conditions';
import type { LocalDate } from '@catkin/core/dates';
import { z } from 'zod';

import type { SqliteConnection } from '../../platform/storage';
import { serializePollenLevels } from './pollen-levels-column';
import { ALL_DATES, jsonColumnSchema, selectRows, upsertRows, type DateRange } from './rows';

const rowSchema = z
  .object({ snapshot_json: jsonColumnSchema.pipe(dailySnapshotSchema) })
  .transform((row) => row.snapshot_json);

/** The stored text. Parsing fixes the key order and drops hourly rows and other extra fields. */
export function serializeSnapshot(snapshot: DailySnapshot): string {
  return JSON.stringify(dailySnapshotSchema.parse(snapshot));
}

/** Oldest first. */
export function listSnapshots(
  sql: SqliteConnection,
  { startDate, endDate }: DateRange = ALL_DATES,
): Promise<DailySnapshot[]> {
  return selectRows(
    sql,
    rowSchema,
    'SELECT snapshot_json FROM snapshots WHERE local_date BETWEEN ? AND ? ORDER BY local_date',
    [startDate, endDate],
  );
}

export async function findSnapshot(
  sql: SqliteConnection,
  localDate: LocalDate,
): Promise<DailySnapshot | null> {
  const [snapshot] = await listSnapshots(sql, { startDate: localDate, endDate: localDate });
  return snapshot ?? null;
}

export function upsertSnapshots(
  sql: SqliteConnection,
  snapshots: readonly DailySnapshot[],
): Promise<void> {
  return upsertRows(sql, 'snapshots', snapshots, (snapshot) => ({
    local_date: snapshot.localDate,
    levels_json: serializePollenLevels(snapshot),
    snapshot_json: serializeSnapshot(snapshot),
  }));
}
