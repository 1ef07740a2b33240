import type { AlertKey, AlertLogEntry } from '@catkin/core/alerts';
import { toTimestamp, type LocalDate } from '@catkin/core/dates';
import { ALERT_TYPES } from '@catkin/core/settings';
import { z } from 'zod';

import type { SqliteConnection } from '../platform/storage';
import { selectRows, upsertRows } from './journal/rows';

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

export function upsertAlertLogEntries(
  sql: SqliteConnection,
  entries: AlertLogEntry[],
): Promise<void> {
  return upsertRows(sql, 'alert_log', entries, ({ type, localDate, atMs }) => ({
    type,
    local_date: localDate,
    scheduled_at: toTimestamp(atMs),
  }));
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
