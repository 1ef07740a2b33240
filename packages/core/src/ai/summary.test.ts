import { expect, test } from 'vitest';

import { DAY_MS } from '../dates';
import { buildTestSnapshot, TEST_NOW_MS } from '../testing';
import { buildAiSummary } from './summary';

test('buildAiSummary holds the allergens, the grade and the numbers, and nothing else', () => {
  const snapshot = buildTestSnapshot({ upi: { grass: 4, oak: 2 }, allergens: ['oak', 'grass'] });

  expect(buildAiSummary(snapshot, null)).toStrictEqual({
    allergens: ['oak', 'grass'],
    grade: 'D',
    pollen: [
      { allergen: 'oak', upi: 2 },
      { allergen: 'grass', upi: 4 },
      { allergen: 'tree', upi: 2 },
      { allergen: 'weed', upi: 0 },
    ],
    aqi: snapshot.aqi,
    weather: {
      tempC: 21,
      humidity: 55,
      windKph: 10,
      pressureChange24hHpa: 0,
      precipMm: 0,
      stormProb: 0,
    },
  });
});

test('buildAiSummary never reports missing data as 0', () => {
  expect(buildAiSummary(buildTestSnapshot({ upi: null, aqi: null }), null)).toMatchObject({
    grade: null,
    pollen: [],
    aqi: { overall: null },
  });
});

test('buildAiSummary returns null for a stale snapshot', () => {
  expect(buildAiSummary(buildTestSnapshot({ nowMs: TEST_NOW_MS + 2 * DAY_MS }), null)).toBeNull();
});
