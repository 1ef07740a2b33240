import { addDays, type LocalDate } from '@catkin/core/dates';
import type { HealthComparison } from '@catkin/core/health';
import type { Insights, OutlookDay } from '@catkin/core/insights';

// The values of the locked previews, which mark them "Example".

export const EXAMPLE_LIMIT = { upi: 3, roughDayCount: 4, dayCount: 7 };

export const EXAMPLE_INSIGHTS: Insights = {
  sample: { roughDayCount: 10, dayCount: 27 },
  excludedCount: 0,
  hasEnoughData: true,
  levels: [
    { upi: 0, roughDayCount: 0, dayCount: 3 },
    { upi: 1, roughDayCount: 0, dayCount: 5 },
    { upi: 2, roughDayCount: 1, dayCount: 6 },
    EXAMPLE_LIMIT,
    { upi: 4, roughDayCount: 4, dayCount: 5 },
    { upi: 5, roughDayCount: 1, dayCount: 1 },
  ],
  limit: EXAMPLE_LIMIT,
  patterns: [
    { allergen: 'grass', roughDayCount: 8, dayCount: 10 },
    { allergen: 'oak', roughDayCount: 3, dayCount: 6 },
    { allergen: 'pine', roughDayCount: 1, dayCount: 5 },
  ],
};

export const EXAMPLE_HEALTH_COMPARISON: HealthComparison = {
  sleepMin: { value: 385, baseline: 450, sampleCount: 28 },
  hrvMs: { value: 44, baseline: 46, sampleCount: 28 },
  restingHr: { value: 70, baseline: 62, sampleCount: 28 },
};

export function buildExampleOutlook(today: LocalDate): OutlookDay[] {
  return [2, 4, 5, 3, 1, 2, 2].map((upi, index) => ({
    localDate: addDays(today, index),
    upi,
    estimated: index >= 5,
  }));
}
