import { describe, expect, test } from 'vitest';

import { getInstantAt } from '../dates';
import { buildHealthDays, getHealthReadInterval } from './health-days';
import type { HealthRecords } from './health-records';

const TIMEZONE = 'America/Chicago';
const TODAY = '2027-04-13';

/** `dateTime` is a local `MM-DD HH:mm` in 2027. */
function toInstantMs(dateTime: string): number {
  return getInstantAt(`2027-${dateTime.slice(0, 5)}`, dateTime.slice(6), TIMEZONE);
}

function buildDays(records: Partial<HealthRecords>, today = TODAY) {
  return buildHealthDays({ sleep: [], hrvMs: [], restingHr: [], ...records }, today, TIMEZONE);
}

function buildSamples(dateTime: string, values: number[]) {
  return values.map((value) => ({ instantMs: toInstantMs(dateTime), value }));
}

function computeSleepByDate(intervals: [string, string][], today = TODAY) {
  const sleep = intervals.map(([start, end]) => ({
    startMs: toInstantMs(start),
    endMs: toInstantMs(end),
  }));
  return Object.fromEntries(
    buildDays({ sleep }, today).map((day) => [day.localDate, day.sleepMin]),
  );
}

describe('sleep', () => {
  test('counts overlapping records from two sources once', () => {
    const sleepByDate = computeSleepByDate([
      ['04-12 23:30', '04-13 07:00'],
      ['04-12 23:00', '04-13 06:00'],
      ['04-13 01:00', '04-13 02:00'],
    ]);

    expect(sleepByDate).toEqual({ [TODAY]: 480 });
  });

  test('gives stages before midnight to the waking date, without the time awake', () => {
    const sleepByDate = computeSleepByDate([
      ['04-12 22:00', '04-12 23:30'],
      ['04-12 23:50', '04-13 05:50'],
    ]);

    expect(sleepByDate).toEqual({ [TODAY]: 450 });
  });

  test('adds a nap to its own date', () => {
    const sleepByDate = computeSleepByDate([
      ['04-11 23:00', '04-12 06:00'],
      ['04-12 14:00', '04-12 14:30'],
      ['04-12 23:00', '04-13 06:00'],
    ]);

    expect(sleepByDate).toEqual({ '2027-04-12': 450, [TODAY]: 420 });
  });

  test('measures elapsed time across a daylight saving change', () => {
    expect(computeSleepByDate([['03-13 23:00', '03-14 07:00']], '2027-03-14')).toEqual({
      '2027-03-14': 420,
    });
  });

  test('ignores a reversed record and one longer than a day', () => {
    const sleepByDate = computeSleepByDate([
      ['04-13 07:00', '04-13 01:00'],
      ['04-01 23:00', '04-04 07:00'],
    ]);

    expect(sleepByDate).toEqual({});
  });
});

describe('heart metrics', () => {
  test('take the rounded daily median, and leave other metrics null', () => {
    const days = buildDays({ hrvMs: buildSamples('04-13 03:00', [120, 40, 48.4]) });

    expect(days).toEqual([{ localDate: TODAY, sleepMin: null, hrvMs: 48, restingHr: null }]);
  });

  test('belong to the local date, not the UTC date', () => {
    expect(buildDays({ restingHr: buildSamples('04-12 22:00', [60]) })).toMatchObject([
      { localDate: '2027-04-12' },
    ]);
  });

  test('ignore impossible values', () => {
    const days = buildDays({ restingHr: buildSamples('04-13 03:00', [0, -5, NaN, 9000, 61]) });

    expect(days).toMatchObject([{ restingHr: 61 }]);
  });
});

test('buildHealthDays keeps only today and the 28 days before it', () => {
  const restingHr = ['03-15 08:00', '03-16 08:00', '04-14 08:00'].flatMap((time) =>
    buildSamples(time, [60]),
  );

  expect(buildDays({ restingHr })).toMatchObject([{ localDate: '2027-03-16' }]);
});

test('getHealthReadInterval covers the night before the first baseline date', () => {
  const nowMs = toInstantMs('04-13 10:00');

  expect(getHealthReadInterval(nowMs, TIMEZONE)).toEqual({
    startMs: toInstantMs('03-15 12:00'),
    endMs: nowMs,
  });
});
