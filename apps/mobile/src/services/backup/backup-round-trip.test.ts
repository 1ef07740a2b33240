import { addDays, HOUR_MS } from '@catkin/core/dates';
import {
  FEELINGS,
  MAX_AMOUNT,
  MAX_ITEM_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_UNIT_LENGTH,
  SYMPTOMS,
} from '@catkin/core/journal';
import { AUSTIN, buildCachedConditions } from '@catkin/core/testing';
import * as fc from 'fast-check';

import { createBackupText, restoreBackupText } from '../../../test/backup-steps';
import { createTestApp } from '../../../test/create-test-app';
import { readJournalRecords } from '../../db/journal-records';
import { getToday } from '../current-state';
import { deleteAllData } from '../data/delete-all-data';
import { deleteCheckIn, saveCheckIn } from '../journal/check-ins';
import { deleteRoutineEntry, logRoutineEntry } from '../routine/routine-entries';
import { createRoutineItem, updateRoutineItem } from '../routine/routine-items';
import { saveSettings } from '../settings/update-settings';

const SEED = 20_270_413;
const EXTREME_TIMEZONES = ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kolkata'];

const createTextArbitrary = (minLength: number, maxLength: number) =>
  fc.string({ unit: 'binary', minLength, maxLength, size: 'max' });

/** One use of the app. The clock can also move back, and the user can change time zones. */
const visitArbitrary = fc.record({
  elapsedHours: fc.integer({ min: -12, max: 60 }),
  timezone: fc.constantFrom(AUSTIN.timezone, ...EXTREME_TIMEZONES),
  grassUpi: fc.integer({ min: 0, max: 5 }),
  checkInAgeDays: fc.integer({ min: 0, max: 3 }),
  checkIn: fc.record({
    feeling: fc.constantFrom(...FEELINGS),
    note: createTextArbitrary(0, MAX_NOTE_LENGTH),
    symptoms: fc.subarray([...SYMPTOMS]),
  }),
  item: fc.record({
    name: createTextArbitrary(1, MAX_ITEM_NAME_LENGTH),
    unit: fc.option(createTextArbitrary(1, MAX_UNIT_LENGTH)),
  }),
  amount: fc.option(fc.double({ min: 0, max: MAX_AMOUNT, noNaN: true })),
  deletion: fc.constantFrom(null, 'checkIn', 'entry', 'item'),
});

type Visit = typeof visitArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function applyVisit({ app, fakes }: Awaited<ReturnType<typeof createTestApp>>, visit: Visit) {
  const receivedAtMs = app.clock.getNowMs() + visit.elapsedHours * HOUR_MS;
  const place = { ...AUSTIN, timezone: visit.timezone };
  fakes.clock.stopAt(receivedAtMs);
  await saveSettings(app, { manualPlace: place });
  const cached = buildCachedConditions({ place, receivedAtMs, upi: { grass: visit.grassUpi } });
  app.stores.conditions.setState({ cache: [cached] });

  const localDate = addDays(getToday(app), -visit.checkInAgeDays);
  await saveCheckIn(app, { ...visit.checkIn, localDate });
  await createRoutineItem(app, visit.item);
  const { routineItems, routineEntries } = await app.database.read(readJournalRecords);
  const [item, entry] = [routineItems.at(-1), routineEntries.at(-1)];
  if (!item) throw new Error('createRoutineItem stored no item');
  await logRoutineEntry(app, item, { amount: visit.amount });

  if (visit.deletion === 'checkIn') await deleteCheckIn(app, localDate);
  if (visit.deletion === 'entry' && entry) await deleteRoutineEntry(app, entry.id);
  if (visit.deletion === 'item') await updateRoutineItem(app, item.id, { archived: true });
}

test('backup, delete all and restore give an equal journal, and a second restore changes nothing', async () => {
  const property = fc.asyncProperty(fc.array(visitArbitrary, { maxLength: 12 }), async (visits) => {
    const testApp = await createTestApp();
    const { app } = testApp;
    for (const visit of visits) await applyVisit(testApp, visit);
    const expected = await app.database.read(readJournalRecords);

    const text = await createBackupText(testApp);
    await deleteAllData(app);
    expect(Object.values(await app.database.read(readJournalRecords)).flat()).toEqual([]);
    await restoreBackupText(app, text);
    expect(await app.database.read(readJournalRecords)).toEqual(expected);

    expect(await restoreBackupText(app, text)).toEqual({ checkInCount: 0, routineEntryCount: 0 });
    expect(await app.database.read(readJournalRecords)).toEqual(expected);
  });

  await fc.assert(property, { seed: SEED, numRuns: 40 });
});
