export const POLLEN_TYPES = ['tree', 'grass', 'weed'] as const;
export type PollenType = (typeof POLLEN_TYPES)[number];

export const TREE_PLANTS = [
  'birch',
  'oak',
  'ash',
  'elm',
  'maple',
  'juniper',
  'pine',
  'alder',
  'cottonwood',
  'hazel',
  'olive',
  'cypress_pine',
  'japanese_cedar',
  'japanese_cypress',
] as const;
export const WEED_PLANTS = ['ragweed', 'mugwort'] as const;

/** Grass has no plants: the provider's only grass code equals the type's total. */
export const PLANTS = [...TREE_PLANTS, ...WEED_PLANTS] as const;
export type Plant = (typeof PLANTS)[number];

export const ALLERGENS = [...POLLEN_TYPES, ...PLANTS] as const;
export type Allergen = (typeof ALLERGENS)[number];

export function isPollenType(allergen: Allergen): allergen is PollenType {
  return POLLEN_TYPES.some((type) => type === allergen);
}

export function isPlant(code: string | null): code is Plant {
  return PLANTS.some((plant) => plant === code);
}

export function getPollenType(allergen: Allergen): PollenType {
  if (isPollenType(allergen)) return allergen;
  return WEED_PLANTS.some((plant) => plant === allergen) ? 'weed' : 'tree';
}

/** A type covers its plants, so selecting a type drops them and selecting a plant drops its type. */
export function toggleAllergen(selection: readonly Allergen[], allergen: Allergen): Allergen[] {
  if (selection.includes(allergen)) return selection.filter((other) => other !== allergen);
  const type = getPollenType(allergen);
  const overlapsAllergen = (other: Allergen) =>
    allergen === type ? getPollenType(other) === type : other === type;
  return [...selection.filter((other) => !overlapsAllergen(other)), allergen];
}
