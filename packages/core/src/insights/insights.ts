import type { Feeling } from '../journal';
import { getSelectedUpi, type Allergen, type PollenLevels } from '../pollen';
import { listPatterns, type AllergenPattern } from './patterns';
import { countDaysByLevel, findPersonalLimit, type LevelCounts } from './personal-limit';
import { countRoughDays, type RoughCounts } from './rough-counts';

export const MIN_SAMPLE_DAY_COUNT = 14;

export interface CheckInDay {
  feeling: Feeling;
  /** Null when the date has no snapshot. */
  levels: PollenLevels | null;
}

export interface Insights {
  /** The check-ins that have a measured value for the selected allergens. */
  sample: RoughCounts;
  /** The check-ins whose pollen is missing or estimated. */
  excludedCount: number;
  /** Without enough data, `limit` is null and `patterns` is empty. */
  hasEnoughData: boolean;
  levels: LevelCounts[];
  limit: LevelCounts | null;
  patterns: AllergenPattern[];
}

/** Uses the current `allergens` for every day, so that the limit is comparable with the forecast. */
export function computeInsights(
  days: readonly CheckInDay[],
  allergens: readonly Allergen[],
): Insights {
  const sampleDays = days.flatMap(({ feeling, levels }) => {
    if (!levels || levels.estimated) return [];
    const upi = getSelectedUpi(levels, allergens);
    return upi === null ? [] : [{ feeling, levels, upi }];
  });
  const hasEnoughData = sampleDays.length >= MIN_SAMPLE_DAY_COUNT;
  const levels = countDaysByLevel(sampleDays);
  return {
    sample: countRoughDays(sampleDays),
    excludedCount: days.length - sampleDays.length,
    hasEnoughData,
    levels,
    limit: hasEnoughData ? findPersonalLimit(levels) : null,
    patterns: hasEnoughData ? listPatterns(sampleDays) : [],
  };
}
