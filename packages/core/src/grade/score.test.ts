import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { computeScore, getGrade, listScoreParts, SCORE_PARTS } from './score';

const PROPERTY_OPTIONS = { seed: 20270413, numRuns: 1000 };
const inputsArbitrary = fc.record({
  pollen: fc.integer({ min: 0, max: 5 }),
  air: fc.integer({ min: 0, max: 700 }),
  weather: fc.constantFrom(0, 10, 15, 20, 25, 30, 35, 40, 45, 50, 60),
});

test.each([
  [4, 40, 56, 'D'],
  [0, 50, 95, 'A+'],
  [0, 51, 94, 'A'],
  [5, 50, 45, 'D'],
  [5, 51, 44, 'F'],
  [0, 40, 96, 'A+'],
  [0, 250, 75, 'B'],
  [0, 500, 70, 'C'],
])(
  'UPI %i and AQI %i in calm weather score %i, %s',
  (pollen, air, expectedScore, expectedGrade) => {
    expect(computeScore({ pollen, air, weather: 0 })).toBe(expectedScore);
    expect(getGrade(expectedScore)).toBe(expectedGrade);
  },
);

test.each([
  [88, 'A'],
  [87, 'B'],
  [74, 'C'],
  [60, 'C'],
  [59, 'D'],
  [0, 'F'],
])('getGrade maps %i to %s', (score, expected) => {
  expect(getGrade(score)).toBe(expected);
});

test.each(SCORE_PARTS)('computeScore returns null when %s is missing', (kind) => {
  expect(computeScore({ pollen: 0, air: 0, weather: 0, [kind]: null })).toBeNull();
});

test('listScoreParts gives each part its own score and its points lost', () => {
  expect(listScoreParts({ pollen: 4, air: 62, weather: 15 })).toEqual([
    { kind: 'pollen', score: 20, pointsLost: 40, maxPoints: 50 },
    { kind: 'air', score: 79, pointsLost: 6.2, maxPoints: 30 },
    { kind: 'weather', score: 85, pointsLost: 3, maxPoints: 20 },
  ]);
});

test('computeScore equals the floor of the weighted parts', () => {
  fc.assert(
    fc.property(inputsArbitrary, (inputs) => {
      const weighted =
        0.5 * (100 - 20 * inputs.pollen) +
        0.3 * Math.max(0, 100 - inputs.air / 3) +
        0.2 * (100 - inputs.weather);

      expect(computeScore(inputs)).toBe(Math.floor(weighted + 1e-9));
    }),
    PROPERTY_OPTIONS,
  );
});

test('a worse input never raises the score', () => {
  fc.assert(
    fc.property(inputsArbitrary, fc.constantFrom(...SCORE_PARTS), (inputs, kind) => {
      const worseScore = computeScore({ ...inputs, [kind]: inputs[kind] + 1 });

      expect(worseScore).toBeLessThanOrEqual(Number(computeScore(inputs)));
    }),
    PROPERTY_OPTIONS,
  );
});
