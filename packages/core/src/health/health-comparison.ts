import type { LocalDate } from '../dates';
import { getBaselineStartDate, type HealthDaily, type HealthMetric } from './health-days';
import { computeMedian } from './median';

export const MIN_BASELINE_SAMPLE_COUNT = 7;
const USUAL_RANGE_PERCENT = 10;

export interface MetricComparison {
  /** Today's value. */
  value: number | null;
  /** Null when `sampleCount` < MIN_BASELINE_SAMPLE_COUNT. */
  baseline: number | null;
  /** The number of baseline dates that have a value. */
  sampleCount: number;
}

export type HealthComparison = Record<HealthMetric, MetricComparison>;
export type BaselineDeviation = 'below' | 'usual' | 'above';

/** Compares `today` with the median of the 28 days before it. Null when no metric has a value. */
export function buildHealthComparison(
  days: readonly HealthDaily[],
  today: LocalDate,
): HealthComparison | null {
  const startDate = getBaselineStartDate(today);
  const baselineDays = days.filter(({ localDate }) => startDate <= localDate && localDate < today);
  const currentDay = days.find(({ localDate }) => localDate === today);
  if (!currentDay && baselineDays.length === 0) return null;

  function compareMetric(metric: HealthMetric): MetricComparison {
    const values = baselineDays.flatMap((day) => day[metric] ?? []);
    return {
      value: currentDay?.[metric] ?? null,
      baseline: values.length >= MIN_BASELINE_SAMPLE_COUNT ? computeMedian(values) : null,
      sampleCount: values.length,
    };
  }

  return {
    sleepMin: compareMetric('sleepMin'),
    hrvMs: compareMetric('hrvMs'),
    restingHr: compareMetric('restingHr'),
  };
}

/** A difference of exactly 10% is usual. Null when the value or the baseline is missing. */
export function getDeviation({ value, baseline }: MetricComparison): BaselineDeviation | null {
  if (value === null || baseline === null) return null;
  if (Math.abs(value - baseline) * 100 <= baseline * USUAL_RANGE_PERCENT) return 'usual';
  return value > baseline ? 'above' : 'below';
}
