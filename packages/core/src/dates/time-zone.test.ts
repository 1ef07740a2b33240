import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from './durations';
import { addDays } from './local-date';
import { getInstantAt, getLocalDate, getLocalTime, isTimezone, toTimestamp } from './time-zone';

const PROPERTY_OPTIONS = { seed: 20270413, numRuns: 1000 };
const timezoneArbitrary = fc.constantFrom(
  'America/New_York',
  'America/Santiago',
  'America/St_Johns',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Europe/London',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'UTC',
);
const instantArbitrary = fc
  .integer({ min: Date.UTC(2026, 0) / MINUTE_MS, max: Date.UTC(2036, 0) / MINUTE_MS })
  .map((minutes) => minutes * MINUTE_MS);

test.each([
  ['2027-04-13T03:00Z', 'America/Chicago', '2027-04-12', '22:00'],
  ['2027-04-13T05:30Z', 'America/Chicago', '2027-04-13', '00:30'],
  ['2027-04-12T18:45Z', 'Asia/Kolkata', '2027-04-13', '00:15'],
  ['2026-12-31T11:00Z', 'Pacific/Auckland', '2027-01-01', '00:00'],
])('%s in %s is %s at %s', (timestamp, timezone, expectedDate, expectedTime) => {
  expect(getLocalDate(Date.parse(timestamp), timezone)).toBe(expectedDate);
  expect(getLocalTime(Date.parse(timestamp), timezone)).toBe(expectedTime);
});

test.each([
  ['2027-03-14', 23],
  ['2027-11-07', 25],
])('%s in New York lasts %i hours', (localDate, expected) => {
  const startMs = getInstantAt(localDate, '00:00', 'America/New_York');
  const endMs = getInstantAt(addDays(localDate, 1), '00:00', 'America/New_York');

  expect((endMs - startMs) / HOUR_MS).toBe(expected);
});

test('getInstantAt moves a skipped time forward', () => {
  expect(toTimestamp(getInstantAt('2027-03-14', '02:30', 'America/New_York'))).toBe(
    '2027-03-14T07:30:00.000Z',
  );
});

test('getInstantAt gives the first occurrence of a repeated time', () => {
  expect(toTimestamp(getInstantAt('2027-11-07', '01:30', 'America/New_York'))).toBe(
    '2027-11-07T05:30:00.000Z',
  );
});

test('isTimezone refuses an unknown name', () => {
  expect(isTimezone('America/Nowhere')).toBe(false);
});

test('getInstantAt inverts getLocalDate and getLocalTime', () => {
  fc.assert(
    fc.property(instantArbitrary, timezoneArbitrary, (instantMs, timezone) => {
      const localDate = getLocalDate(instantMs, timezone);
      const localTime = getLocalTime(instantMs, timezone);

      const actualMs = getInstantAt(localDate, localTime, timezone);

      expect([getLocalDate(actualMs, timezone), getLocalTime(actualMs, timezone)]).toEqual([
        localDate,
        localTime,
      ]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every instant lies between the midnights of its local date', () => {
  fc.assert(
    fc.property(instantArbitrary, timezoneArbitrary, (instantMs, timezone) => {
      const localDate = getLocalDate(instantMs, timezone);

      expect(instantMs).toBeGreaterThanOrEqual(getInstantAt(localDate, '00:00', timezone));
      expect(instantMs).toBeLessThan(getInstantAt(addDays(localDate, 1), '00:00', timezone));
    }),
    PROPERTY_OPTIONS,
  );
});
