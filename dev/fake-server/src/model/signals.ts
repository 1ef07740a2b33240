import { DAY_MS, HOUR_MS } from '../clock';
import type { Coordinates } from './types';

const DAYS_PER_YEAR = 365.25;

/** Returns a value in [-1, 1] that is smooth over about 1,000 km and a day. Seeds are independent. */
export function sampleNoise({ lat, lon }: Coordinates, timeMs: number, seed: number): number {
  const day = timeMs / DAY_MS;
  return (
    0.6 * Math.sin(0.11 * lon + 0.07 * lat - 1.1 * day + 2.3 * seed) +
    0.4 * Math.sin(0.17 * lat - 0.13 * lon + 1.7 * day + 5.1 * seed)
  );
}

/** Returns a value in [0, 1] that is 1 at `peakHour` of local solar time. */
export function sampleDailyCycle({ lon }: Coordinates, timeMs: number, peakHour: number): number {
  const solarHour = timeMs / HOUR_MS + lon / 15;
  return (1 + Math.cos((2 * Math.PI * (solarHour - peakHour)) / 24)) / 2;
}

/** Returns the days from or to `northernDayOfYear`, which is shifted half a year in the south. */
export function getSeasonDistance(
  { lat }: Coordinates,
  timeMs: number,
  northernDayOfYear: number,
): number {
  const peakDay = northernDayOfYear + (lat < 0 ? DAYS_PER_YEAR / 2 : 0);
  const yearCount = (timeMs / DAY_MS - peakDay) / DAYS_PER_YEAR;
  return Math.abs(yearCount - Math.round(yearCount)) * DAYS_PER_YEAR;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
