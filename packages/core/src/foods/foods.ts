import { getPollenType, type Allergen } from '../pollen';

export interface FoodGroup {
  allergen: Allergen;
  foods: string[];
}

/** Raw foods that some people with each pollen allergy react to. */
export const FOOD_GROUPS: FoodGroup[] = [
  {
    allergen: 'birch',
    foods: [
      'apple',
      'carrot',
      'celery',
      'cherry',
      'kiwi',
      'peach',
      'pear',
      'plum',
      'almond',
      'hazelnut',
    ],
  },
  {
    allergen: 'alder',
    foods: ['almond', 'apple', 'celery', 'cherry', 'hazelnut', 'parsley', 'peach', 'pear'],
  },
  { allergen: 'grass', foods: ['celery', 'melon', 'orange', 'peach', 'tomato'] },
  { allergen: 'ragweed', foods: ['banana', 'cucumber', 'melon', 'sunflower seeds', 'zucchini'] },
  {
    allergen: 'mugwort',
    foods: ['apple', 'carrot', 'celery', 'coriander', 'fennel', 'parsley', 'sunflower seeds'],
  },
];

/** The groups of `allergens`. A type covers its plants. */
export function listFoodGroups(allergens: readonly Allergen[]): FoodGroup[] {
  return FOOD_GROUPS.filter(
    ({ allergen }) => allergens.includes(allergen) || allergens.includes(getPollenType(allergen)),
  );
}
