import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp } from '@catkin/core/dates';
import { AUSTIN, TEST_NOW_MS } from '@catkin/core/testing';

import { createTestApp } from '../../../test/create-test-app';
import { setJournalReadOnly, signalDeletion } from '../../../test/journal-storage';
import { listCheckInRecords, listCheckIns } from '../../db/journal/check-ins';
import type { AppContext } from '../app-context';
import { saveSettings } from '../settings/update-settings';
import { deleteCheckIn, importCheckIn, saveCheckIn } from './check-ins';

const TODAY = '2027-04-13';
const ROUGH_TAP = {
  feeling: 'rough',
  source: 'widget',
  tappedAtMs: TEST_NOW_MS - HOUR_MS,
} as const;

const readCheckIns = (app: AppContext) => app.database.read(listCheckIns);

describe('saveCheckIn', () => {
  test('a replacement keeps id, createdAt, note and symptoms', async () => {
    const { app, fakes } = await createTestApp();
    await saveCheckIn(app, { feeling: 'good', note: 'Mowed', symptoms: ['eyes'] });
    const [first] = await readCheckIns(app);
    fakes.clock.advanceBy(HOUR_MS);

    await saveCheckIn(app, { feeling: 'rough' });

    const updatedAt = toTimestamp(TEST_NOW_MS + HOUR_MS);
    expect(await readCheckIns(app)).toEqual([{ ...first, feeling: 'rough', updatedAt }]);
  });

  test('an emptied note is cleared', async () => {
    const { app } = await createTestApp();
    await saveCheckIn(app, { feeling: 'good', note: 'Mowed' });

    await saveCheckIn(app, { feeling: 'good', note: '' });

    expect(await readCheckIns(app)).toMatchObject([{ note: '' }]);
  });

  test('a note over the limit is refused before it reaches storage', async () => {
    const { app } = await createTestApp();

    const save = saveCheckIn(app, { feeling: 'good', note: 'a'.repeat(281) });

    await expect(save).rejects.toThrow('at most 280');
    expect(await readCheckIns(app)).toEqual([]);
  });

  test.each([
    ['America/Chicago', '2027-04-13T03:00:00Z', '2027-04-12'],
    ['America/Chicago', '2027-04-13T05:30:00Z', '2027-04-13'],
    ['Asia/Kolkata', '2027-04-12T18:45:00Z', '2027-04-13'],
  ])('in %s at %s the date is %s', async (timezone, timestamp, localDate) => {
    const settings = { manualPlace: { ...AUSTIN, timezone } };
    const { app } = await createTestApp({ settings, cached: null, nowMs: Date.parse(timestamp) });

    await saveCheckIn(app, { feeling: 'okay' });

    expect(await readCheckIns(app)).toMatchObject([{ localDate }]);
  });

  test('a check-in from Auckland keeps its date and stays editable in Los Angeles', async () => {
    const { app } = await createTestApp({
      settings: { manualPlace: { ...AUSTIN, timezone: 'Pacific/Auckland' } },
      cached: null,
      nowMs: Date.parse('2027-04-11T20:00:00Z'),
    });
    await saveCheckIn(app, { feeling: 'okay' });
    await saveSettings(app, { manualPlace: { ...AUSTIN, timezone: 'America/Los_Angeles' } });

    await saveCheckIn(app, { localDate: '2027-04-12', feeling: 'rough' });

    expect(await readCheckIns(app)).toMatchObject([{ localDate: '2027-04-12', feeling: 'rough' }]);
  });

  test('a future date is refused', async () => {
    const { app } = await createTestApp();

    const save = saveCheckIn(app, { localDate: '2027-04-14', feeling: 'good' });

    await expect(save).rejects.toThrow('localDate must not be after 2027-04-13');
  });

  test('editing the note keeps the source, and changing the feeling resets it', async () => {
    const { app } = await createTestApp();
    await importCheckIn(app, ROUGH_TAP);

    await saveCheckIn(app, { feeling: 'rough', note: 'Sneezing' });
    expect(await readCheckIns(app)).toMatchObject([{ source: 'widget' }]);

    await saveCheckIn(app, { feeling: 'okay' });
    expect(await readCheckIns(app)).toMatchObject([{ source: 'app' }]);
  });

  test('a failed write rejects and keeps the earlier check-in', async () => {
    const { app } = await createTestApp();
    await saveCheckIn(app, { feeling: 'good' });
    await setJournalReadOnly(app, true);

    await expect(saveCheckIn(app, { feeling: 'rough' })).rejects.toThrow('readonly');

    expect(await readCheckIns(app)).toMatchObject([{ feeling: 'good' }]);
  });
});

