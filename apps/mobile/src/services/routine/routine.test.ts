import { AUSTIN } from '@catkin/core/testing';

import { createTestApp } from '../../../test/create-test-app';
import { listRoutineEntries, listRoutineEntryRecords } from '../../db/journal/routine-entries';
import { listRoutineItems } from '../../db/journal/routine-items';
import { readRoutineLog } from '../../db/journal/routine-log';
import type { AppContext } from '../app-context';
import { saveSettings } from '../settings/update-settings';
import { deleteRoutineEntry, logRoutineEntry, updateRoutineEntry } from './routine-entries';
import { createRoutineItem, moveRoutineItem, updateRoutineItem } from './routine-items';

const readLog = (app: AppContext) => app.database.read((sql) => readRoutineLog(sql, 10));
const readEntries = (app: AppContext) => app.database.read(listRoutineEntries);

async function readActiveNames(app: AppContext) {
  return (await readLog(app)).activeItems.map(({ item }) => item.name);
}

/** Items A, B and C in mg, and one entry of 10 mg for A. */
async function createRoutine() {
  const { app } = await createTestApp();
  for (const name of ['A', 'B', 'C']) await createRoutineItem(app, { name, unit: 'mg' });
  const [itemA, itemB] = await app.database.read(listRoutineItems);
  if (!itemA || !itemB) throw new Error('createRoutineItem stored fewer than 2 items');
  await logRoutineEntry(app, itemA, { amount: 10 });
  const [entry] = await readEntries(app);
  if (!entry) throw new Error('logRoutineEntry stored no entry');
  return { app, itemA, itemB, entry };
}

test('moving an item skips archived items', async () => {
  const { app, itemA, itemB } = await createRoutine();
  await updateRoutineItem(app, itemB.id, { archived: true });

  await moveRoutineItem(app, itemA.id, 1);

  expect(await readActiveNames(app)).toEqual(['C', 'A']);
});

test('moving the first item up changes nothing', async () => {
  const { app, itemA } = await createRoutine();

  await moveRoutineItem(app, itemA.id, -1);

  expect(await readActiveNames(app)).toEqual(['A', 'B', 'C']);
});

test('deleting an item archives it and keeps its entries', async () => {
  const { app, itemA, entry } = await createRoutine();

  await updateRoutineItem(app, itemA.id, { archived: true });

  expect(await readActiveNames(app)).toEqual(['B', 'C']);
  expect(await readEntries(app)).toEqual([entry]);
});

test('undo returns a deleted item to its position', async () => {
  const { app, itemB } = await createRoutine();
  const undo = await updateRoutineItem(app, itemB.id, { archived: true });

  await undo();

  expect(await readActiveNames(app)).toEqual(['A', 'B', 'C']);
});

test('undo removes an added item', async () => {
  const { app } = await createRoutine();
  const undo = await createRoutineItem(app, { name: 'D', unit: null });

  await undo();

  expect(await readActiveNames(app)).toEqual(['A', 'B', 'C']);
});

test('an entry keeps the unit that it was logged with', async () => {
  const { app, itemA, entry } = await createRoutine();

  await updateRoutineItem(app, itemA.id, { name: 'A', unit: 'tablets' });
  await updateRoutineEntry(app, entry.id, { amount: 5 });

  expect(await readEntries(app)).toMatchObject([{ amount: 5, unit: 'mg' }]);
});

test('undo removes a logged dose', async () => {
  const { app, itemB, entry } = await createRoutine();
  const undo = await logRoutineEntry(app, itemB);

  await undo();

  expect(await readEntries(app)).toEqual([entry]);
});

test("editing an entry's time moves it to that local date", async () => {
  const { app, entry } = await createRoutine();
  const dateTime = { localDate: '2027-04-12', localTime: '23:30' };

  await updateRoutineEntry(app, entry.id, { amount: 10, dateTime });

  expect(await readEntries(app)).toMatchObject([
    { localDate: '2027-04-12', at: '2027-04-13T04:30:00.000Z' },
  ]);
});

test('editing the amount in another time zone keeps the date and the instant', async () => {
  const { app, entry } = await createRoutine();
  await saveSettings(app, { manualPlace: { ...AUSTIN, timezone: 'Pacific/Auckland' } });

  await updateRoutineEntry(app, entry.id, { amount: 5 });

  expect(await readEntries(app)).toMatchObject([{ localDate: entry.localDate, at: entry.at }]);
});

test('the last entry of an item is the latest by time, not the latest added', async () => {
  const { app, itemA, entry } = await createRoutine();
  const dateTime = { localDate: '2027-04-13', localTime: '06:00' };

  await logRoutineEntry(app, itemA, { amount: null, dateTime });

  expect((await readLog(app)).activeItems[0]?.lastEntry).toEqual(entry);
});

test('removing an entry clears its content, and undo restores it', async () => {
  const { app, entry } = await createRoutine();

  const undo = await deleteRoutineEntry(app, entry.id);
  expect(await app.database.read(listRoutineEntryRecords)).toMatchObject([
    { amount: null, unit: null, deletedAt: expect.any(String) },
  ]);

  await undo();
  expect(await readEntries(app)).toMatchObject([{ id: entry.id, amount: 10, unit: 'mg' }]);
});

test('a negative amount is refused', async () => {
  const { app, itemA, entry } = await createRoutine();

  await expect(logRoutineEntry(app, itemA, { amount: -1 })).rejects.toThrow('amount');

  expect(await readEntries(app)).toEqual([entry]);
});
