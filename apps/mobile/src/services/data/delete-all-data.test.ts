import { parseBackup } from '@catkin/core/backup';
import type { Conditions } from '@catkin/core/conditions';
import { DEFAULT_SETTINGS } from '@catkin/core/settings';
import { buildCachedConditions } from '@catkin/core/testing';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTestApp } from '../../../test/create-test-app';
import { readFormat1Sample } from '../../../test/format-1/read-sample';
import { grantPremium } from '../../../test/grant-premium';
import { openNodeSqlite } from '../../../test/node-sqlite';
import { readJournalRecords } from '../../db/journal-records';
import { listCheckIns } from '../../db/journal/check-ins';
import { grantAiConsent } from '../ai/ai-consent';
import { restoreBackup } from '../backup/restore-backup';
import { shareBackup } from '../backup/share-backup';
import { refreshConditions } from '../conditions/refresh-conditions';
import { deleteCheckIn, saveCheckIn } from '../journal/check-ins';
import { updateSurfaces } from '../lifecycle/synchronize-app';
import { deleteAllData } from './delete-all-data';

test('every table is empty afterwards', async () => {
  const connection = openNodeSqlite();
  const dump = readFormat1Sample('journal.sql');
  await connection.execute(dump);
  const { app } = await createTestApp({ services: { openSqlite: async () => connection } });

  await deleteAllData(app);

  const tables = [...dump.matchAll(/CREATE TABLE (\w+)/g)].map((match) => match[1]);
  const query = tables.map((table) => `SELECT 1 FROM ${table}`).join(' UNION ');
  expect(await app.database.read((sql) => sql.getAll(query))).toEqual([]);
});

test('settings, conditions, consent and entitlement are gone, in memory and after a restart', async () => {
  const testApp = await createTestApp({ settings: { healthConnected: true } });
  await grantPremium(testApp);
  await grantAiConsent(testApp.app, { health: 'allowed' });

  await deleteAllData(testApp.app);

  expect(Object.values(testApp.fakes.secureStorage.state.getState()).filter(Boolean)).toEqual([]);
  for (const { stores } of [testApp.app, await testApp.restartApp()]) {
    expect(stores.settings.getState()).toEqual(DEFAULT_SETTINGS);
    expect(stores.conditions.getState().cache).toEqual([]);
    expect(stores.ai.getState().consent).toBeNull();
    expect(stores.premium.getState().entitlement).toBeNull();
  }
});

test('alerts, the live status, widgets, voice, queued taps and shared files are cleared', async () => {
  const { app, fakes } = await createTestApp({ settings: { liveStatus: true } });
  const readSurfaces = () => ({
    hasAlerts: fakes.alerts.listPending().length > 0,
    hasLiveStatus: fakes.liveStatus.state.getState().content !== null,
    hasWidgetData: JSON.stringify(fakes.widgets.state.getState()).includes('Grass'),
    hasVoiceAnswer: fakes.voice.getAnswer() !== null,
    hasQueuedTaps: fakes.widgets.state.getState().queuedCheckIns.length > 0,
    hasSharedFiles: fakes.files.state.getState().sharedFiles.length > 0,
  });
  await shareBackup(app);
  await updateSurfaces(app);
  fakes.widgets.tapFeeling('rough');
  expect(Object.entries(readSurfaces()).filter(([, hasData]) => !hasData)).toEqual([]);

  await deleteAllData(app);

  expect(Object.entries(readSurfaces()).filter(([, hasData]) => hasData)).toEqual([]);
});

test('a conditions response in flight is discarded', async () => {
  const response = Promise.withResolvers<Conditions>();
  const { app, restartApp } = await createTestApp({
    cached: null,
    api: { getConditions: () => response.promise },
  });
  const refresh = refreshConditions(app);

  await deleteAllData(app);
  response.resolve(buildCachedConditions().conditions);
  await refresh;

  expect((await restartApp()).stores.conditions.getState().cache).toEqual([]);
  expect((await app.database.read(readJournalRecords)).snapshots).toEqual([]);
});

test('a restore in flight leaves no settings', async () => {
  const { app, restartApp } = await createTestApp();
  const backup = parseBackup(readFormat1Sample('backup.json'));

  await Promise.all([restoreBackup(app, backup, { includesSettings: true }), deleteAllData(app)]);

  expect((await restartApp()).stores.settings.getState()).toEqual(DEFAULT_SETTINGS);
});

test('an Undo from before the deletion restores nothing', async () => {
  const { app } = await createTestApp();
  await saveCheckIn(app, { feeling: 'rough' });
  const undo = await deleteCheckIn(app, '2027-04-13');

  await deleteAllData(app);
  await undo();

  expect(await app.database.read(listCheckIns)).toEqual([]);
});

test('a corrupt database file is replaced by an empty one', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'catkin-'));
  const databasePath = path.join(directory, 'journal.db');
  writeFileSync(databasePath, 'not a database '.repeat(100));
  const connection = openNodeSqlite(databasePath);
  const { app } = await createTestApp({ services: { openSqlite: async () => connection } });
  await expect(app.database.read(listCheckIns)).rejects.toMatchObject({
    message: 'file is not a database',
  });

  await deleteAllData(app);

  expect(await app.database.read(listCheckIns)).toEqual([]);
  rmSync(directory, { recursive: true });
});

test('a failed step rejects and stops no other step', async () => {
  const { app } = await createTestApp();
  await saveCheckIn(app, { feeling: 'rough' });
  jest.spyOn(app.keyValueStorage, 'removeItem').mockRejectedValue(new Error('storage is locked'));

  await expect(deleteAllData(app)).rejects.toBeInstanceOf(AggregateError);

  expect(await app.database.read(listCheckIns)).toEqual([]);
});
