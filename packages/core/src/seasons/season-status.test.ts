import { expect, test } from 'vitest';

import { AUSTIN, buildTestSnapshot, type ConditionsOptions } from '../testing';
import { getSeasonStatus, listPlantsInSeason } from './season-status';

/** The builder reports a type as in season when its UPI is above 0. */
function buildSnapshotOn(localDate: string, options: ConditionsOptions) {
  return buildTestSnapshot({ receivedAtMs: Date.parse(`${localDate}T18:00:00Z`), ...options });
}

test.each([
  ['tree', 'end', 48],
  ['grass', 'end', 170],
  ['weed', 'start', 110],
] as const)(
  "on April 13 in Texas the %s season's %s is %d days away",
  (type, boundary, dayCount) => {
    const snapshot = buildSnapshotOn('2027-04-13', { upi: { tree: 2, grass: 4 } });

    expect(getSeasonStatus(snapshot, type).countdown).toEqual({ boundary, dayCount });
  },
);

test.each([
  ['2026-11-30', 0, 'start', 1],
  ['2026-12-01', 3, 'end', 181],
  ['2026-12-31', 3, 'end', 151],
  ['2027-01-01', 3, 'end', 150],
  ['2027-05-31', 3, 'end', 0],
  ['2027-06-01', 0, 'start', 183],
  ['2027-12-31', 3, 'end', 152],
])('a December to May season counts across New Year on %s', (date, tree, boundary, dayCount) => {
  const snapshot = buildSnapshotOn(date, { upi: { tree } });

  expect(getSeasonStatus(snapshot, 'tree').countdown).toEqual({ boundary, dayCount });
});

test('the countdown to a start in the next year crosses New Year', () => {
  const snapshot = buildSnapshotOn('2026-12-31', { upi: {} });

  expect(getSeasonStatus(snapshot, 'grass').countdown).toEqual({ boundary: 'start', dayCount: 91 });
});

test.each([
  ['weed', true],
  ['grass', false],
] as const)(
  'the provider decides the %s status and hides a contrary countdown',
  (type, inSeason) => {
    const snapshot = buildSnapshotOn('2027-04-13', { upi: { weed: 2 } });

    expect(getSeasonStatus(snapshot, type)).toMatchObject({ inSeason, countdown: null });
  },
);

test('a plant in season puts its type in season', () => {
  const snapshot = buildSnapshotOn('2027-04-13', { upi: { oak: 2 } });

  expect(getSeasonStatus(snapshot, 'tree').inSeason).toBe(true);
});

test('listPlantsInSeason leaves out type totals and plants out of season', () => {
  const snapshot = buildSnapshotOn('2027-04-13', { upi: { grass: 4, oak: 2, elm: 0 } });

  expect(listPlantsInSeason(snapshot)).toEqual(['oak']);
});

test.each([null, 'AK', 'HI'])('stateCode %s has a status without a countdown', (stateCode) => {
  const snapshot = buildSnapshotOn('2027-04-13', { place: { ...AUSTIN, stateCode } });

  expect(getSeasonStatus(snapshot, 'grass')).toMatchObject({
    inSeason: true,
    typicalSeason: null,
    countdown: null,
  });
});

test('without pollen data the status is unknown and the typical countdown stays', () => {
  const snapshot = buildSnapshotOn('2027-04-13', { upi: null });

  expect(getSeasonStatus(snapshot, 'grass')).toMatchObject({
    inSeason: null,
    countdown: { boundary: 'end' },
  });
});
