import { getLocalDate, type LocalDate } from '@catkin/core/dates';
import {
  applyCheckInChange,
  getNextUpdatedAt,
  isTapNewer,
  markCheckInDeleted,
  type CheckIn,
  type CheckInChange,
  type CheckInRecord,
  type Feeling,
} from '@catkin/core/journal';

import { findCheckInRecord, upsertCheckIns } from '../../db/journal/check-ins';
import type { SqliteConnection } from '../../platform/storage';
import type { AppContext } from '../app-context';
import { getActiveConditions, getTimezone, getToday } from '../current-state';
import { storeSnapshots } from './record-snapshots';
import { writeJournalIfChanged, writeJournalWithUndo, type Undo } from './write-journal';

interface CheckInTap {
  feeling: Feeling;
  source: CheckIn['source'];
  tappedAtMs: number;
}

/** Records the snapshot first, because the check-in fixes it. */
async function storeCheckIn(app: AppContext, sql: SqliteConnection, record: CheckInRecord) {
  await storeSnapshots(app, sql, getActiveConditions(app));
  await upsertCheckIns(sql, [record]);
}

/** Puts `previous` back as a new edit, so that it also wins over queued taps and backups. */
function revertCheckIn(
  app: AppContext,
  sql: SqliteConnection,
  written: CheckInRecord,
  previous: CheckInRecord | null,
) {
  const nowMs = app.clock.getNowMs();
  const record = previous
    ? { ...previous, updatedAt: getNextUpdatedAt(written, nowMs) }
    : markCheckInDeleted(written, nowMs);
  return upsertCheckIns(sql, [record]);
}

/**
 * Creates or replaces the check-in of `localDate`, today by default. Rejects a new check-in for a
 * future date; one that is ahead of today only because of travel can still be edited. `source`
 * defaults to the stored one while the feeling is unchanged.
 */
export function saveCheckIn(
  app: AppContext,
  input: Pick<CheckInChange, 'feeling'> & Partial<CheckInChange>,
): Promise<Undo> {
  const nowMs = app.clock.getNowMs();
  const today = getToday(app);
  const { localDate = today, feeling } = input;

  return writeJournalWithUndo(app, async (sql) => {
    const stored = await findCheckInRecord(sql, localDate);
    if (localDate > today && !stored?.feeling) {
      throw new RangeError(`localDate must not be after ${today}, received ${localDate}`);
    }
    const source = input.source ?? (stored?.feeling === feeling ? stored.source : 'app');
    const change = { ...input, localDate, source };
    const record = applyCheckInChange(stored, change, nowMs, app.device.createId());
    await storeCheckIn(app, sql, record);
    return (undoSql) => revertCheckIn(app, undoSql, record, stored);
  });
}

/**
 * Applies a widget or voice tap to the local date of `tappedAtMs`. Idempotent: resolves to false
 * when that date was edited or deleted at or after `tappedAtMs`.
 */
export function importCheckIn(
  app: AppContext,
  { feeling, source, tappedAtMs }: CheckInTap,
): Promise<boolean> {
  const localDate = getLocalDate(tappedAtMs, getTimezone(app));
  return writeJournalIfChanged(app, async (sql) => {
    const stored = await findCheckInRecord(sql, localDate);
    if (!isTapNewer(stored, tappedAtMs)) return false;
    const change = { localDate, feeling, source };
    const record = applyCheckInChange(stored, change, tappedAtMs, app.device.createId());
    await storeCheckIn(app, sql, record);
    return true;
  });
}

export function deleteCheckIn(app: AppContext, localDate: LocalDate): Promise<Undo> {
  return writeJournalWithUndo(app, async (sql) => {
    const stored = await findCheckInRecord(sql, localDate);
    if (!stored) throw new Error(`localDate ${localDate} has no check-in`);
    const record = markCheckInDeleted(stored, app.clock.getNowMs());
    await upsertCheckIns(sql, [record]);
    return (undoSql) => revertCheckIn(app, undoSql, record, stored);
  });
}
