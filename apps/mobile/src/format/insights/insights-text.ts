import {
  MIN_PATTERN_UPI,
  MIN_SAMPLE_DAY_COUNT,
  MIN_SHARE_DAY_COUNT,
  type Insights,
  type LevelCounts,
  type RoughCounts,
} from '@catkin/core/insights';

import { formatUpi } from '../labels';
import { formatCount } from '../text';
import { formatPercent } from '../units';

export const NOT_ENOUGH_DATA = 'Not enough data yet';
export const NO_LIMIT_REASON = `No pollen level has ${MIN_SHARE_DAY_COUNT} or more days with at least half of them rough.`;

/** "4 of 7" */
export function formatRoughCounts({ roughDayCount, dayCount }: RoughCounts): string {
  return `${roughDayCount} of ${dayCount}`;
}

/** "10 of 14 check-ins" */
export function formatSampleProgress({ sample }: Insights): string {
  return `${sample.dayCount} of ${MIN_SAMPLE_DAY_COUNT} check-ins`;
}

export function describeSample(dayCount = 0): string {
  const source = dayCount === 0 ? 'your check-ins' : formatCount(dayCount, 'check-in');
  return `From ${source}, all on this phone`;
}

export function describeRemainingCheckIns({ sample }: Insights): string {
  const remainingDays = formatCount(
    MIN_SAMPLE_DAY_COUNT - sample.dayCount,
    sample.dayCount === 0 ? 'day' : 'more day',
  );
  return `Check in on ${remainingDays}, good or rough, so Catkin can look for your limit.`;
}

/** Null when every check-in counts. */
export function describeExcludedCheckIns({ excludedCount }: Insights): string | null {
  if (excludedCount === 0) return null;
  const subject = formatCount(excludedCount, "check-in isn't", "check-ins aren't");
  return `${subject} counted, because pollen was missing or estimated.`;
}

export function describeLimit({ roughDayCount, dayCount }: LevelCounts): string {
  const share = roughDayCount === dayCount ? 'all' : `${roughDayCount} of`;
  return `At this level, ${share} your ${dayCount} days were rough.`;
}

/** The spoken summary of the level tiles. */
export function describeLevels(levels: readonly LevelCounts[]): string {
  const entries = levels.map(
    (level) =>
      `${formatUpi(level.upi)}: ${level.dayCount === 0 ? 'no days' : formatRoughCounts(level)}`,
  );
  return `Rough days at each pollen level. ${entries.join('. ')}.`;
}

/** "80%" for 0.8. */
export function formatShare(share: number): string {
  return formatPercent(share * 100);
}

/** The overall Rough share to read the patterns against, or the reason that there are none. */
export function describePatternsContext({ hasEnoughData, patterns, sample }: Insights): string {
  if (!hasEnoughData) {
    return `After ${MIN_SAMPLE_DAY_COUNT} check-ins, you'll see which pollens go with your rough days, even ones you didn't pick.`;
  }
  if (patterns.length === 0) {
    return `No pollen has reached ${MIN_PATTERN_UPI} on a day you checked in.`;
  }
  const share = formatShare(sample.roughDayCount / sample.dayCount);
  return `Overall, ${share} of your days were rough. Pollens often rise together, so a pattern is a hint, not a cause.`;
}
