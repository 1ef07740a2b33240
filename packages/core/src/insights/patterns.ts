import type { Feeling } from '../journal';
import { ALLERGENS, getAllergenLevel, type Allergen, type PollenLevels } from '../pollen';
import { countRoughDays, getRoughShare, type RoughCounts } from './rough-counts';

export const MIN_PATTERN_UPI = 3;

export interface AllergenPattern extends RoughCounts {
  allergen: Allergen;
}

/** A plant that the region does not report is not elevated: it would only repeat its type. */
function isElevated(levels: PollenLevels, allergen: Allergen): boolean {
  const level = getAllergenLevel(levels, allergen);
  return level !== null && !level.usesTypeValue && level.upi >= MIN_PATTERN_UPI;
}

function comparePatterns(left: AllergenPattern, right: AllergenPattern): number {
  const shareDifference = (getRoughShare(right) ?? -1) - (getRoughShare(left) ?? -1);
  return shareDifference || right.dayCount - left.dayCount;
}

/**
 * The counts of every allergen that reached MIN_PATTERN_UPI on some day, highest Rough share first.
 * Allergens with too few days for a share come last.
 */
export function listPatterns(
  days: readonly { feeling: Feeling; levels: PollenLevels }[],
): AllergenPattern[] {
  return ALLERGENS.map((allergen) => ({
    allergen,
    ...countRoughDays(days.filter(({ levels }) => isElevated(levels, allergen))),
  }))
    .filter(({ dayCount }) => dayCount > 0)
    .sort(comparePatterns);
}
