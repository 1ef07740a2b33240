import { expect, test } from 'vitest';

import { DAY_MS } from '../dates';
import { AUSTIN, buildTestSnapshot, TEST_NOW_MS } from '../testing';
import { findAqiExtremes, listHourlyAqi } from './hourly-aqi';

function listHoursAt(timezone: string, timestamp: string) {
  const place = { ...AUSTIN, timezone };
  return listHourlyAqi(buildTestSnapshot({ place, receivedAtMs: Date.parse(timestamp) }));
}

test.each([
  ['2027-03-14', 23],
  ['2027-04-13', 24],
  ['2027-11-07', 25],
])('listHourlyAqi gives New York on %s %d hours', (localDate, hourCount) => {
  expect(listHoursAt('America/New_York', `${localDate}T17:00:00Z`)).toHaveLength(hourCount);
});

test('listHourlyAqi marks only one of the two hours that start at 01:00', () => {
  const hours = listHoursAt('America/New_York', '2027-11-07T06:30:00Z');

  expect(hours.filter(({ isCurrent }) => isCurrent)).toMatchObject([
    { time: '2027-11-07T01:00:00-05:00' },
  ]);
});

test('listHourlyAqi includes the current hour when it started before midnight', () => {
  const [firstHour] = listHoursAt('Asia/Kathmandu', '2027-04-12T18:20:00Z');

  expect(firstHour).toMatchObject({ localTime: '23:45', isCurrent: true });
});

test('listHourlyAqi marks no hour of a stale snapshot as current', () => {
  const hours = listHourlyAqi(buildTestSnapshot({ nowMs: TEST_NOW_MS + 2 * DAY_MS }));

  expect(hours.map(({ isCurrent }) => isCurrent)).toEqual(Array(24).fill(false));
});

test('findAqiExtremes skips missing hours and takes the earliest of a tie', () => {
  const snapshot = buildTestSnapshot({
    hours: { '2027-04-13T00:00': { aqi: null }, '2027-04-13T15:00': { aqi: 71 } },
  });

  expect(findAqiExtremes(listHourlyAqi(snapshot))).toEqual({
    lowest: { aqi: 40, localTime: '01:00' },
    highest: { aqi: 71, localTime: '15:00' },
  });
});

test('findAqiExtremes returns null without any value', () => {
  expect(findAqiExtremes(listHourlyAqi(buildTestSnapshot({ aqi: null })))).toBeNull();
});
