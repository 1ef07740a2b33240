import { MAX_GOOD_AQI } from '../air';
import type { ConditionsSnapshot } from '../conditions';
import { getHourlySelectedUpi } from './hourly-upi';

export type WindowsFactor = 'pollen' | 'air' | 'rain';

export type WindowsVerdict =
  | { answer: 'yes' }
  | { answer: 'no'; blockers: WindowsFactor[] }
  /** `missing` is empty when the snapshot is stale. */
  | { answer: 'unknown'; missing: WindowsFactor[] };

const MAX_OPEN_WINDOW_UPI = 2;

export function getWindowsVerdict(snapshot: ConditionsSnapshot): WindowsVerdict {
  if (snapshot.stale) return { answer: 'unknown', missing: [] };

  const hour = snapshot.currentHour;
  const checks = [
    {
      factor: 'pollen',
      value: hour && getHourlySelectedUpi(snapshot, hour),
      max: MAX_OPEN_WINDOW_UPI,
    },
    { factor: 'air', value: snapshot.aqi.overall, max: MAX_GOOD_AQI },
    { factor: 'rain', value: snapshot.weather.precipMm, max: 0 },
  ] as const;

  const blockers = checks
    .filter(({ value, max }) => value !== null && value > max)
    .map(({ factor }) => factor);
  if (blockers.length > 0) return { answer: 'no', blockers };

  const missing = checks.filter(({ value }) => value === null).map(({ factor }) => factor);
  return missing.length > 0 ? { answer: 'unknown', missing } : { answer: 'yes' };
}
