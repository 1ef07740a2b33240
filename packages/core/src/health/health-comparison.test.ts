import { expect, test } from 'vitest';

import { addDays } from '../dates';
import { buildHealthComparison, getDeviation } from './health-comparison';
import type { HealthDaily } from './health-days';

const TODAY = '2027-04-13';

/** `values[0]` is today's resting heart rate, and each later value is one day earlier. */
function buildDays(values: (number | null)[]): HealthDaily[] {
  return values.map((restingHr, daysAgo) => ({
    localDate: addDays(TODAY, -daysAgo),
    sleepMin: 420,
    hrvMs: null,
    restingHr,
  }));
}

function compareRestingHr(values: (number | null)[]) {
  return buildHealthComparison(buildDays(values), TODAY)?.restingHr;
}

test('the baseline is the median of seven earlier values, without today', () => {
  expect(compareRestingHr([99, 57, 58, 59, 60, 61, 62, 120])).toEqual({
    value: 99,
    baseline: 60,
    sampleCount: 7,
  });
});

test('the baseline of an even count is the mean of the middle values', () => {
  expect(compareRestingHr([60, 57, 58, 59, 60, 61, 62, 63, 64])?.baseline).toBe(60.5);
});

test('six earlier values give no baseline, and a missing day does not count as 0', () => {
  expect(compareRestingHr([60, 60, 60, null, 60, 60, 60, 60])).toEqual({
    value: 60,
    baseline: null,
    sampleCount: 6,
  });
});

test('the baseline covers 28 days', () => {
  expect(compareRestingHr(Array<number>(40).fill(60))?.sampleCount).toBe(28);
});

test('each metric has its own baseline', () => {
  expect(buildHealthComparison(buildDays(Array<null>(8).fill(null)), TODAY)).toMatchObject({
    sleepMin: { value: 420, baseline: 420 },
    hrvMs: { value: null, baseline: null },
  });
});

test("yesterday's value does not stand in for today's", () => {
  expect(buildHealthComparison(buildDays([60]), addDays(TODAY, 1))?.restingHr.value).toBeNull();
});

test('days older than the baseline give no comparison', () => {
  expect(buildHealthComparison(buildDays([60]), addDays(TODAY, 29))).toBeNull();
});

test.each([
  [66, 60, 'usual'],
  [54, 60, 'usual'],
  [67, 60, 'above'],
  [53, 60, 'below'],
  [null, 60, null],
  [60, null, null],
])('getDeviation for %s against a baseline of %s is %s', (value, baseline, expected) => {
  expect(getDeviation({ value, baseline, sampleCount: 28 })).toBe(expected);
});
