import { expect, test } from 'vitest';

import { DAY_MS } from '../dates';
import { AUSTIN, buildTestSnapshot, TEST_NOW_MS } from '../testing';
import { getReadingContextKey, isReadingCurrent, type Reading } from './readings';

type SnapshotOptions = Parameters<typeof buildTestSnapshot>[0];

function buildSnapshotWith(options: SnapshotOptions) {
  return buildTestSnapshot({ allergens: ['grass', 'oak'], ...options });
}

const READING: Reading = {
  id: 'reading-1',
  localDate: '2027-04-13',
  kind: 'ai_morning',
  text: 'Grass is high.',
  createdAt: '2027-04-13T15:00:00.000Z',
  locationLabel: 'Austin',
  contextKey: getReadingContextKey(buildSnapshotWith({})),
};

test.each<[string, SnapshotOptions]>([
  ['the AQI changes within the grade', { aqi: 45 }],
  ['the allergens are reordered', { allergens: ['oak', 'grass'] }],
])('a reading stays current when %s', (_change, options) => {
  expect(isReadingCurrent(READING, buildSnapshotWith(options))).toBe(true);
});

test.each<[string, SnapshotOptions]>([
  ['the grade changes', { upi: { grass: 1 } }],
  ['the location changes', { place: { ...AUSTIN, lat: 32.78 } }],
  ['the allergens change', { allergens: ['grass'] }],
  ['the date changes', { receivedAtMs: TEST_NOW_MS + DAY_MS }],
  ['the snapshot is stale', { nowMs: TEST_NOW_MS + 2 * DAY_MS }],
])('a reading is not current when %s', (_change, options) => {
  expect(isReadingCurrent(READING, buildSnapshotWith(options))).toBe(false);
});