describe('deleteCheckIn and undo', () => {
  test('deleting clears the content of the row', async () => {
    const { app } = await createTestApp();
    await saveCheckIn(app, { feeling: 'rough', note: 'Private', symptoms: ['head'] });

    await deleteCheckIn(app, TODAY);

    expect(await app.database.read(listCheckInRecords)).toMatchObject([
      { feeling: null, note: '', symptoms: [], deletedAt: expect.any(String) },
    ]);
  });

  test.each([
    ['a replacement', (app: AppContext) => saveCheckIn(app, { feeling: 'good', note: '' })],
    ['a deletion', (app: AppContext) => deleteCheckIn(app, TODAY)],
  ])('undoing %s restores the check-in as a later edit', async (_name, write) => {
    const { app, fakes } = await createTestApp();
    await saveCheckIn(app, { feeling: 'rough', note: 'Windy', symptoms: ['nose'] });
    const [original] = await readCheckIns(app);
    const undo = await write(app);
    fakes.clock.advanceBy(MINUTE_MS);

    await undo();

    const updatedAt = toTimestamp(TEST_NOW_MS + MINUTE_MS);
    expect(await readCheckIns(app)).toEqual([{ ...original, updatedAt }]);
  });

  test('undoing the first check-in of a date removes it', async () => {
    const { app } = await createTestApp();
    const undo = await saveCheckIn(app, { feeling: 'good' });

    await undo();

    expect(await readCheckIns(app)).toEqual([]);
  });

  test('undo writes nothing after all data is deleted', async () => {
    const { app } = await createTestApp();
    await saveCheckIn(app, { feeling: 'good' });
    const undo = await deleteCheckIn(app, TODAY);
    signalDeletion(app);

    await undo();

    expect(await readCheckIns(app)).toEqual([]);
  });

  test('queued writes are dropped when all data is deleted', async () => {
    const { app } = await createTestApp();

    const writes = [saveCheckIn(app, { feeling: 'good' }), importCheckIn(app, ROUGH_TAP)];
    signalDeletion(app);
    await Promise.all(writes);

    expect(await app.database.read(listCheckInRecords)).toEqual([]);
  });
});

describe('importCheckIn', () => {
  test('a tap at 00:10 that is imported two days later belongs to the date of the tap', async () => {
    const tappedAtMs = Date.parse('2027-04-14T00:10:00-05:00');
    const { app } = await createTestApp({ nowMs: tappedAtMs + 2 * DAY_MS });

    await importCheckIn(app, { ...ROUGH_TAP, tappedAtMs });

    expect(await readCheckIns(app)).toMatchObject([
      { localDate: '2027-04-14', source: 'widget', snapshotId: '2027-04-14' },
    ]);
  });

  test('a second import of the same tap changes nothing', async () => {
    const { app } = await createTestApp();
    await importCheckIn(app, ROUGH_TAP);
    const { revision } = app.stores.journal.getState();

    expect(await importCheckIn(app, ROUGH_TAP)).toBe(false);
    expect(app.stores.journal.getState().revision).toBe(revision);
  });

  test('a tap older than the check-in in the app loses', async () => {
    const { app } = await createTestApp();
    await saveCheckIn(app, { feeling: 'good' });

    await importCheckIn(app, ROUGH_TAP);

    expect(await readCheckIns(app)).toMatchObject([{ feeling: 'good', source: 'app' }]);
  });

  test('a newer tap replaces the feeling and keeps the note', async () => {
    const { app } = await createTestApp();
    await saveCheckIn(app, { feeling: 'good', note: 'Mowed' });

    await importCheckIn(app, { ...ROUGH_TAP, tappedAtMs: TEST_NOW_MS + MINUTE_MS });

    expect(await readCheckIns(app)).toMatchObject([{ feeling: 'rough', note: 'Mowed' }]);
  });

  test('a deleted check-in stays deleted, even when the clock was set back', async () => {
    const { app, fakes } = await createTestApp();
    await importCheckIn(app, ROUGH_TAP);
    fakes.clock.advanceBy(-2 * HOUR_MS);
    await deleteCheckIn(app, TODAY);

    await importCheckIn(app, ROUGH_TAP);

    expect(await readCheckIns(app)).toEqual([]);
  });
});
