import { expect, test } from 'vitest';

import { DAY_MS } from '../dates';
import { buildTestSnapshot, TEST_NOW_MS } from '../testing';
import { selectTips } from './tips';

test('a high pollen day gets tips that keep pollen out', () => {
  expect(selectTips(buildTestSnapshot())).toEqual([
    'closeWindows',
    'rinseOff',
    'dryLaundryIndoors',
  ]);
});

test('a day without the selected pollen suggests airing out', () => {
  const snapshot = buildTestSnapshot({ upi: { tree: 5 }, allergens: ['grass'] });

  expect(selectTips(snapshot)).toEqual(['openWindows', 'washBedding']);
});

test('unhealthy air comes first and keeps the windows shut without any pollen', () => {
  const snapshot = buildTestSnapshot({ upi: {}, aqi: 180 });

  expect(selectTips(snapshot)).toEqual(['limitExertion', 'closeWindows', 'washBedding']);
});

test('storms and wind come before the general tips', () => {
  const snapshot = buildTestSnapshot({ weather: { stormProb: 40, windKph: 26 } });

  expect(selectTips(snapshot)).toEqual(['avoidStorms', 'avoidWind', 'closeWindows']);
});

test.each([
  ['missing', { upi: null }],
  ['stale', { upi: {}, nowMs: TEST_NOW_MS + 2 * DAY_MS }],
])('%s pollen data gives only general tips', (_name, options) => {
  expect(selectTips(buildTestSnapshot(options))).toEqual([
    'rinseOff',
    'dryLaundryIndoors',
    'wearSunglasses',
  ]);
});
