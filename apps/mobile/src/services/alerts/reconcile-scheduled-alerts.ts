import {
  computeAlertChanges,
  getWeekEndingOn,
  planAlerts,
  type PlannedAlert,
} from '@catkin/core/alerts';
import { ALERT_TYPES } from '@catkin/core/settings';

import {
  deleteAlertLogBefore,
  deleteAlertLogEntry,
  listAlertLogEntries,
  upsertAlertLogEntry,
} from '../../db/alert-log';
import { listCheckIns } from '../../db/journal/check-ins';
import { listSnapshots } from '../../db/journal/snapshots';
import { formatAlertText } from '../../format/alerts/alert-text';
import type { SqliteConnection } from '../../platform/storage';
import type { AppContext } from '../app-context';
import {
  getActiveConditions,
  getFormatPreferences,
  getLocation,
  getToday,
  watchForDeletion,
} from '../current-state';

type AlertWrite = (sql: SqliteConnection) => Promise<void>;

/** Needs no log, so it also works with an unreadable journal and on alerts that Android delays. */
async function cancelDisabledTypes(app: AppContext): Promise<void> {
  const { onboarded, alerts } = app.stores.settings.getState();
  const disabledTypes = ALERT_TYPES.filter((type) => !onboarded || !alerts[type]);
  await Promise.all(disabledTypes.map((type) => app.alerts.cancel(type)));
}

/** Each write pairs one log row with one system call, so a failed call rolls its row back. */
async function listAlertWrites(app: AppContext, isPermitted: boolean): Promise<AlertWrite[]> {
  const week = getWeekEndingOn(getToday(app));
  const [log, checkIns, snapshots] = await app.database.read((sql) =>
    Promise.all([listAlertLogEntries(sql), listCheckIns(sql, week), listSnapshots(sql, week)]),
  );

  const location = getLocation(app);
  if (!location) return [];
  const nowMs = app.clock.getNowMs();
  const planned = planAlerts({
    settings: app.stores.settings.getState(),
    cached: getActiveConditions(app),
    timezone: location.timezone,
    nowMs,
    checkInDates: checkIns.map(({ localDate }) => localDate),
    snapshots,
  });
  const { toSchedule, toCancel } = computeAlertChanges(isPermitted ? planned : [], log, nowMs);

  const preferences = getFormatPreferences(app);
  const scheduleAlert = (alert: PlannedAlert) =>
    app.alerts.schedule(alert.type, new Date(alert.atMs), {
      localDate: alert.localDate,
      ...formatAlertText(alert, location.label, preferences),
    });
  return [
    ...toCancel.map((entry): AlertWrite => async (sql) => {
      await deleteAlertLogEntry(sql, entry);
      await app.alerts.cancel(entry.type, entry.localDate);
    }),
    ...toSchedule.map((alert): AlertWrite => async (sql) => {
      await upsertAlertLogEntry(sql, alert);
      await scheduleAlert(alert);
    }),
    (sql) => deleteAlertLogBefore(sql, week.startDate),
  ];
}

/**
 * Makes the system's pending alerts equal those that are due. It schedules every pending alert
 * again, because Android drops an app's alarms on a force stop without reporting it.
 */
export function reconcileScheduledAlerts(app: AppContext): Promise<void> {
  return app.queues.alerts(async () => {
    const wasDeleted = watchForDeletion(app);
    const permission = await app.alerts.getPermission();
    app.stores.alerts.setState({ permission });
    await cancelDisabledTypes(app);
    if (!app.stores.settings.getState().onboarded) return;

    for (const write of await listAlertWrites(app, permission === 'granted')) {
      if (wasDeleted()) return;
      await app.database.write(write);
    }
  });
}
