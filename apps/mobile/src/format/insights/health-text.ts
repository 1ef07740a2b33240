import {
  MIN_BASELINE_SAMPLE_COUNT,
  type BaselineDeviation,
  type HealthMetric,
  type MetricComparison,
} from '@catkin/core/health';

export type HealthProblem = 'empty' | 'installRequired' | 'unsupported' | 'failed';

export const HEALTH_METRIC_LABELS: Record<HealthMetric, string> = {
  sleepMin: 'Sleep',
  hrvMs: 'Heart rate variability',
  restingHr: 'Resting heart rate',
};

export const DEVIATION_LABELS: Record<BaselineDeviation, string> = {
  below: 'Below usual',
  usual: 'Usual',
  above: 'Above usual',
};

/** "6 h 10 min", "7 h", "45 min". */
function formatDuration(totalMin: number): string {
  const hours = Math.floor(totalMin / 60);
  const minutes = totalMin % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "6 h 10 min", "48 ms", "60.5 bpm". */
export function formatHealthValue(metric: HealthMetric, value: number): string {
  if (metric === 'sleepMin') return formatDuration(Math.round(value));
  return `${value} ${metric === 'hrvMs' ? 'ms' : 'bpm'}`;
}

export function describeBaseline(
  metric: HealthMetric,
  { baseline, sampleCount }: MetricComparison,
): string {
  if (baseline !== null) return `Usually ${formatHealthValue(metric, baseline)}`;
  return `Not enough data yet: ${sampleCount} of ${MIN_BASELINE_SAMPLE_COUNT} earlier days`;
}

export function describeHealthProblem(problem: HealthProblem, sourceName: string): string {
  switch (problem) {
    case 'empty':
      return `${sourceName} shared no data. Allow Catkin to read sleep and heart data there, then connect again.`;
    case 'installRequired':
      return `${sourceName} is missing or out of date. Install it, then connect again.`;
    case 'unsupported':
      return `${sourceName} isn't available on this phone.`;
    case 'failed':
      return `Couldn't get your latest data from ${sourceName}.`;
  }
}
