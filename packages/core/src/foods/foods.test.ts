import { expect, test } from 'vitest';

import type { Allergen } from '../pollen';
import { listFoodGroups } from './foods';

test.each<[Allergen[], Allergen[]]>([
  [['grass'], ['grass']],
  [['tree'], ['birch', 'alder']],
  [
    ['weed', 'ragweed'],
    ['ragweed', 'mugwort'],
  ],
  [['oak'], []],
])('listFoodGroups maps the selection %j to the groups %j', (allergens, expected) => {
  expect(listFoodGroups(allergens).map(({ allergen }) => allergen)).toEqual(expected);
});
