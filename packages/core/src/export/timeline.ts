import type { LocalDate } from '../dates';
import type { ReportDay } from './build-report';
import { countFeelings, getReportedUpi, type FeelingCounts } from './report-statistics';

export interface TimelineBucket {
  startDate: LocalDate;
  /** Null when no day of the bucket has a reported UPI. */
  meanUpi: number | null;
  feelingCounts: FeelingCounts;
}

export interface Timeline {
  daysPerBucket: number;
  buckets: TimelineBucket[];
}

const MAX_BUCKET_COUNT = 120;
const DAYS_PER_WEEK = 7;

function computeMean(values: number[]): number | null {
  return values.length === 0 ? null : values.reduce((sum, value) => sum + value) / values.length;
}

/** One bucket per day, or per the fewest whole weeks that give at most `MAX_BUCKET_COUNT`. */
export function buildTimeline(days: ReportDay[]): Timeline {
  const weeksPerBucket = Math.ceil(days.length / MAX_BUCKET_COUNT / DAYS_PER_WEEK);
  const daysPerBucket = days.length <= MAX_BUCKET_COUNT ? 1 : weeksPerBucket * DAYS_PER_WEEK;

  const buckets = days.flatMap(({ localDate }, index) => {
    if (index % daysPerBucket !== 0) return [];
    const bucketDays = days.slice(index, index + daysPerBucket);
    return {
      startDate: localDate,
      meanUpi: computeMean(bucketDays.flatMap((day) => getReportedUpi(day) ?? [])),
      feelingCounts: countFeelings(bucketDays),
    };
  });
  return { daysPerBucket, buckets };
}
