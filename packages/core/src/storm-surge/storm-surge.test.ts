import { expect, test } from 'vitest';

import { DAY_MS } from '../dates';
import { buildTestSnapshot, TEST_NOW_MS } from '../testing';
import { findStormSurge } from './storm-surge';

test.each([
  { stormProb: 40, grass: 3, expected: true },
  { stormProb: 39, grass: 5, expected: false },
  { stormProb: 90, grass: 2, expected: false },
  { stormProb: null, grass: 5, expected: false },
])('storm probability $stormProb with UPI $grass is a surge: $expected', (values) => {
  const { stormProb, grass, expected } = values;

  expect(
    findStormSurge(buildTestSnapshot({ upi: { grass }, weather: { stormProb } })) !== null,
  ).toBe(expected);
});

test('findStormSurge counts a pollen type that is not selected', () => {
  const snapshot = buildTestSnapshot({ upi: { oak: 5 }, weather: { stormProb: 60 } });

  expect(findStormSurge(snapshot)?.topPollen).toMatchObject({ allergen: 'tree', upi: 5 });
});

test('findStormSurge returns null without pollen data', () => {
  expect(findStormSurge(buildTestSnapshot({ upi: null, weather: { stormProb: 60 } }))).toBeNull();
});

test('findStormSurge returns null for a stale snapshot', () => {
  const nowMs = TEST_NOW_MS + 2 * DAY_MS;

  expect(findStormSurge(buildTestSnapshot({ weather: { stormProb: 60 }, nowMs }))).toBeNull();
});
