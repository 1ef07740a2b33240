import { expect, test } from 'vitest';

import { buildForecastDay } from '../testing';
import { buildWeekOutlook, getLimitRelation } from './week-outlook';

const TODAY = '2027-04-13';

test('buildWeekOutlook uses the selected allergens and keeps the estimate flag', () => {
  const forecast = [buildForecastDay(TODAY, { grass: 2, oak: 5 }, { estimated: true })];

  expect(buildWeekOutlook(forecast, ['grass'], TODAY)[0]).toEqual({
    localDate: TODAY,
    upi: 2,
    estimated: true,
  });
});

test('buildWeekOutlook drops past days and gives null for days without a value', () => {
  const forecast = [
    buildForecastDay('2027-04-12', { grass: 5 }),
    buildForecastDay(TODAY, { grass: 0 }),
    buildForecastDay('2027-04-14', null),
    buildForecastDay('2027-04-15', { grass: 3 }),
  ];

  const levels = buildWeekOutlook(forecast, ['grass'], TODAY).map(({ upi }) => upi);

  expect(levels).toEqual([0, null, 3, null, null, null, null]);
});

test.each([
  [4, 3, 'above'],
  [3, 3, 'at'],
  [2, 3, 'below'],
  [1, 0, 'above'],
  [0, 0, 'at'],
  [5, null, null],
  [null, 3, null],
])('getLimitRelation for UPI %s and limit %s is %s', (upi, limitUpi, expected) => {
  expect(getLimitRelation(upi, limitUpi)).toBe(expected);
});
