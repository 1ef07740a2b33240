import { expect, test } from 'vitest';

import { HOUR_MS } from '../dates';
import { buildTestSnapshot, TEST_NOW_MS, type ConditionsOptions } from '../testing';
import { findBestOutdoorWindow } from './best-outdoor-window';

function findWindowAt(localTime: string, options: ConditionsOptions = {}) {
  const receivedAtMs = Date.parse(`2027-04-13T${localTime}-05:00`);
  return findBestOutdoorWindow(buildTestSnapshot({ ...options, receivedAtMs }));
}

function setAqi(aqi: number | null, ...localTimes: string[]) {
  return Object.fromEntries(localTimes.map((localTime) => [`2027-04-13T${localTime}`, { aqi }]));
}

test('the two consecutive hours with the cleanest air win', () => {
  expect(findWindowAt('05:00', { hours: setAqi(10, '15:00', '16:00') })).toEqual({
    isTomorrow: false,
    startTime: '15:00',
    endTime: '17:00',
    cautions: [],
  });
});

test('a tie goes to the earliest window from 06:00', () => {
  expect(findWindowAt('03:00')?.startTime).toBe('06:00');
});

test('hours from 21:00 cannot win', () => {
  expect(findWindowAt('10:00', { hours: setAqi(10, '21:00', '22:00') })?.startTime).toBe('10:00');
});

test('hours that are over cannot win', () => {
  expect(findWindowAt('10:30', { hours: setAqi(10, '07:00', '08:00') })?.startTime).toBe('10:00');
});

test('at 19:59 the last window of today remains', () => {
  expect(findWindowAt('19:59')).toMatchObject({ isTomorrow: false, endTime: '21:00' });
});

test("from 20:00 the window is tomorrow's", () => {
  expect(findWindowAt('20:00')).toMatchObject({ isTomorrow: true, startTime: '06:00' });
});

test('an hour without a value cannot win', () => {
  expect(findWindowAt('10:00', { hours: setAqi(null, '10:00', '11:00') })?.startTime).toBe('12:00');
});

test('there is no window without pollen data', () => {
  expect(findWindowAt('10:00', { upi: null })).toBeNull();
});

test('unhealthy air, a storm and rain each add a caution', () => {
  const window = findWindowAt('10:00', { aqi: 101, weather: { stormProb: 40, precipMm: 2 } });

  expect(window?.cautions).toEqual(['air', 'storm', 'rain']);
});

test('a stale snapshot has no window', () => {
  expect(
    findBestOutdoorWindow(buildTestSnapshot({ nowMs: TEST_NOW_MS + 25 * HOUR_MS })),
  ).toBeNull();
});
