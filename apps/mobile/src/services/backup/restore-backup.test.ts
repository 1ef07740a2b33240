import type { Backup } from '@catkin/core/backup';
import { MINUTE_MS } from '@catkin/core/dates';
import { buildCachedConditions, TEST_NOW_MS } from '@catkin/core/testing';

import { seedJournal } from '../../../../../dev/preview/src/sample-journal/seed-journal';
import { createBackupText, restoreBackupText } from '../../../test/backup-steps';
import { createTestApp } from '../../../test/create-test-app';
import { readFormat1Sample } from '../../../test/format-1/read-sample';
import { grantPremium } from '../../../test/grant-premium';
import { readJournalRecords } from '../../db/journal-records';
import { findCheckIn } from '../../db/journal/check-ins';
import { findSnapshot } from '../../db/journal/snapshots';
import { grantAiConsent } from '../ai/ai-consent';
import type { AppContext } from '../app-context';
import { deleteCheckIn, saveCheckIn } from '../journal/check-ins';

const TODAY = '2027-04-13';
const SAMPLE_TEXT = readFormat1Sample('backup.json');

const readToday = (app: AppContext) => app.database.read((sql) => findCheckIn(sql, TODAY));

/** A backup whose only check-in is Rough, made at `TEST_NOW_MS` with grass 4. */
async function createRoughDayBackup(): Promise<string> {
  const source = await createTestApp();
  await saveCheckIn(source.app, { feeling: 'rough' });
  return createBackupText(source);
}

test.each([
  ['a later edit on the phone stays', MINUTE_MS, 'good', 1],
  ['an earlier edit on the phone is replaced', -MINUTE_MS, 'rough', 4],
])('%s, with its snapshot', async (_name, offsetMs, feeling, grassUpi) => {
  const cached = buildCachedConditions({ upi: { grass: 1 } });
  const { app } = await createTestApp({ nowMs: TEST_NOW_MS + offsetMs, cached });
  await saveCheckIn(app, { feeling: 'good' });

  await restoreBackupText(app, await createRoughDayBackup());

  expect(await readToday(app)).toMatchObject({ feeling });
  const snapshot = await app.database.read((sql) => findSnapshot(sql, TODAY));
  expect(snapshot?.byType.grass).toBe(grassUpi);
});

test('a check-in deleted after the backup stays deleted', async () => {
  const testApp = await createTestApp();
  await saveCheckIn(testApp.app, { feeling: 'rough' });
  const text = await createBackupText(testApp);
  await deleteCheckIn(testApp.app, TODAY);

  await restoreBackupText(testApp.app, text);

  expect(await readToday(testApp.app)).toBeNull();
});

test('restore keeps the days that the backup lacks, and counts what it added', async () => {
  const { app } = await createTestApp();
  await saveCheckIn(app, { feeling: 'good' });

  const counts = await restoreBackupText(app, SAMPLE_TEXT);

  expect(counts).toEqual({ checkInCount: 2, routineEntryCount: 2 });
  expect(await readToday(app)).toMatchObject({ feeling: 'good' });
});

test('a backup holds no position, health state, consent or entitlement', async () => {
  const source = await createTestApp({ settings: { healthConnected: true } });
  await grantPremium(source);
  await grantAiConsent(source.app, { health: 'allowed' });

  expect(await createBackupText(source)).not.toMatch(/gps|health|consent|premium|entitlement/i);
});

test('a backup edited to claim health, consent and premium turns none of them on', async () => {
  const { app } = await createTestApp();
  const claims = { healthConnected: true, aiConsent: true, premium: true, onboarded: false };
  const backup = JSON.parse(SAMPLE_TEXT) as Backup;
  const edited = { ...backup, ...claims, settings: { ...backup.settings, ...claims } };

  await restoreBackupText(app, JSON.stringify(edited));

  expect(app.stores.settings.getState()).toMatchObject({ healthConnected: false, onboarded: true });
  expect(app.stores.ai.getState().consent).toBeNull();
  expect(app.stores.premium.getState().entitlement).toBeNull();
});

test('settings stay when includesSettings is false', async () => {
  const { app } = await createTestApp();
  const expected = app.stores.settings.getState();

  await restoreBackupText(app, SAMPLE_TEXT, false);

  expect(app.stores.settings.getState()).toBe(expected);
});

test('a write that fails in the last table leaves the journal and settings unchanged', async () => {
  const { app } = await createTestApp();
  await saveCheckIn(app, { feeling: 'good' });
  const expected = await app.database.read(readJournalRecords);
  await app.database.write((sql) =>
    sql.execute(`CREATE TRIGGER fail_insert BEFORE INSERT ON routine_entries
      BEGIN SELECT RAISE(ABORT, 'disk is full'); END`),
  );

  await expect(restoreBackupText(app, SAMPLE_TEXT)).rejects.toMatchObject({
    message: 'disk is full',
  });

  expect(await app.database.read(readJournalRecords)).toEqual(expected);
  expect(app.stores.settings.getState().allergens).toEqual(['grass']);
});

test('a failure to store the settings rolls the journal back', async () => {
  const { app } = await createTestApp();
  jest.spyOn(app.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk is full'));

  await expect(restoreBackupText(app, SAMPLE_TEXT)).rejects.toThrow('disk is full');

  expect((await app.database.read(readJournalRecords)).checkIns).toEqual([]);
});

test('ten years restore on another phone', async () => {
  const source = await createTestApp();
  await seedJournal(source.app, 3650);
  const { app } = await createTestApp();

  const counts = await restoreBackupText(app, await createBackupText(source));

  expect(counts).toEqual({ checkInCount: 3650, routineEntryCount: 10_950 });
});
