import type { HealthSummary } from '@catkin/core/ai';
import type { LocalDate } from '@catkin/core/dates';
import { buildHealthComparison, type MetricComparison } from '@catkin/core/health';

import { listHealthDays } from '../../db/insights/health-days';
import type { SqliteConnection } from '../../platform/storage';

function summarizeMetric({ value, baseline }: MetricComparison) {
  return { value, baseline };
}

/** The comparison with only the fields that an AI request holds. Null without recent health data. */
export async function readHealthComparison(
  sql: SqliteConnection,
  today: LocalDate,
): Promise<HealthSummary | null> {
  const comparison = buildHealthComparison(await listHealthDays(sql), today);
  if (!comparison) return null;
  return {
    sleepMin: summarizeMetric(comparison.sleepMin),
    hrvMs: summarizeMetric(comparison.hrvMs),
    restingHr: summarizeMetric(comparison.restingHr),
  };
}
