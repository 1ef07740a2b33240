import type { DailySnapshot } from '../conditions';
import type { CheckInRecord, RoutineEntry, RoutineItem } from '../journal';

/** The rows of the journal's four tables, including deleted and archived ones. */
export interface JournalRecords {
  checkIns: CheckInRecord[];
  snapshots: DailySnapshot[];
  routineItems: RoutineItem[];
  routineEntries: RoutineEntry[];
}

export interface JournalCounts {
  checkInCount: number;
  routineEntryCount: number;
}

/** Deleted rows are not counted. */
export function countJournalRecords({ checkIns, routineEntries }: JournalRecords): JournalCounts {
  return {
    checkInCount: checkIns.filter((checkIn) => checkIn.deletedAt === null).length,
    routineEntryCount: routineEntries.filter((entry) => entry.deletedAt === null).length,
  };
}
