import {
  buildSnapshot,
  type CachedConditions,
  type ConditionsSnapshot,
  type DailySnapshot,
} from '../conditions';
import {
  addDays,
  getInstantAt,
  getLocalDate,
  getWeekdayIndex,
  listDates,
  type LocalDate,
  type LocalTime,
} from '../dates';
import { findTopAllergen } from '../pollen';
import type { Settings } from '../settings';
import type { PlannedAlert, WeeklyAlertFacts } from './alert';
import {
  getDeliveryWindow,
  REMINDER_TIME,
  WEEKLY_SUMMARY_TIME,
  type DeliveryWindow,
} from './delivery-time';
import { planThresholdAlerts } from './threshold-alerts';

/** iOS may not run the background task for days. This stays far below its 64 pending alerts. */
const LOOKAHEAD_DAY_COUNT = 7;
const SUNDAY_INDEX = 0;

export interface AlertInputs {
  settings: Pick<Settings, 'alerts' | 'allergens' | 'morningTime'>;
  /** The active location's conditions. */
  cached: CachedConditions | null;
  timezone: string;
  nowMs: number;
  /** The dates with a check-in, at least those in `getWeekEndingOn(today)`. */
  checkInDates: LocalDate[];
  /** The journal's snapshots of the same dates, oldest first. */
  snapshots: DailySnapshot[];
}

export function getWeekEndingOn(endDate: LocalDate) {
  return { startDate: addDays(endDate, -6), endDate };
}

function findMorningSnapshot(
  { cached, settings }: AlertInputs,
  atMs: number,
): ConditionsSnapshot | null {
  const snapshot = cached && buildSnapshot(cached, atMs, settings.allergens);
  if (!snapshot || snapshot.stale) return null;
  return snapshot.topAllergen || snapshot.aqi.overall !== null ? snapshot : null;
}

function summarizeWeek(inputs: AlertInputs, sunday: LocalDate): WeeklyAlertFacts {
  const { startDate } = getWeekEndingOn(sunday);
  const isInWeek = (localDate: LocalDate) => localDate >= startDate && localDate <= sunday;
  const [pollenPeak = null] = inputs.snapshots
    .filter(({ localDate, estimated }) => isInWeek(localDate) && !estimated)
    .flatMap((snapshot) => {
      const level = findTopAllergen(snapshot, inputs.settings.allergens);
      return level && level.upi > 0 ? [{ ...level, localDate: snapshot.localDate }] : [];
    })
    .sort((first, second) => second.upi - first.upi);
  return { type: 'weekly', checkInCount: inputs.checkInDates.filter(isInWeek).length, pollenPeak };
}

/** The briefing, weekly summary and reminder of one date. They are never delivered late. */
function planRecurringAlerts(
  inputs: AlertInputs,
  { localDate, startMs }: DeliveryWindow,
): PlannedAlert[] {
  const getAtMs = (time: LocalTime) =>
    Math.max(startMs, getInstantAt(localDate, time, inputs.timezone));
  const alerts: PlannedAlert[] = [
    { type: 'briefing', localDate, atMs: startMs, snapshot: findMorningSnapshot(inputs, startMs) },
  ];
  if (getWeekdayIndex(localDate) === SUNDAY_INDEX) {
    const atMs = getAtMs(WEEKLY_SUMMARY_TIME);
    alerts.push({ ...summarizeWeek(inputs, localDate), localDate, atMs });
  }
  if (!inputs.checkInDates.includes(localDate)) {
    alerts.push({ type: 'reminder', localDate, atMs: getAtMs(REMINDER_TIME) });
  }
  return alerts.filter(({ atMs }) => atMs >= inputs.nowMs);
}

/** Every enabled alert that is due from `nowMs` to a week ahead, at most one per type and date. */
export function planAlerts(inputs: AlertInputs): PlannedAlert[] {
  const { settings, cached, timezone, nowMs } = inputs;
  const today = getLocalDate(nowMs, timezone);
  return listDates(today, addDays(today, LOOKAHEAD_DAY_COUNT))
    .map((localDate) => getDeliveryWindow(localDate, settings.morningTime, timezone))
    .flatMap((window) => [
      ...planRecurringAlerts(inputs, window),
      ...(cached ? planThresholdAlerts(cached, settings.allergens, window, nowMs) : []),
    ])
    .filter(({ type }) => settings.alerts[type]);
}
