import {
  getInstantAt,
  getLocalDate,
  toTimestamp,
  type LocalDate,
  type LocalTime,
} from '@catkin/core/dates';
import {
  getNextUpdatedAt,
  markRoutineEntryDeleted,
  type RoutineEntry,
  type RoutineItem,
} from '@catkin/core/journal';

import { getRoutineEntryRecord, upsertRoutineEntries } from '../../db/journal/routine-entries';
import type { AppContext } from '../app-context';
import { getTimezone } from '../current-state';
import { writeJournalWithUndo, type Undo } from '../journal/write-journal';

export interface EntryDateTime {
  localDate: LocalDate;
  localTime: LocalTime;
}

export interface RoutineEntryInput {
  amount: number | null;
  /** In the active location's zone. Undefined means now for a new entry, and unchanged otherwise. */
  dateTime?: EntryDateTime;
}

export function getEntryInstantMs(app: AppContext, dateTime: EntryDateTime): number {
  return getInstantAt(dateTime.localDate, dateTime.localTime, getTimezone(app));
}

function buildTimeFields(app: AppContext, instantMs: number) {
  return { at: toTimestamp(instantMs), localDate: getLocalDate(instantMs, getTimezone(app)) };
}

export function logRoutineEntry(
  app: AppContext,
  item: RoutineItem,
  { amount, dateTime }: RoutineEntryInput = { amount: null },
): Promise<Undo> {
  const nowMs = app.clock.getNowMs();
  const entry: RoutineEntry = {
    id: app.device.createId(),
    itemId: item.id,
    ...buildTimeFields(app, dateTime ? getEntryInstantMs(app, dateTime) : nowMs),
    amount,
    unit: item.unit,
    updatedAt: toTimestamp(nowMs),
    deletedAt: null,
  };
  return writeJournalWithUndo(app, async (sql) => {
    await upsertRoutineEntries(sql, [entry]);
    return (undoSql) =>
      upsertRoutineEntries(undoSql, [markRoutineEntryDeleted(entry, app.clock.getNowMs())]);
  });
}

function changeEntry(
  app: AppContext,
  entryId: string,
  applyChange: (entry: RoutineEntry, nowMs: number) => RoutineEntry,
): Promise<Undo> {
  return writeJournalWithUndo(app, async (sql) => {
    const stored = await getRoutineEntryRecord(sql, entryId);
    const changed = applyChange(stored, app.clock.getNowMs());
    await upsertRoutineEntries(sql, [changed]);
    return (undoSql) =>
      upsertRoutineEntries(undoSql, [
        { ...stored, updatedAt: getNextUpdatedAt(changed, app.clock.getNowMs()) },
      ]);
  });
}

export function updateRoutineEntry(
  app: AppContext,
  entryId: string,
  { amount, dateTime }: RoutineEntryInput,
): Promise<Undo> {
  return changeEntry(app, entryId, (entry, nowMs) => ({
    ...entry,
    ...(dateTime && buildTimeFields(app, getEntryInstantMs(app, dateTime))),
    amount,
    updatedAt: getNextUpdatedAt(entry, nowMs),
  }));
}

export function deleteRoutineEntry(app: AppContext, entryId: string): Promise<Undo> {
  return changeEntry(app, entryId, markRoutineEntryDeleted);
}
