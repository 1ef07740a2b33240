import { expect, test } from 'vitest';

import { getYearPosition, listSeasonSpans } from './year-position';

test('getYearPosition puts April 16 halfway through the fourth month', () => {
  expect(getYearPosition('2027-04-16')).toBeCloseTo(3.5 / 12);
});

test('listSeasonSpans includes the whole first and last month', () => {
  expect(listSeasonSpans([4, 9])).toEqual([{ start: 0.25, end: 0.75 }]);
});

test('listSeasonSpans splits a season that crosses New Year', () => {
  expect(listSeasonSpans([12, 5])).toEqual([
    { start: 0, end: 5 / 12 },
    { start: 11 / 12, end: 1 },
  ]);
});
