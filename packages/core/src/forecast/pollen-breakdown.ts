import {
  getAllergenLevel,
  isPlant,
  POLLEN_TYPES,
  type Allergen,
  type PollenLevels,
} from '../pollen';

export interface PollenRow {
  allergen: Allergen;
  upi: number | null;
  /** True for a plant that the region does not report, which takes its type's value. */
  usesTypeValue: boolean;
}

/** Each allergen appears once. Every list of rows is sorted by descending UPI. */
interface PollenBreakdown {
  selected: PollenRow[];
  otherTypes: PollenRow[];
  /** Unselected plants above 0. */
  otherPlants: PollenRow[];
  /** Unselected plants that the region reports at 0. */
  absentPlants: Allergen[];
}

function listRows(levels: PollenLevels, allergens: readonly Allergen[]): PollenRow[] {
  return allergens
    .map(
      (allergen): PollenRow =>
        getAllergenLevel(levels, allergen) ?? { allergen, upi: null, usesTypeValue: false },
    )
    .sort((a, b) => (b.upi ?? -1) - (a.upi ?? -1));
}

export function buildPollenBreakdown(
  levels: PollenLevels,
  allergens: readonly Allergen[],
): PollenBreakdown {
  const isUnselected = (allergen: Allergen) => !allergens.includes(allergen);
  const reportedPlants = levels.pollen.map(({ plant }) => plant).filter(isPlant);
  const plantRows = listRows(levels, reportedPlants.filter(isUnselected));
  return {
    selected: listRows(levels, allergens),
    otherTypes: listRows(levels, POLLEN_TYPES.filter(isUnselected)),
    otherPlants: plantRows.filter(({ upi }) => upi !== null && upi > 0),
    absentPlants: plantRows.filter(({ upi }) => upi === 0).map(({ allergen }) => allergen),
  };
}

export function hasPollenData({ byType }: PollenLevels): boolean {
  return POLLEN_TYPES.some((type) => byType[type] !== null);
}
