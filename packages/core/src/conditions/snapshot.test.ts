import { expect, test } from 'vitest';

import { HOUR_MS, toTimestamp } from '../dates';
import { AUSTIN, buildCachedConditions, buildTestSnapshot, TEST_NOW_MS } from '../testing';
import { buildSnapshot } from './snapshot';

const BIRCH_AND_OAK = { birch: 1, oak: 5, tree: 5 };

test('grass 4, AQI 40 and calm weather give 56, D', () => {
  expect(buildTestSnapshot()).toMatchObject({ score: 56, grade: 'D', stale: false });
});

test('a selected plant ignores the other plants of its type', () => {
  expect(buildTestSnapshot({ upi: BIRCH_AND_OAK, allergens: ['birch'] })).toMatchObject({
    score: 86,
    grade: 'B',
  });
});

test('a selected type covers its plants', () => {
  expect(buildTestSnapshot({ upi: BIRCH_AND_OAK, allergens: ['tree'] })).toMatchObject({
    score: 46,
    grade: 'D',
  });
});

test('an unreported plant takes the value of its type', () => {
  const snapshot = buildTestSnapshot({ upi: { weed: 3 }, allergens: ['mugwort'] });

  expect(snapshot.topAllergen).toEqual({ allergen: 'mugwort', upi: 3, usesTypeValue: true });
});

test.each([
  ['pollen', { upi: null }],
  ['air', { aqi: null }],
  ['weather', { weather: { humidity: null, windKph: null } }],
])('missing %s gives no grade', (_, options) => {
  expect(buildTestSnapshot(options)).toMatchObject({ score: null, grade: null });
});

test("the day's peak storm probability costs points before the storm's hour", () => {
  const snapshot = buildTestSnapshot({
    hours: { '2027-04-13T18:00': { weather: { stormProb: 60 } } },
  });

  expect(snapshot.score).toBe(52);
});

test('22:00 in Chicago belongs to the earlier date although UTC has moved on', () => {
  const snapshot = buildTestSnapshot({ receivedAtMs: Date.parse('2027-04-13T03:00Z') });

  expect(snapshot.localDate).toBe('2027-04-12');
});

test('after midnight the grade comes from the cached forecast of the new date', () => {
  const snapshot = buildTestSnapshot({
    upi: [{ grass: 4 }, { grass: 1 }],
    nowMs: Date.parse('2027-04-14T05:30Z'),
  });

  expect(snapshot).toMatchObject({ localDate: '2027-04-14', grade: 'B', stale: false });
  expect(snapshot.forecast[0]?.localDate).toBe('2027-04-14');
});

test('in a half-hour zone the current hour is the interval that contains now', () => {
  const place = { ...AUSTIN, timezone: 'Asia/Kolkata' };
  const snapshot = buildTestSnapshot({ place, receivedAtMs: Date.parse('2027-04-12T18:45Z') });

  expect(snapshot.localDate).toBe('2027-04-13');
  expect(snapshot.currentHour?.time).toBe('2027-04-12T23:30:00+05:30');
});

test('conditions of exactly 24 hours are not stale', () => {
  expect(buildTestSnapshot({ nowMs: TEST_NOW_MS + 24 * HOUR_MS }).stale).toBe(false);
});

test('older conditions are stale and keep their own date', () => {
  const snapshot = buildTestSnapshot({ nowMs: TEST_NOW_MS + 26 * HOUR_MS });

  expect(snapshot).toMatchObject({ stale: true, localDate: '2027-04-13', grade: 'D' });
});

test('age counts from the fetch of a source marked stale', () => {
  const cached = buildCachedConditions();
  const fetchedAt = toTimestamp(TEST_NOW_MS - 5 * HOUR_MS);
  cached.conditions.sources.air = { status: 'stale', fetchedAt };

  expect(buildSnapshot(cached, TEST_NOW_MS, ['grass']).fetchedAt).toBe(fetchedAt);
});

test('age ignores the fetch time of a fresh source', () => {
  const cached = buildCachedConditions();
  cached.conditions.sources.pollen = {
    status: 'ok',
    fetchedAt: toTimestamp(TEST_NOW_MS - 5 * HOUR_MS),
  };

  expect(buildSnapshot(cached, TEST_NOW_MS, ['grass']).fetchedAt).toBe(cached.receivedAt);
});
