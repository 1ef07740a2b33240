import { expect, test } from 'vitest';

import { applyCheckInChange, type RoutineItem } from '../journal';
import { buildTestSnapshot, TEST_NOW_MS } from '../testing';
import type { JournalRecords } from './journal-records';
import { selectRecordsToRestore } from './merge-journal';

const EMPTY: JournalRecords = { checkIns: [], snapshots: [], routineItems: [], routineEntries: [] };
const SNAPSHOT = buildTestSnapshot();
const CHECK_IN = applyCheckInChange(
  null,
  { localDate: SNAPSHOT.localDate, feeling: 'rough', source: 'app' },
  TEST_NOW_MS,
  'id',
);

function buildItemJournal(updatedAt: string): JournalRecords {
  const item: RoutineItem = {
    id: 'id',
    name: 'A',
    unit: null,
    order: 0,
    archived: false,
    updatedAt,
  };
  return { ...EMPTY, routineItems: [item] };
}

test.each([
  ['2027-04-13T15:00:00.001Z', 1],
  ['2027-04-13T15:00:00.000Z', 0],
  ['2027-04-13T14:59:59Z', 0],
])('a row updated at %s is compared as an instant', (updatedAt, expectedCount) => {
  const stored = buildItemJournal('2027-04-13T15:00:00Z');

  const { routineItems } = selectRecordsToRestore(stored, buildItemJournal(updatedAt));

  expect(routineItems).toHaveLength(expectedCount);
});

test('a snapshot without a newer check-in replaces no stored one', () => {
  const journal = { ...EMPTY, snapshots: [SNAPSHOT] };

  expect(selectRecordsToRestore(journal, journal)).toEqual(EMPTY);
});

test('an estimated snapshot replaces no real one, even with a newer check-in', () => {
  const stored = { ...EMPTY, snapshots: [SNAPSHOT] };
  const incoming = {
    ...EMPTY,
    checkIns: [CHECK_IN],
    snapshots: [{ ...SNAPSHOT, estimated: true }],
  };

  expect(selectRecordsToRestore(stored, incoming)).toEqual({ ...EMPTY, checkIns: [CHECK_IN] });
});
