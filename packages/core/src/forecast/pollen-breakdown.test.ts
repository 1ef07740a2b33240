import { expect, test } from 'vitest';

import { buildForecastDay } from '../testing';
import { buildPollenBreakdown } from './pollen-breakdown';

const DAY = buildForecastDay('2027-04-13', { grass: 4, oak: 2, birch: 0, pine: 1, ash: 3 });

test('buildPollenBreakdown lists each allergen once, highest first within its section', () => {
  expect(buildPollenBreakdown(DAY, ['oak', 'grass'])).toMatchObject({
    selected: [{ allergen: 'grass' }, { allergen: 'oak' }],
    otherTypes: [{ allergen: 'tree' }, { allergen: 'weed' }],
    otherPlants: [{ allergen: 'ash' }, { allergen: 'pine' }],
    absentPlants: ['birch'],
  });
});

test('buildPollenBreakdown gives an unreported selected plant the value of its type', () => {
  expect(buildPollenBreakdown(DAY, ['hazel']).selected).toEqual([
    { allergen: 'hazel', upi: 3, usesTypeValue: true },
  ]);
});

test('buildPollenBreakdown keeps a missing value as null', () => {
  const day = buildForecastDay('2027-04-13', null);

  expect(buildPollenBreakdown(day, ['grass']).selected).toMatchObject([{ upi: null }]);
});

test('buildPollenBreakdown skips plant codes that this release does not know', () => {
  const pollen = [{ type: 'tree' as const, plant: 'baobab', upi: 5, inSeason: true }];

  expect(buildPollenBreakdown({ ...DAY, pollen }, ['grass']).otherPlants).toEqual([]);
});
