import { expect, test } from 'vitest';

import { toggleAllergen } from './allergens';

test('toggleAllergen removes a selected allergen', () => {
  expect(toggleAllergen(['grass', 'oak'], 'grass')).toEqual(['oak']);
});

test('selecting a type drops its plants', () => {
  expect(toggleAllergen(['oak', 'ragweed'], 'tree')).toEqual(['ragweed', 'tree']);
});

test('selecting a plant drops its type and keeps its siblings', () => {
  expect(toggleAllergen(['weed', 'birch'], 'ragweed')).toEqual(['birch', 'ragweed']);
});
