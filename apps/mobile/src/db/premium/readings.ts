import { readingSchema, type Reading, type ReadingKind } from '@catkin/core/ai';
import type { LocalDate } from '@catkin/core/dates';

import type { SqliteConnection } from '../../platform/storage';
import { selectRows } from '../journal/rows';

/** Newest first. */
export function listReadings(
  sql: SqliteConnection,
  kind: ReadingKind,
  localDate: LocalDate,
): Promise<Reading[]> {
  return selectRows(
    sql,
    readingSchema,
    `SELECT id, local_date AS localDate, kind, text, created_at AS createdAt,
       location_label AS locationLabel, context_key AS contextKey
     FROM readings WHERE kind = ? AND local_date = ? ORDER BY rowid DESC`,
    [kind, localDate],
  );
}

export function insertReading(sql: SqliteConnection, reading: Reading): Promise<void> {
  const { id, localDate, kind, text, createdAt, locationLabel, contextKey } = reading;
  return sql.run(
    `INSERT INTO readings (id, local_date, kind, text, created_at, location_label, context_key)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [id, localDate, kind, text, createdAt, locationLabel, contextKey],
  );
}

export function deleteReadingsBefore(sql: SqliteConnection, localDate: LocalDate): Promise<void> {
  return sql.run('DELETE FROM readings WHERE local_date < ?', [localDate]);
}
