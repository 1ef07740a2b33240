import type { DailySnapshot } from '@catkin/core/conditions';
import type { LocalDate } from '@catkin/core/dates';
import type { CheckIn } from '@catkin/core/journal';
import { z } from 'zod';

import type { SqliteConnection } from '../../platform/storage';
import { listLatestCheckIns } from './check-ins';
import { selectRows, type DateRange } from './rows';
import { listSnapshots } from './snapshots';

export const FIRST_PAGE_SIZE = 30;

export interface HistoryEntry {
  checkIn: CheckIn;
  snapshot: DailySnapshot | null;
  doseCount: number;
}

const doseCountRowSchema = z.object({ localDate: z.iso.date(), doseCount: z.int() });

async function countDosesByDate(sql: SqliteConnection, { startDate, endDate }: DateRange) {
  const rows = await selectRows(
    sql,
    doseCountRowSchema,
    `SELECT local_date AS localDate, count(*) AS doseCount FROM routine_entries
     WHERE local_date BETWEEN ? AND ? AND deleted_at IS NULL GROUP BY local_date`,
    [startDate, endDate],
  );
  return new Map(rows.map((row) => [row.localDate, row.doseCount]));
}

/** The last `limit` check-ins up to `endDate`, newest first. Every query is an index range scan. */
export async function listHistoryEntries(
  sql: SqliteConnection,
  limit = FIRST_PAGE_SIZE,
  endDate?: LocalDate,
): Promise<HistoryEntry[]> {
  const checkIns = await listLatestCheckIns(sql, limit, endDate);
  const newest = checkIns[0];
  const oldest = checkIns.at(-1);
  if (!newest || !oldest) return [];

  const range = { startDate: oldest.localDate, endDate: newest.localDate };
  const snapshots = await listSnapshots(sql, range);
  const snapshotsByDate = new Map(snapshots.map((snapshot) => [snapshot.localDate, snapshot]));
  const doseCounts = await countDosesByDate(sql, range);
  return checkIns.map((checkIn) => ({
    checkIn,
    snapshot: snapshotsByDate.get(checkIn.localDate) ?? null,
    doseCount: doseCounts.get(checkIn.localDate) ?? 0,
  }));
}
