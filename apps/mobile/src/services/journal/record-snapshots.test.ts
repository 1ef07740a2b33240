import type { CachedConditions } from '@catkin/core/conditions';
import { DAY_MS, HOUR_MS } from '@catkin/core/dates';
import { AUSTIN, buildCachedConditions, TEST_NOW_MS } from '@catkin/core/testing';

import { createTestApp } from '../../../test/create-test-app';
import { signalDeletion } from '../../../test/journal-storage';
import { listCheckIns } from '../../db/journal/check-ins';
import { listSnapshots } from '../../db/journal/snapshots';
import type { AppContext } from '../app-context';
import { saveSettings } from '../settings/update-settings';
import { saveCheckIn } from './check-ins';
import { recordSnapshots } from './record-snapshots';

const TODAY = '2027-04-13';
const GRASS_4 = buildCachedConditions();
const GRASS_1 = buildCachedConditions({ upi: { grass: 1 } });
const DALLAS = { ...AUSTIN, name: 'Dallas', lat: 32.78 };

const readSnapshots = (app: AppContext) => app.database.read(listSnapshots);

function markEstimated(cached: CachedConditions): CachedConditions {
  const forecast = cached.conditions.forecast.map((day) => ({ ...day, estimated: true }));
  return { ...cached, conditions: { ...cached.conditions, forecast } };
}

test("a refresh overwrites today's snapshot, which has no hourly rows", async () => {
  const { app } = await createTestApp();
  await recordSnapshots(app, GRASS_4);

  await recordSnapshots(app, GRASS_1);

  const snapshots = await readSnapshots(app);
  expect(snapshots).toMatchObject([{ localDate: TODAY, byType: { grass: 1 } }]);
  expect(snapshots[0]).not.toHaveProperty('hourly');
});

test('a check-in records the snapshot from the cached conditions', async () => {
  const { app } = await createTestApp();

  await saveCheckIn(app, { feeling: 'rough' });

  expect(await readSnapshots(app)).toMatchObject([{ id: TODAY, score: 56, grade: 'D' }]);
  expect(await app.database.read(listCheckIns)).toMatchObject([{ snapshotId: TODAY }]);
});

test('after a check-in, no refresh, city, allergen or edit changes the snapshot', async () => {
  const { app } = await createTestApp();
  await saveCheckIn(app, { feeling: 'rough' });
  const expected = await readSnapshots(app);

  await recordSnapshots(app, GRASS_1);
  await recordSnapshots(app, buildCachedConditions({ place: DALLAS }));
  await saveSettings(app, { allergens: ['oak'] });
  await saveCheckIn(app, { feeling: 'okay' });

  expect(await readSnapshots(app)).toEqual(expected);
});

test.each([
  ['no conditions', null],
  ['stale conditions', buildCachedConditions({ receivedAtMs: TEST_NOW_MS - 25 * HOUR_MS })],
])('a check-in with %s gets its snapshot from the next refresh', async (_name, cached) => {
  const { app } = await createTestApp({ cached });
  await saveCheckIn(app, { feeling: 'good' });
  expect(await app.database.read(listCheckIns)).toMatchObject([{ snapshotId: null }]);

  await recordSnapshots(app, GRASS_1);

  expect(await app.database.read(listCheckIns)).toMatchObject([{ snapshotId: TODAY }]);
});

test("a past day that no conditions cover never takes another day's", async () => {
  const { app } = await createTestApp();

  await saveCheckIn(app, { localDate: '2027-04-12', feeling: 'good' });

  expect(await app.database.read(listCheckIns)).toMatchObject([{ snapshotId: null }]);
});

test('elapsed dates get a midday snapshot from the replaced conditions', async () => {
  const nowMs = TEST_NOW_MS + 3 * DAY_MS;
  const { app } = await createTestApp({ nowMs });
  const previous = buildCachedConditions({
    upi: [{ grass: 1 }, { grass: 2 }, { grass: 3 }, { grass: 5 }, { grass: 5 }],
    hours: { '2027-04-14T12:00': { aqi: 77 } },
  });

  await recordSnapshots(app, buildCachedConditions({ receivedAtMs: nowMs }), previous);

  expect(await readSnapshots(app)).toMatchObject([
    { localDate: '2027-04-13', byType: { grass: 1 } },
    { localDate: '2027-04-14', byType: { grass: 2 }, aqi: { overall: 77 } },
    { localDate: '2027-04-15', byType: { grass: 3 }, aqi: { overall: null }, grade: null },
    { localDate: '2027-04-16', byType: { grass: 4 } },
  ]);
});

test('an elapsed date keeps the snapshot that it has', async () => {
  const { app, fakes } = await createTestApp();
  await recordSnapshots(app, GRASS_4);
  fakes.clock.advanceBy(DAY_MS);

  await recordSnapshots(app, null, GRASS_1);

  expect(await readSnapshots(app)).toMatchObject([{ byType: { grass: 4 } }]);
});

test.each([
  ['estimated pollen', markEstimated(GRASS_1)],
  ['missing pollen', buildCachedConditions({ upi: null })],
  ['missing pollen in another city', buildCachedConditions({ upi: null, place: DALLAS })],
  ['missing air quality', buildCachedConditions({ aqi: null })],
  ['older data', buildCachedConditions({ receivedAtMs: TEST_NOW_MS - HOUR_MS, aqi: 10 })],
])('%s does not overwrite a complete snapshot', async (_name, cached) => {
  const { app } = await createTestApp();
  await recordSnapshots(app, GRASS_4);
  const expected = await readSnapshots(app);

  await recordSnapshots(app, cached);

  expect(await readSnapshots(app)).toEqual(expected);
});

test('reported pollen overwrites an estimate', async () => {
  const { app } = await createTestApp();
  await recordSnapshots(app, markEstimated(GRASS_1));

  await recordSnapshots(app, GRASS_4);

  expect(await readSnapshots(app)).toMatchObject([{ estimated: false, byType: { grass: 4 } }]);
});

test('the journal revision increases only when a row changes', async () => {
  const { app } = await createTestApp();

  await recordSnapshots(app, GRASS_4);
  await recordSnapshots(app, GRASS_4, GRASS_4);

  expect(app.stores.journal.getState().revision).toBe(1);
});

test('a queued recording is dropped when all data is deleted', async () => {
  const { app } = await createTestApp();

  const recording = recordSnapshots(app, GRASS_4);
  signalDeletion(app);
  await recording;

  expect(await readSnapshots(app)).toEqual([]);
});
