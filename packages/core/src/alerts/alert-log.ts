import { getAlertId, type AlertKey, type PlannedAlert } from './alert';

/** An alert that was handed to the system. It counts as sent once `atMs` has passed. */
export interface AlertLogEntry extends AlertKey {
  atMs: number;
}

export interface AlertChanges {
  /** Includes alerts that are already pending, whose time or text can have changed. */
  toSchedule: PlannedAlert[];
  /** Those of `toSchedule` that the log lacks or has at another time. */
  toLog: AlertLogEntry[];
  toCancel: AlertLogEntry[];
}

/** Keeps each type to one alert per local date, and finds pending alerts that are no longer due. */
export function computeAlertChanges(
  planned: PlannedAlert[],
  log: AlertLogEntry[],
  nowMs: number,
): AlertChanges {
  const plannedIds = new Set(planned.map(getAlertId));
  const loggedAtMsById = new Map(log.map((entry) => [getAlertId(entry), entry.atMs]));
  const getLoggedAtMs = (key: AlertKey) => loggedAtMsById.get(getAlertId(key)) ?? Infinity;
  const toSchedule = planned.filter((alert) => getLoggedAtMs(alert) > nowMs);
  return {
    toSchedule,
    toLog: toSchedule.filter((alert) => getLoggedAtMs(alert) !== alert.atMs),
    toCancel: log.filter((entry) => entry.atMs > nowMs && !plannedIds.has(getAlertId(entry))),
  };
}
