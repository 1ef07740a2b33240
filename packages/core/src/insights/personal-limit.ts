import type { Feeling } from '../journal';
import { MAX_UPI } from '../pollen';
import { countRoughDays, getRoughShare, type RoughCounts } from './rough-counts';

const LIMIT_ROUGH_SHARE = 0.5;

export interface LevelCounts extends RoughCounts {
  upi: number;
}

/** One entry for each UPI from 0 to MAX_UPI. A day counts only at its exact level. */
export function countDaysByLevel(
  days: readonly { feeling: Feeling; upi: number }[],
): LevelCounts[] {
  return Array.from({ length: MAX_UPI + 1 }, (_, upi) => ({
    upi,
    ...countRoughDays(days.filter((day) => day.upi === upi)),
  }));
}

/** The lowest level with at least three days, of which at least half were Rough. */
export function findPersonalLimit(levels: readonly LevelCounts[]): LevelCounts | null {
  return levels.find((level) => (getRoughShare(level) ?? 0) >= LIMIT_ROUGH_SHARE) ?? null;
}
