import { getAlertId, type AlertKey, type PlannedAlert } from './alert';

/** An alert that was handed to the system. It counts as sent once `atMs` has passed. */
export interface AlertLogEntry extends AlertKey {
  atMs: number;
}

interface AlertChanges {
  /** Includes alerts that are already pending, whose time or text can have changed. */
  toSchedule: PlannedAlert[];
  toCancel: AlertLogEntry[];
}

/** Keeps each type to one alert per local date, and finds pending alerts that are no longer due. */
export function computeAlertChanges(
  planned: PlannedAlert[],
  log: AlertLogEntry[],
  nowMs: number,
): AlertChanges {
  const plannedIds = new Set(planned.map(getAlertId));
  const sentIds = new Set(log.filter(({ atMs }) => atMs <= nowMs).map(getAlertId));
  return {
    toSchedule: planned.filter((alert) => !sentIds.has(getAlertId(alert))),
    toCancel: log.filter((entry) => entry.atMs > nowMs && !plannedIds.has(getAlertId(entry))),
  };
}
