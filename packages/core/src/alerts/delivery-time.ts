import { getInstantAt, type LocalDate, type LocalTime } from '../dates';

export const WEEKLY_SUMMARY_TIME: LocalTime = '18:00';
export const REMINDER_TIME: LocalTime = '20:00';
export const LATEST_ALERT_TIME: LocalTime = '22:00';

/** The part of one local date in which alerts are delivered. */
export interface DeliveryWindow {
  localDate: LocalDate;
  startMs: number;
  endMs: number;
}

/** A `morningTime` after `LATEST_ALERT_TIME` gives a window of that one instant. */
export function getDeliveryWindow(
  localDate: LocalDate,
  morningTime: LocalTime,
  timezone: string,
): DeliveryWindow {
  const startMs = getInstantAt(localDate, morningTime, timezone);
  const endMs = Math.max(startMs, getInstantAt(localDate, LATEST_ALERT_TIME, timezone));
  return { localDate, startMs, endMs };
}

/** An alert due before `window` waits for its start. Returns null for one due after its end. */
export function getDeliveryMs(dueMs: number, window: DeliveryWindow): number | null {
  return dueMs > window.endMs ? null : Math.max(dueMs, window.startMs);
}
