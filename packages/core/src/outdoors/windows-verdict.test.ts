import { expect, test } from 'vitest';

import { HOUR_MS } from '../dates';
import { buildTestSnapshot, TEST_NOW_MS } from '../testing';
import { getWindowsVerdict } from './windows-verdict';

test('UPI 2, AQI 50 and no rain give yes', () => {
  expect(getWindowsVerdict(buildTestSnapshot({ upi: { grass: 2 }, aqi: 50 }))).toEqual({
    answer: 'yes',
  });
});

test('an unselected allergen does not block', () => {
  expect(getWindowsVerdict(buildTestSnapshot({ upi: { oak: 5 } })).answer).toBe('yes');
});

test('every blocking factor is named', () => {
  const snapshot = buildTestSnapshot({ upi: { grass: 3 }, aqi: 51, weather: { precipMm: 0.1 } });

  expect(getWindowsVerdict(snapshot)).toEqual({
    answer: 'no',
    blockers: ['pollen', 'air', 'rain'],
  });
});

test('rain that started after the fetch blocks', () => {
  const snapshot = buildTestSnapshot({
    upi: {},
    receivedAtMs: Date.parse('2027-04-13T08:50-05:00'),
    nowMs: Date.parse('2027-04-13T10:10-05:00'),
    hours: { '2027-04-13T10:00': { weather: { precipMm: 1 } } },
  });

  expect(getWindowsVerdict(snapshot)).toEqual({ answer: 'no', blockers: ['rain'] });
});

test('a missing input gives unknown', () => {
  expect(getWindowsVerdict(buildTestSnapshot({ upi: {}, aqi: null }))).toEqual({
    answer: 'unknown',
    missing: ['air'],
  });
});

test('a known blocker gives no although another input is missing', () => {
  expect(getWindowsVerdict(buildTestSnapshot({ aqi: null })).answer).toBe('no');
});

test('a stale snapshot gives unknown although it has a blocker', () => {
  expect(getWindowsVerdict(buildTestSnapshot({ nowMs: TEST_NOW_MS + 25 * HOUR_MS })).answer).toBe(
    'unknown',
  );
});
