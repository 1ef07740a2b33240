import { buildTestSnapshot } from '@catkin/core/testing';

import { formatDaySummary, formatJournalDate } from './journal-text';

test.each([
  ['2027-04-13', 'Today'],
  ['2027-04-12', 'Yesterday'],
  ['2027-04-11', 'Sun, Apr 11'],
  ['2026-04-11', 'Apr 11, 2026'],
])('formatJournalDate shows %s as "%s"', (localDate, expected) => {
  expect(formatJournalDate(localDate, '2027-04-13')).toBe(expected);
});

test('formatDaySummary labels estimated pollen', () => {
  const snapshot = { ...buildTestSnapshot(), estimated: true };

  expect(formatDaySummary(snapshot, 1, 'Austin')).toBe('Grass 4 (estimate) · AQI 40 · 1 dose');
});

test('formatDaySummary names missing data instead of showing 0', () => {
  const snapshot = buildTestSnapshot({ upi: null, aqi: null });

  expect(formatDaySummary(snapshot, 0, 'Austin')).toBe('No pollen data · No air data');
  expect(formatDaySummary(null, 2)).toBe('No conditions recorded · 2 doses');
});

test('formatDaySummary names a city other than the active one', () => {
  expect(formatDaySummary(buildTestSnapshot(), 0, 'Denver')).toBe('Grass 4 · AQI 40 · Austin');
});
