import type { JournalRecords } from '@catkin/core/backup';

import type { SqliteConnection } from '../platform/storage';
import { listCheckInRecords, upsertCheckIns } from './journal/check-ins';
import { listRoutineEntryRecords, upsertRoutineEntries } from './journal/routine-entries';
import { listRoutineItems, upsertRoutineItems } from './journal/routine-items';
import { listSnapshots, upsertSnapshots } from './journal/snapshots';

export async function readJournalRecords(sql: SqliteConnection): Promise<JournalRecords> {
  return {
    checkIns: await listCheckInRecords(sql),
    snapshots: await listSnapshots(sql),
    routineItems: await listRoutineItems(sql),
    routineEntries: await listRoutineEntryRecords(sql),
  };
}

export async function upsertJournalRecords(
  sql: SqliteConnection,
  records: JournalRecords,
): Promise<void> {
  await upsertSnapshots(sql, records.snapshots);
  await upsertCheckIns(sql, records.checkIns);
  await upsertRoutineItems(sql, records.routineItems);
  await upsertRoutineEntries(sql, records.routineEntries);
}
