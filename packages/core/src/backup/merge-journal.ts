import type { DailySnapshot } from '../conditions';
import type { CheckInRecord } from '../journal';
import type { JournalRecords } from './journal-records';

/** The rows of `incoming` that are absent from `stored` or edited later. A tie keeps `stored`. */
function selectNewerRows<Row extends { updatedAt: string }>(
  stored: Row[],
  incoming: Row[],
  key: keyof Row,
): Row[] {
  const storedUpdateTimesMs = new Map(stored.map((row) => [row[key], Date.parse(row.updatedAt)]));
  return incoming.filter(
    (row) => Date.parse(row.updatedAt) > (storedUpdateTimesMs.get(row[key]) ?? -Infinity),
  );
}

/** A snapshot fills a date that has none, or comes with its check-in. An estimate replaces no real value. */
function selectSnapshots(
  stored: DailySnapshot[],
  incoming: DailySnapshot[],
  newerCheckIns: CheckInRecord[],
): DailySnapshot[] {
  const storedByDate = new Map(stored.map((snapshot) => [snapshot.localDate, snapshot]));
  const restoredDates = new Set(
    newerCheckIns.filter((row) => row.deletedAt === null).map((row) => row.localDate),
  );
  return incoming.filter(({ localDate, estimated }) => {
    const storedSnapshot = storedByDate.get(localDate);
    if (!storedSnapshot) return true;
    return restoredDates.has(localDate) && (storedSnapshot.estimated || !estimated);
  });
}

/** The rows to write so that `stored` includes `incoming`. Empty once they have been written. */
export function selectRecordsToRestore(
  stored: JournalRecords,
  incoming: JournalRecords,
): JournalRecords {
  const checkIns = selectNewerRows(stored.checkIns, incoming.checkIns, 'localDate');
  return {
    checkIns,
    snapshots: selectSnapshots(stored.snapshots, incoming.snapshots, checkIns),
    routineItems: selectNewerRows(stored.routineItems, incoming.routineItems, 'id'),
    routineEntries: selectNewerRows(stored.routineEntries, incoming.routineEntries, 'id'),
  };
}
