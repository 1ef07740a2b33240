import { isUnhealthyAqi } from '../air';
import {
  getHourDate,
  getHourEndMs,
  getHourTime,
  isStale,
  type CachedConditions,
  type HourlyConditions,
} from '../conditions';
import { HOUR_MS } from '../dates';
import { getAllergenLevel, type Allergen } from '../pollen';
import { isStormLikely, roundPressureChange } from '../weather';
import { MIN_ALERT_UPI, type HourlyAlertFacts, type PlannedAlert } from './alert';
import { getDeliveryMs, type DeliveryWindow } from './delivery-time';

const MIN_PRESSURE_DROP_HPA = 6;

interface HourlyRule {
  type: HourlyAlertFacts['type'];
  /** How long before the hour the alert is due. */
  leadMs: number;
  /** Returns null unless the hour reaches the threshold. */
  getAlertingValue: (hour: HourlyConditions) => number | null;
}

const HOURLY_RULES: HourlyRule[] = [
  {
    type: 'air',
    leadMs: 0,
    getAlertingValue: ({ aqi }) => (isUnhealthyAqi(aqi.overall) ? aqi.overall : null),
  },
  {
    type: 'pressure',
    leadMs: 0,
    getAlertingValue: ({ weather: { pressureChange12hHpa } }) => {
      if (pressureChange12hHpa === null) return null;
      const dropHpa = -roundPressureChange(pressureChange12hHpa);
      return dropHpa >= MIN_PRESSURE_DROP_HPA ? dropHpa : null;
    },
  },
  {
    type: 'storm',
    leadMs: HOUR_MS,
    getAlertingValue: ({ weather }) =>
      isStormLikely(weather.stormProb) ? weather.stormProb : null,
  },
];

function getPhase(hour: HourlyConditions, instantMs: number): HourlyAlertFacts['phase'] {
  if (instantMs < Date.parse(hour.time)) return 'upcoming';
  return instantMs < getHourEndMs(hour) ? 'current' : 'past';
}

function planHourlyAlert(
  { type, leadMs, getAlertingValue }: HourlyRule,
  hourly: HourlyConditions[],
  window: DeliveryWindow,
  nowMs: number,
): PlannedAlert | null {
  const { localDate, startMs } = window;
  const alertingHours = hourly.filter(
    (hour) => getHourDate(hour) === localDate && getAlertingValue(hour) !== null,
  );
  const remainingHours = alertingHours.filter(
    (hour) => getHourEndMs(hour) > Math.max(nowMs, startMs),
  );
  // Hours that end before the window wait for it, but never displace hours that are still ahead.
  const overnightHours = alertingHours.filter(
    (hour) => nowMs <= startMs && getHourEndMs(hour) <= startMs,
  );

  for (const hours of [remainingHours, overnightHours]) {
    const [onsetHour] = hours;
    if (!onsetHour) continue;
    const atMs = getDeliveryMs(Math.max(Date.parse(onsetHour.time) - leadMs, nowMs), window);
    if (atMs === null) continue;
    const peakValue = Math.max(...hours.flatMap((hour) => getAlertingValue(hour) ?? []));
    const phase = getPhase(onsetHour, atMs);
    return { type, localDate, atMs, onsetTime: getHourTime(onsetHour), phase, peakValue };
  }
  return null;
}

/** One allergen at the threshold is enough, even when another has no value. */
function planPollenAlert(
  { conditions }: CachedConditions,
  allergens: readonly Allergen[],
  window: DeliveryWindow,
  nowMs: number,
): PlannedAlert | null {
  const { localDate } = window;
  const day = conditions.forecast.find((candidate) => candidate.localDate === localDate);
  const atMs = getDeliveryMs(nowMs, window);
  if (!day || day.estimated || atMs === null) return null;

  const [level] = allergens
    .flatMap((allergen) => getAllergenLevel(day, allergen) ?? [])
    .sort((first, second) => second.upi - first.upi);
  return level && level.upi >= MIN_ALERT_UPI ? { type: 'pollen', localDate, atMs, level } : null;
}

/** The pollen, air, pressure and storm alerts of one date whose data is not stale at delivery. */
export function planThresholdAlerts(
  cached: CachedConditions,
  allergens: readonly Allergen[],
  window: DeliveryWindow,
  nowMs: number,
): PlannedAlert[] {
  return [
    planPollenAlert(cached, allergens, window, nowMs),
    ...HOURLY_RULES.map((rule) => planHourlyAlert(rule, cached.conditions.hourly, window, nowMs)),
  ].flatMap((alert) => (alert && !isStale(cached, alert.atMs) ? [alert] : []));
}
