import type { AlertKey, AlertLogEntry } from '@catkin/core/alerts';
import { toTimestamp, type LocalDate } from '@catkin/core/dates';
import { ALERT_TYPES } from '@catkin/core/settings';
import { z } from 'zod';

import type { SqliteConnection } from '../platform/storage';
import { selectRows } from './journal/rows';

const entrySchema = z
  .object({ type: z.enum(ALERT_TYPES), local_date: z.iso.date(), scheduled_at: z.iso.datetime() })
  .transform((row) => ({
    type: row.type,
    localDate: row.local_date,
    atMs: Date.parse(row.scheduled_at),
  }));

export function listAlertLogEntries(sql: SqliteConnection): Promise<AlertLogEntry[]> {
  return selectRows(sql, entrySchema, 'SELECT * FROM alert_log');
}

/** Writes nothing when the entry is unchanged, which is the usual case. */
export function upsertAlertLogEntry(
  sql: SqliteConnection,
  { type, localDate, atMs }: AlertLogEntry,
): Promise<void> {
  return sql.run(
    `INSERT INTO alert_log (type, local_date, scheduled_at) VALUES (?, ?, ?)
     ON CONFLICT (type, local_date) DO UPDATE SET scheduled_at = excluded.scheduled_at
     WHERE scheduled_at <> excluded.scheduled_at`,
    [type, localDate, toTimestamp(atMs)],
  );
}

export function deleteAlertLogEntry(
  sql: SqliteConnection,
  { type, localDate }: AlertKey,
): Promise<void> {
  return sql.run('DELETE FROM alert_log WHERE type = ? AND local_date = ?', [type, localDate]);
}

export function deleteAlertLogBefore(sql: SqliteConnection, localDate: LocalDate): Promise<void> {
  return sql.run('DELETE FROM alert_log WHERE local_date < ?', [localDate]);
}
