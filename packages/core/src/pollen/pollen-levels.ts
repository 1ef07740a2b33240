import { z } from 'zod';

import { getPollenType, isPollenType, POLLEN_TYPES, type Allergen } from './allergens';

export const MAX_UPI = 5;
export const upiSchema = z.int().min(0).max(MAX_UPI);

export const pollenLevelsSchema = z.object({
  /** A row with `plant: null` is its type's total. Rows can name plants unknown to this release. */
  pollen: z.array(
    z.object({
      type: z.enum(POLLEN_TYPES),
      plant: z.string().nullable(),
      upi: upiSchema.nullable(),
      inSeason: z.boolean().nullable(),
    }),
  ),
  byType: z.record(z.enum(POLLEN_TYPES), upiSchema.nullable()),
  estimated: z.boolean(),
});

/** One day's pollen. Forecast days and snapshots both have this shape. */
export type PollenLevels = z.infer<typeof pollenLevelsSchema>;

export interface AllergenLevel {
  allergen: Allergen;
  upi: number;
  /** True for a plant that the region does not report, which takes its type's value. */
  usesTypeValue: boolean;
}

/** Returns null when `levels` has no value for `allergen`. */
export function getAllergenLevel(levels: PollenLevels, allergen: Allergen): AllergenLevel | null {
  const plantRow = levels.pollen.find((row) => row.plant === allergen);
  const upi = plantRow ? plantRow.upi : levels.byType[getPollenType(allergen)];
  if (upi === null) return null;
  return { allergen, upi, usesTypeValue: !plantRow && !isPollenType(allergen) };
}

/**
 * The highest of `allergens`, the first on a tie. Returns null when any of them has no value,
 * because the missing one could be the highest.
 */
export function findTopAllergen(
  levels: PollenLevels,
  allergens: readonly Allergen[],
): AllergenLevel | null {
  let topLevel: AllergenLevel | null = null;
  for (const allergen of allergens) {
    const level = getAllergenLevel(levels, allergen);
    if (!level) return null;
    if (!topLevel || level.upi > topLevel.upi) topLevel = level;
  }
  return topLevel;
}

export function getSelectedUpi(
  levels: PollenLevels,
  allergens: readonly Allergen[],
): number | null {
  return findTopAllergen(levels, allergens)?.upi ?? null;
}
