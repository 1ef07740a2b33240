import { z } from 'zod';

import { restoreBackupText } from '../../test/backup-steps';
import { createTestApp } from '../../test/create-test-app';
import { readFormat1Sample } from '../../test/format-1/read-sample';
import { createMemoryStorage } from '../../test/memory-storage';
import { openNodeSqlite } from '../../test/node-sqlite';
import { listAlertLogEntries } from './alert-log';
import { createDatabase } from './database';
import { listCheckInDays } from './insights/check-in-days';
import { listHealthDays } from './insights/health-days';
import { readJournalRecords } from './journal-records';
import { listReadings } from './premium/readings';
import { storedAiConsent } from './premium/stored-ai-consent';
import { storedEntitlement } from './premium/stored-entitlement';
import { storedConditions } from './stored-conditions';
import { storedSettings } from './stored-settings';

const EXPECTED_JOURNAL = {
  checkIns: [
    { localDate: '2027-04-10', feeling: null, deletedAt: '2027-04-13T15:00:00.000Z' },
    { localDate: '2027-04-11', feeling: 'okay', source: 'widget' },
    { localDate: '2027-04-12', feeling: 'rough', note: '<b>café, "bad" 🤧</b>\nSecond line' },
  ],
  snapshots: [{ localDate: '2027-04-11' }, { localDate: '2027-04-12', score: 57, grade: 'D' }],
  routineItems: [{ name: 'Antihistamine' }, { name: 'Nasal spray' }, { archived: true }],
  routineEntries: [
    { amount: 2.5, unit: 'mg' },
    { deletedAt: expect.any(String) },
    { amount: null },
  ],
};

async function openSampleDatabase() {
  const connection = openNodeSqlite();
  await connection.execute(readFormat1Sample('journal.sql'));
  return createDatabase(async () => connection);
}

async function createSampleStorage(key: string) {
  const storage = createMemoryStorage();
  await storage.setItem(key, readFormat1Sample(`${key}.json`));
  return storage;
}

test('a format 1 backup restores its journal and settings', async () => {
  const { app } = await createTestApp();

  await restoreBackupText(app, readFormat1Sample('backup.json'));

  expect(await app.database.read(readJournalRecords)).toMatchObject(EXPECTED_JOURNAL);
  expect(app.stores.settings.getState()).toMatchObject({ morningTime: '06:30', units: 'metric' });
});

test('a format 1 database opens with the rows of every table', async () => {
  const { read } = await openSampleDatabase();

  expect(await read(readJournalRecords)).toMatchObject(EXPECTED_JOURNAL);
  expect(await read(listCheckInDays)).toMatchObject([
    { levels: { byType: { grass: 5 } } },
    { levels: { byType: { grass: 4 } } },
  ]);
  expect(await read(listHealthDays)).toMatchObject([{ sleepMin: 370, restingHr: null }]);
  expect(await read(listAlertLogEntries)).toMatchObject([{ type: 'pollen' }]);
  expect(await read((sql) => listReadings(sql, 'ai_morning', '2027-04-13'))).toMatchObject([
    { text: 'Grass is high today.' },
  ]);
});

test('a format 1 database migrates to the schema of a fresh install', async () => {
  const query = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
  const schemaRows = z.array(z.object({ name: z.string(), sql: z.string().nullable() }));
  const migrated = await openSampleDatabase();
  const fresh = createDatabase(async () => openNodeSqlite());

  const actual = schemaRows.parse(await migrated.read((sql) => sql.getAll(query)));

  expect(actual).toEqual(schemaRows.parse(await fresh.read((sql) => sql.getAll(query))));
});

test.each([
  ['settings', storedSettings, { allergens: ['grass', 'oak'], manualPlace: { name: 'Austin' } }],
  ['conditions', storedConditions, [{ receivedAt: '2027-04-13T15:00:00.000Z' }]],
  ['ai-consent', storedAiConsent, { health: 'declined' }],
  ['entitlement', storedEntitlement, { premium: true }],
])('the format 1 %s document is readable', async (key, storedValue, expected) => {
  expect(await storedValue.read(await createSampleStorage(key))).toMatchObject(expected);
});
