import { HOUR_MS } from '@catkin/core/dates';
import { buildTestSnapshot, TEST_NOW_MS } from '@catkin/core/testing';

import { getSnapshotTone } from './tones';

test.each([
  ["the grade's tone below AQI 101", { upi: {}, aqi: 100 }, 'veryLow'],
  [
    "the AQI's tone when unhealthy air is worse than the grade",
    { upi: {}, aqi: 250 },
    'veryUnhealthy',
  ],
  [
    "the grade's tone when it is worse than unhealthy air",
    { upi: { grass: 5 }, aqi: 101 },
    'veryHigh',
  ],
  ['gray without a grade', { upi: null }, 'none'],
  ['gray when stale', { nowMs: TEST_NOW_MS + 25 * HOUR_MS }, 'none'],
])('a snapshot has %s', (_, options, expected) => {
  expect(getSnapshotTone(buildTestSnapshot(options))).toBe(expected);
});
