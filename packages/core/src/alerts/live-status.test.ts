import { expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, toTimestamp } from '../dates';
import { buildTestSnapshot, TEST_NOW_MS } from '../testing';
import { planLiveStatus } from './live-status';

test('the live status runs at UPI 4 and expires at local midnight', () => {
  const plan = planLiveStatus(buildTestSnapshot({ upi: { grass: 4 } }));

  expect(plan && toTimestamp(plan.expiresAtMs)).toBe('2027-04-14T05:00:00.000Z');
});

test('the live status expires early when its data turns stale first', () => {
  const plan = planLiveStatus(buildTestSnapshot({ nowMs: TEST_NOW_MS + 23 * HOUR_MS }));

  expect(plan?.expiresAtMs).toBe(TEST_NOW_MS + DAY_MS);
});

test.each([
  ['UPI 3', { upi: { grass: 3 } }],
  ['an unselected allergen', { upi: { oak: 5 } }],
  ['no pollen data', { upi: null }],
  ['stale data', { nowMs: TEST_NOW_MS + 25 * HOUR_MS }],
])('the live status does not run with %s', (_name, options) => {
  expect(planLiveStatus(buildTestSnapshot(options))).toBeNull();
});
