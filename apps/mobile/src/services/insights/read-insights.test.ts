import { computeInsights } from '@catkin/core/insights';
import type { Allergen } from '@catkin/core/pollen';

import { seedJournal } from '../../../../../dev/preview/src/sample-journal/seed-journal';
import { createTestApp } from '../../../test/create-test-app';
import { listCheckIns } from '../../db/journal/check-ins';
import { findSnapshot, listSnapshots, upsertSnapshots } from '../../db/journal/snapshots';
import { deleteCheckIn, saveCheckIn } from '../journal/check-ins';
import { readInsights } from './read-insights';

const YESTERDAY = '2027-04-12';

async function createSeededApp(dayCount: number) {
  const { app } = await createTestApp();
  await seedJournal(app, dayCount);
  const readTestInsights = (allergens: Allergen[] = ['grass']) =>
    app.database.read((sql) => readInsights(sql, allergens));
  return { app, readTestInsights };
}

test.each<[Allergen[]]>([
  [['grass']],
  [['birch']],
  [['elm', 'ragweed']],
  [['tree', 'grass', 'weed']],
])('the reduced query gives the result of whole snapshots for %j', async (allergens) => {
  const { app, readTestInsights } = await createSeededApp(365);
  const checkIns = await app.database.read(listCheckIns);
  const snapshots = await app.database.read(listSnapshots);
  const days = checkIns.map(({ feeling, localDate }) => ({
    feeling,
    levels: snapshots.find((snapshot) => snapshot.localDate === localDate) ?? null,
  }));

  expect(await readTestInsights(allergens)).toEqual(computeInsights(days, allergens));
});

test('a deleted check-in does not count', async () => {
  const { app, readTestInsights } = await createSeededApp(14);

  await deleteCheckIn(app, YESTERDAY);

  expect(await readTestInsights()).toMatchObject({ sample: { dayCount: 13 }, excludedCount: 0 });
});

test('a check-in without a snapshot is excluded', async () => {
  const { app, readTestInsights } = await createSeededApp(10);

  await saveCheckIn(app, { feeling: 'rough', localDate: '2027-01-05' });

  expect(await readTestInsights()).toMatchObject({ sample: { dayCount: 10 }, excludedCount: 1 });
});

test('a check-in with estimated pollen is excluded', async () => {
  const { app, readTestInsights } = await createSeededApp(10);

  await app.database.write(async (sql) => {
    const snapshot = await findSnapshot(sql, YESTERDAY);
    await upsertSnapshots(sql, snapshot ? [{ ...snapshot, estimated: true }] : []);
  });

  expect(await readTestInsights()).toMatchObject({ sample: { dayCount: 9 }, excludedCount: 1 });
});
