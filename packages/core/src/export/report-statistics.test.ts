import { expect, test } from 'vitest';

import { addDays } from '../dates';
import type { Feeling } from '../journal';
import { buildTestSnapshot } from '../testing';
import type { ReportDay } from './build-report';
import { countFeelingsByUpi } from './report-statistics';
import { buildTimeline } from './timeline';

const TIMESTAMP = '2027-04-13T15:00:00.000Z';

function buildDay(feeling: Feeling, grass: number | null, estimated = false): ReportDay {
  const localDate = '2027-04-13';
  return {
    localDate,
    doses: [],
    snapshot: { ...buildTestSnapshot({ upi: grass === null ? null : { grass } }), estimated },
    checkIn: {
      id: 'id',
      localDate,
      feeling,
      note: '',
      symptoms: [],
      source: 'app',
      snapshotId: localDate,
      createdAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
      deletedAt: null,
    },
  };
}

function buildBlankDays(length: number): ReportDay[] {
  return Array.from({ length }, (_, index) => ({
    localDate: addDays('2020-01-01', index),
    checkIn: null,
    snapshot: null,
    doses: [],
  }));
}

test('countFeelingsByUpi leaves out estimated and missing pollen', () => {
  const days = [
    buildDay('rough', 4),
    buildDay('okay', 4),
    buildDay('good', 4, true),
    buildDay('good', null),
  ];

  const counts = countFeelingsByUpi(days);

  expect(counts.map(({ total }) => total)).toEqual([0, 0, 0, 0, 2, 0]);
  expect(counts[4]).toMatchObject({ rough: 1, okay: 1, good: 0 });
});

test.each([
  [30, 1, 30],
  [120, 1, 120],
  [121, 7, 18],
  [3650, 35, 105],
])('buildTimeline gives %i days %i days per bucket', (dayCount, daysPerBucket, bucketCount) => {
  const timeline = buildTimeline(buildBlankDays(dayCount));

  expect([timeline.daysPerBucket, timeline.buckets.length]).toEqual([daysPerBucket, bucketCount]);
});

test('buildTimeline averages only the days that have pollen, and gives null without any', () => {
  const days = [buildDay('rough', 4), buildDay('good', 1), ...buildBlankDays(200)];

  const { buckets } = buildTimeline(days);

  expect(buckets.slice(0, 2).map(({ meanUpi }) => meanUpi)).toEqual([2.5, null]);
});
