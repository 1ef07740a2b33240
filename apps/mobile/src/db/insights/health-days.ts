import { healthDailySchema, type HealthDaily } from '@catkin/core/health';

import type { SqliteConnection } from '../../platform/storage';
import { selectRows, upsertRows } from '../journal/rows';

/** Oldest first. */
export function listHealthDays(sql: SqliteConnection): Promise<HealthDaily[]> {
  return selectRows(
    sql,
    healthDailySchema,
    `SELECT local_date AS localDate, sleep_min AS sleepMin, hrv_ms AS hrvMs, resting_hr AS restingHr
     FROM health_days ORDER BY local_date`,
  );
}

/** Makes `days`, oldest first, the table's only rows. Resolves to whether that changed anything. */
export async function replaceHealthDays(
  sql: SqliteConnection,
  days: readonly HealthDaily[],
): Promise<boolean> {
  if (JSON.stringify(await listHealthDays(sql)) === JSON.stringify(days)) return false;
  await sql.run('DELETE FROM health_days');
  await upsertRows(sql, 'health_days', days, (day) => ({
    local_date: day.localDate,
    sleep_min: day.sleepMin,
    hrv_ms: day.hrvMs,
    resting_hr: day.restingHr,
  }));
  return true;
}
