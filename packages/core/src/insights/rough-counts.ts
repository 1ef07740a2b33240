import type { Feeling } from '../journal';

export interface RoughCounts {
  roughDayCount: number;
  dayCount: number;
}

/** Fewer days than this say too little about a level or an allergen. */
export const MIN_SHARE_DAY_COUNT = 3;

/** Okay is not Rough. */
export function countRoughDays(days: readonly { feeling: Feeling }[]): RoughCounts {
  const roughDayCount = days.filter(({ feeling }) => feeling === 'rough').length;
  return { roughDayCount, dayCount: days.length };
}

/** In [0, 1]. Null when `dayCount` < MIN_SHARE_DAY_COUNT. */
export function getRoughShare({ roughDayCount, dayCount }: RoughCounts): number | null {
  return dayCount >= MIN_SHARE_DAY_COUNT ? roughDayCount / dayCount : null;
}
