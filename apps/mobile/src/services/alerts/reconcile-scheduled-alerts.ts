import {
  computeAlertChanges,
  getWeekEndingOn,
  planAlerts,
  type AlertChanges,
  type PlannedAlert,
} from '@catkin/core/alerts';
import { ALERT_TYPES } from '@catkin/core/settings';

import {
  deleteAlertLogBefore,
  deleteAlertLogEntry,
  listAlertLogEntries,
  upsertAlertLogEntries,
} from '../../db/alert-log';
import { listCheckIns } from '../../db/journal/check-ins';
import { listSnapshots } from '../../db/journal/snapshots';
import { formatAlertText } from '../../format/alerts/alert-text';
import type { AppContext } from '../app-context';
import {
  getActiveConditions,
  getFormatPreferences,
  getLocation,
  getTimezone,
  getToday,
  watchForDeletion,
} from '../current-state';

/** Needs no log, so it also works with an unreadable journal and on alerts that Android delays. */
async function cancelDisabledTypes(app: AppContext): Promise<void> {
  const { onboarded, alerts } = app.stores.settings.getState();
  const disabledTypes = ALERT_TYPES.filter((type) => !onboarded || !alerts[type]);
  await Promise.all(disabledTypes.map((type) => app.alerts.cancel(type)));
}

async function readAlertChanges(app: AppContext, isPermitted: boolean): Promise<AlertChanges> {
  const week = getWeekEndingOn(getToday(app));
  const [log, checkIns, snapshots] = await app.database.read((sql) =>
    Promise.all([listAlertLogEntries(sql), listCheckIns(sql, week), listSnapshots(sql, week)]),
  );
  const nowMs = app.clock.getNowMs();
  const planned = planAlerts({
    settings: app.stores.settings.getState(),
    cached: getActiveConditions(app),
    timezone: getTimezone(app),
    nowMs,
    checkInDates: checkIns.map(({ localDate }) => localDate),
    snapshots,
  });
  return computeAlertChanges(isPermitted ? planned : [], log, nowMs);
}

async function updateAlertLog(app: AppContext, { toLog, toCancel }: AlertChanges): Promise<void> {
  if (toLog.length === 0 && toCancel.length === 0) return;
  await app.database.write(async (sql) => {
    for (const entry of toCancel) await deleteAlertLogEntry(sql, entry);
    await upsertAlertLogEntries(sql, toLog);
    await deleteAlertLogBefore(sql, getWeekEndingOn(getToday(app)).startDate);
  });
}

/** A refused alert leaves the log, so that it does not count as sent. */
async function scheduleAlert(app: AppContext, alert: PlannedAlert, place: string): Promise<void> {
  const { type, localDate, atMs } = alert;
  const text = formatAlertText(alert, place, getFormatPreferences(app));
  try {
    await app.alerts.schedule(type, new Date(atMs), { localDate, ...text });
  } catch (error) {
    await app.database.write((sql) => deleteAlertLogEntry(sql, alert));
    throw error;
  }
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

    const changes = await readAlertChanges(app, permission === 'granted');
    await Promise.all(
      changes.toCancel.map(({ type, localDate }) => app.alerts.cancel(type, localDate)),
    );

    const location = getLocation(app);
    if (!location || wasDeleted()) return;
    // The log is written first, so that an interrupted run cannot deliver an alert twice.
    await updateAlertLog(app, changes);
    await Promise.all(changes.toSchedule.map((alert) => scheduleAlert(app, alert, location.label)));
  });
}
