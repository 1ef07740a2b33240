import { DAY_MS } from './durations';
import type { LocalDate } from './local-date';

/** `HH:mm` on a 24-hour clock. Values sort chronologically as strings. */
export type LocalTime = string;

// Constructing an Intl.DateTimeFormat costs far more than using one.
const formatterByTimezone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timezone: string): Intl.DateTimeFormat {
  let formatter = formatterByTimezone.get(timezone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: timezone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
    formatterByTimezone.set(timezone, formatter);
  }
  return formatter;
}

/** Returns `YYYY-MM-DDTHH:mm`. Reads only digits, because separators differ between engines. */
function getLocalDateTime(instantMs: number, timezone: string): string {
  const [month, day, year, hour, minute] = getFormatter(timezone).format(instantMs).split(/\D+/);
  // With hour12: false, some engines print the first hour of the day as 24.
  return `${year}-${month}-${day}T${hour === '24' ? '00' : hour}:${minute}`;
}

export function getLocalDate(instantMs: number, timezone: string): LocalDate {
  return getLocalDateTime(instantMs, timezone).slice(0, 10);
}

export function getLocalTime(instantMs: number, timezone: string): LocalTime {
  return getLocalDateTime(instantMs, timezone).slice(11);
}

/**
 * The instant, in epoch milliseconds, at which clocks in `timezone` show `localDate` and
 * `localTime`. A repeated time gives its first occurrence; a skipped time moves forward.
 */
export function getInstantAt(localDate: LocalDate, localTime: LocalTime, timezone: string): number {
  const dateTime = `${localDate}T${localTime}`;
  const wallClockMs = Date.parse(`${dateTime}:00Z`);
  const applyOffsetAt = (instantMs: number) =>
    wallClockMs - (Date.parse(`${getLocalDateTime(instantMs, timezone)}:00Z`) - instantMs);

  const withEarlierOffset = applyOffsetAt(wallClockMs - DAY_MS);
  const withLaterOffset = applyOffsetAt(wallClockMs + DAY_MS);
  const exactMatch = [withEarlierOffset, withLaterOffset].find(
    (instantMs) => getLocalDateTime(instantMs, timezone) === dateTime,
  );
  return exactMatch ?? withEarlierOffset;
}

export function isTimezone(name: string): boolean {
  try {
    getFormatter(name);
    return true;
  } catch {
    return false;
  }
}

/** RFC 3339 in UTC, the format of every stored instant. */
export function toTimestamp(instantMs: number): string {
  return new Date(instantMs).toISOString();
}
