import type { LocalDate } from '@catkin/core/dates';
import {
  checkInRecordSchema,
  checkInSchema,
  type CheckIn,
  type CheckInRecord,
} from '@catkin/core/journal';
import { z } from 'zod';

import type { SqliteConnection } from '../../platform/storage';
import { ALL_DATES, jsonColumnSchema, selectRows, upsertRows, type DateRange } from './rows';

const SELECT_IN_RANGE = `
  SELECT id, local_date AS localDate, feeling, note, symptoms, source,
    snapshots.local_date AS snapshotId,
    created_at AS createdAt, updated_at AS updatedAt, deleted_at AS deletedAt
  FROM check_ins LEFT JOIN snapshots USING (local_date)
  WHERE local_date BETWEEN ? AND ?`;

const rowSchema = z.looseObject({ symptoms: jsonColumnSchema });
const checkInRowSchema = rowSchema.transform((row) => checkInSchema.parse(row));
const recordRowSchema = rowSchema.transform((row) => checkInRecordSchema.parse(row));

/** Oldest first, without deleted check-ins. */
export function listCheckIns(
  sql: SqliteConnection,
  { startDate, endDate }: DateRange = ALL_DATES,
): Promise<CheckIn[]> {
  const query = `${SELECT_IN_RANGE} AND deleted_at IS NULL ORDER BY local_date`;
  return selectRows(sql, checkInRowSchema, query, [startDate, endDate]);
}

/** The last `limit` check-ins up to `endDate`, newest first. */
export function listLatestCheckIns(
  sql: SqliteConnection,
  limit: number,
  endDate: LocalDate = ALL_DATES.endDate,
): Promise<CheckIn[]> {
  const query = `${SELECT_IN_RANGE} AND deleted_at IS NULL ORDER BY local_date DESC LIMIT ?`;
  return selectRows(sql, checkInRowSchema, query, [ALL_DATES.startDate, endDate, limit]);
}

export async function findCheckIn(
  sql: SqliteConnection,
  localDate: LocalDate,
): Promise<CheckIn | null> {
  const [checkIn] = await listCheckIns(sql, { startDate: localDate, endDate: localDate });
  return checkIn ?? null;
}

/** Oldest first, including deleted check-ins. */
export function listCheckInRecords(
  sql: SqliteConnection,
  { startDate, endDate }: DateRange = ALL_DATES,
): Promise<CheckInRecord[]> {
  const query = `${SELECT_IN_RANGE} ORDER BY local_date`;
  return selectRows(sql, recordRowSchema, query, [startDate, endDate]);
}

export async function findCheckInRecord(
  sql: SqliteConnection,
  localDate: LocalDate,
): Promise<CheckInRecord | null> {
  const [record] = await listCheckInRecords(sql, { startDate: localDate, endDate: localDate });
  return record ?? null;
}

export async function upsertCheckIns(
  sql: SqliteConnection,
  records: readonly CheckInRecord[],
): Promise<void> {
  const validRecords = z.array(checkInRecordSchema).parse(records);
  return upsertRows(sql, 'check_ins', validRecords, (record) => ({
    local_date: record.localDate,
    id: record.id,
    feeling: record.feeling,
    note: record.note,
    symptoms: JSON.stringify(record.symptoms),
    source: record.source,
    created_at: record.createdAt,
    updated_at: record.updatedAt,
    deleted_at: record.deletedAt,
  }));
}
