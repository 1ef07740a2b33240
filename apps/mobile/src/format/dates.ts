import {
  DAY_MS,
  formatLocalDate,
  getLocalTime,
  HOUR_MS,
  MINUTE_MS,
  type LocalDate,
  type LocalTime,
} from '@catkin/core/dates';

import type { FormatPreferences } from './format-preferences';

/** "Tuesday, April 13" */
export function formatLongDate(localDate: LocalDate): string {
  return formatLocalDate(localDate, 'dddd, MMMM D');
}

/** "Tuesday" */
export function formatWeekday(localDate: LocalDate): string {
  return formatLocalDate(localDate, 'dddd');
}

function splitTwelveHourTime(localTime: LocalTime) {
  const hour = Number(localTime.slice(0, 2));
  return { digits: `${hour % 12 || 12}${localTime.slice(2)}`, period: hour < 12 ? 'AM' : 'PM' };
}

/** "8:12 AM" or "08:12". */
export function formatTime(
  localTime: LocalTime,
  { uses24HourClock }: Pick<FormatPreferences, 'uses24HourClock'>,
): string {
  if (uses24HourClock) return localTime;
  const { digits, period } = splitTwelveHourTime(localTime);
  return `${digits} ${period}`;
}

/** Like `formatTime`, without the minutes of a whole hour: "7 AM" or "07:00". */
export function formatHour(localTime: LocalTime, preferences: FormatPreferences): string {
  return formatTime(localTime, preferences).replace(':00 ', ' ');
}

/** "7–9 AM", "11 AM–1 PM" or "07:00–09:00". */
export function formatHourRange(
  startTime: LocalTime,
  endTime: LocalTime,
  preferences: FormatPreferences,
): string {
  const start = formatHour(startTime, preferences);
  const endPeriod = ` ${splitTwelveHourTime(endTime).period}`;
  return `${start.replace(endPeriod, '')}–${formatHour(endTime, preferences)}`;
}

/** The time of day of an RFC 3339 `timestamp` in `timezone`. */
export function formatTimestamp(
  timestamp: string,
  timezone: string,
  preferences: FormatPreferences,
): string {
  return formatTime(getLocalTime(Date.parse(timestamp), timezone), preferences);
}

/** "just now", "8 min ago", "26 h ago", "3 days ago". */
export function formatAge(timestamp: string, nowMs: number): string {
  const ageMs = nowMs - Date.parse(timestamp);
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < 2 * DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${Math.floor(ageMs / DAY_MS)} days ago`;
}
