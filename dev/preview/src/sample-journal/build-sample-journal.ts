import type { JournalRecords } from '@catkin/core/backup';
import { addDays, getInstantAt, HOUR_MS, toTimestamp, type LocalDate } from '@catkin/core/dates';
import type { Feeling, RoutineEntry, RoutineItem } from '@catkin/core/journal';
import { AUSTIN } from '@catkin/core/testing';

import { buildSampleCheckIn } from './sample-check-in';
import { buildSampleSnapshot, type SampleProfile } from './sample-snapshot';

interface SampleJournalOptions extends Partial<SampleProfile> {
  dayCount: number;
  endDate: LocalDate;
  timezone?: string;
}

/** From this length, every day has all three doses. */
const MIN_FULL_ROUTINE_DAY_COUNT = 365;
const DOSE_COUNTS: Record<Feeling, number> = { good: 0, okay: 1, rough: 3 };

const ROUTINE = [
  { id: 'sample-antihistamine', name: 'Antihistamine', unit: 'mg', amount: 10, hoursFromNoon: -4 },
  { id: 'sample-nasal-spray', name: 'Nasal spray', unit: 'sprays', amount: 2, hoursFromNoon: 1 },
  { id: 'sample-saline-rinse', name: 'Saline rinse', unit: null, amount: null, hoursFromNoon: 9 },
];

function buildRoutineItems(updatedAt: string): RoutineItem[] {
  return ROUTINE.map(({ id, name, unit }, order) => ({
    id,
    name,
    unit,
    order,
    archived: false,
    updatedAt,
  }));
}

function buildRoutineEntries(localDate: LocalDate, noonMs: number, count: number): RoutineEntry[] {
  return ROUTINE.slice(0, count).map(({ id: itemId, amount, unit, hoursFromNoon }) => {
    const at = toTimestamp(noonMs + hoursFromNoon * HOUR_MS);
    const id = `${itemId}-${localDate}`;
    return { id, itemId, at, localDate, amount, unit, updatedAt: at, deletedAt: null };
  });
}

/** `dayCount` daily check-ins up to `endDate`, oldest first. Equal options give equal records. */
export function buildSampleJournal({
  dayCount,
  endDate,
  timezone = AUSTIN.timezone,
  locationLabel = AUSTIN.name,
  allergens = ['grass'],
}: SampleJournalOptions): JournalRecords {
  const journal: JournalRecords = {
    checkIns: [],
    snapshots: [],
    routineItems: buildRoutineItems(`${addDays(endDate, -dayCount)}T00:00:00.000Z`),
    routineEntries: [],
  };
  for (let ageDays = dayCount - 1; ageDays >= 0; ageDays -= 1) {
    const localDate = addDays(endDate, -ageDays);
    const noonMs = getInstantAt(localDate, '12:00', timezone);
    const day = { localDate, ageDays, loggedAt: toTimestamp(noonMs + 6 * HOUR_MS) };
    const snapshot = buildSampleSnapshot(day, { locationLabel, allergens });
    const checkIn = buildSampleCheckIn(day, snapshot.byType.grass ?? 0);
    const doseCount =
      dayCount >= MIN_FULL_ROUTINE_DAY_COUNT ? ROUTINE.length : DOSE_COUNTS[checkIn.feeling];
    journal.snapshots.push(snapshot);
    journal.checkIns.push(checkIn);
    journal.routineEntries.push(...buildRoutineEntries(localDate, noonMs, doseCount));
  }
  return journal;
}
