import { DAY_MS } from '../dates';
import type { JournalRecords } from './journal-records';

/** Bounds the row count of an export that covers all dates. */
const MIN_LOCAL_DATE = '1970-01-01';

/** False for a date that no time zone had reached at `timestamp`. Offsets are below one day. */
function isLoggableDate(localDate: string, timestamp: string): boolean {
  return localDate >= MIN_LOCAL_DATE && Date.parse(localDate) <= Date.parse(timestamp) + DAY_MS;
}

function findDuplicateIndex(keys: string[]): number {
  const seenKeys = new Set<string>();
  return keys.findIndex((key) => seenKeys.size === seenKeys.add(key).size);
}

/** The path of the first value that passes its row's schema but that the app cannot write. */
export function findInconsistency(journal: JournalRecords): PropertyKey[] | null {
  const { checkIns, snapshots, routineItems, routineEntries } = journal;
  const itemIds = routineItems.map((item) => item.id);
  const knownItemIds = new Set(itemIds);

  const paths: [table: keyof JournalRecords, index: number, field: string][] = [
    ['checkIns', findDuplicateIndex(checkIns.map((row) => row.localDate)), 'localDate'],
    [
      'checkIns',
      checkIns.findIndex((row) => !isLoggableDate(row.localDate, row.createdAt)),
      'localDate',
    ],
    ['snapshots', findDuplicateIndex(snapshots.map((row) => row.localDate)), 'localDate'],
    ['snapshots', snapshots.findIndex((row) => row.id !== row.localDate), 'id'],
    ['routineItems', findDuplicateIndex(itemIds), 'id'],
    ['routineEntries', findDuplicateIndex(routineEntries.map((row) => row.id)), 'id'],
    ['routineEntries', routineEntries.findIndex((row) => !knownItemIds.has(row.itemId)), 'itemId'],
    [
      'routineEntries',
      routineEntries.findIndex((row) => !isLoggableDate(row.localDate, row.at)),
      'localDate',
    ],
  ];
  return paths.find(([, index]) => index >= 0) ?? null;
}
