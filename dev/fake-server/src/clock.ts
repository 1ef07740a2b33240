/** Returns the current time in milliseconds since the Unix epoch. */
export type Clock = () => number;

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** Returns a clock that reads `startMs` now and advances in real time. */
export function createClock(startMs: number): Clock {
  const offsetMs = startMs - Date.now();
  return () => Date.now() + offsetMs;
}

/** Returns the number of whole UTC days since the Unix epoch. */
export function getEpochDay(timeMs: number): number {
  return Math.floor(timeMs / DAY_MS);
}

export function formatEpochDay(epochDay: number): string {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the zone's offset at `timeMs` in RFC 3339 form, such as `-05:00`. */
export function formatUtcOffset(timeMs: number, timeZone: string): string {
  const text = new Date(timeMs).toLocaleString('en-US', { timeZone, timeZoneName: 'longOffset' });
  return /GMT(.+)$/.exec(text)?.[1] ?? '+00:00';
}

/** Shifts `timeMs` so that its UTC fields read as the wall clock at `utcOffset`. */
export function shiftToLocalTime(timeMs: number, utcOffset: string): number {
  return timeMs - Date.parse(`1970-01-01T00:00:00${utcOffset}`);
}
