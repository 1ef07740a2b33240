import { z } from 'zod';

import {
  addDays,
  getInstantAt,
  getLocalDate,
  listDates,
  MINUTE_MS,
  type LocalDate,
} from '../dates';
import type { HealthRecords, HealthSample, TimeInterval } from './health-records';
import { computeMedian } from './median';
import { listSleepSessions } from './sleep-sessions';

export const HEALTH_METRICS = ['sleepMin', 'hrvMs', 'restingHr'] as const;
export type HealthMetric = (typeof HEALTH_METRICS)[number];

export const BASELINE_DAY_COUNT = 28;

/** A value above these, or below 1, is a recording error and counts as missing. */
const MAX_VALUES: Record<HealthMetric, number> = { sleepMin: 24 * 60, hrvMs: 500, restingHr: 300 };

export const healthDailySchema = z.object({
  localDate: z.iso.date(),
  sleepMin: z.int().nullable(),
  hrvMs: z.number().nullable(),
  restingHr: z.number().nullable(),
});
export type HealthDaily = z.infer<typeof healthDailySchema>;

export function getBaselineStartDate(today: LocalDate): LocalDate {
  return addDays(today, -BASELINE_DAY_COUNT);
}

/** The records that `buildHealthDays` needs, including the evening before the first date. */
export function getHealthReadInterval(nowMs: number, timezone: string): TimeInterval {
  const startDate = getBaselineStartDate(getLocalDate(nowMs, timezone));
  return { startMs: getInstantAt(addDays(startDate, -1), '12:00', timezone), endMs: nowMs };
}

function isPlausible(metric: HealthMetric, value: number): boolean {
  return value >= 1 && value <= MAX_VALUES[metric];
}

function listValuesIn(samples: HealthSample[], { startMs, endMs }: TimeInterval): number[] {
  return samples
    .filter(({ instantMs }) => startMs <= instantMs && instantMs < endMs)
    .map(({ value }) => value);
}

function computeDailySleep(sessionMinutes: number[]): number | null {
  const totalMin = Math.round(sessionMinutes.reduce((sum, minutes) => sum + minutes, 0));
  return isPlausible('sleepMin', totalMin) ? totalMin : null;
}

function computeDailyMedian(metric: HealthMetric, values: number[]): number | null {
  const median = computeMedian(values.filter((value) => isPlausible(metric, value)));
  return median === null ? null : Math.round(median);
}

/**
 * One row for `today` and each baseline date that has a value, oldest first. Sleep belongs to the
 * date of waking. Values are rounded as displayed, so that a verdict agrees with its numbers.
 */
export function buildHealthDays(
  records: HealthRecords,
  today: LocalDate,
  timezone: string,
): HealthDaily[] {
  const sleepSamples = listSleepSessions(records.sleep).map(({ endMs, asleepMs }) => ({
    instantMs: endMs,
    value: asleepMs / MINUTE_MS,
  }));

  function buildHealthDay(localDate: LocalDate): HealthDaily {
    const interval = {
      startMs: getInstantAt(localDate, '00:00', timezone),
      endMs: getInstantAt(addDays(localDate, 1), '00:00', timezone),
    };
    return {
      localDate,
      sleepMin: computeDailySleep(listValuesIn(sleepSamples, interval)),
      hrvMs: computeDailyMedian('hrvMs', listValuesIn(records.hrvMs, interval)),
      restingHr: computeDailyMedian('restingHr', listValuesIn(records.restingHr, interval)),
    };
  }

  return listDates(getBaselineStartDate(today), today)
    .map(buildHealthDay)
    .filter((day) => HEALTH_METRICS.some((metric) => day[metric] !== null));
}
