import { HOUR_MS, MINUTE_MS, toTimestamp } from '@catkin/core/dates';

import { formatAge, formatHourRange, formatTime } from './dates';

const TWELVE_HOUR = { usesUsUnits: true, uses24HourClock: false };
const TWENTY_FOUR_HOUR = { usesUsUnits: false, uses24HourClock: true };

test.each([
  ['00:30', '12:30 AM'],
  ['08:12', '8:12 AM'],
  ['12:00', '12:00 PM'],
])('formatTime shows %s as %s', (localTime, expected) => {
  expect(formatTime(localTime, TWELVE_HOUR)).toBe(expected);
});

test.each([
  ['07:00', '09:00', TWELVE_HOUR, '7–9 AM'],
  ['11:00', '13:00', TWELVE_HOUR, '11 AM–1 PM'],
  ['06:30', '08:30', TWELVE_HOUR, '6:30–8:30 AM'],
  ['07:00', '09:00', TWENTY_FOUR_HOUR, '07:00–09:00'],
])('formatHourRange shows %s to %s with %o as %s', (start, end, preferences, expected) => {
  expect(formatHourRange(start, end, preferences)).toBe(expected);
});

test.each([
  [-MINUTE_MS, 'just now'],
  [8 * MINUTE_MS, '8 min ago'],
  [26 * HOUR_MS, '26 h ago'],
  [72 * HOUR_MS, '3 days ago'],
])('formatAge shows %i ms as %s', (ageMs, expected) => {
  expect(formatAge(toTimestamp(0), ageMs)).toBe(expected);
});
