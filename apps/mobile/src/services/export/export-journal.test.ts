import { listDates } from '@catkin/core/dates';
import type { ExportPeriod } from '@catkin/core/export';
import { AUSTIN, buildCachedConditions } from '@catkin/core/testing';
import { parse } from 'papaparse';

import { seedJournal } from '../../../../../dev/preview/src/sample-journal/seed-journal';
import { getLastSharedText } from '../../../test/backup-steps';
import { createTestApp } from '../../../test/create-test-app';
import { listRoutineItems } from '../../db/journal/routine-items';
import { WELLNESS_NOTICE } from '../../format/labels';
import type { AppContext } from '../app-context';
import { deleteAllData } from '../data/delete-all-data';
import { deleteCheckIn, saveCheckIn } from '../journal/check-ins';
import { logRoutineEntry } from '../routine/routine-entries';
import { createRoutineItem, updateRoutineItem } from '../routine/routine-items';
import { saveSettings } from '../settings/update-settings';
import { exportJournal, type ExportFormat } from './export-journal';

type TestApp = Awaited<ReturnType<typeof createTestApp>>;

const MARKUP_NOTE = '<b>café, "bad" 🤧</b>\nSecond line';

async function exportText(
  { app, fakes }: TestApp,
  format: ExportFormat,
  period: ExportPeriod = '30',
) {
  await exportJournal(app, period, format);
  return getLastSharedText(fakes);
}

async function exportRows(testApp: TestApp, period?: ExportPeriod) {
  const text = await exportText(testApp, 'csv', period);
  return parse<Record<string, string>>(text, { header: true }).data;
}

async function createItem(app: AppContext, name: string) {
  await createRoutineItem(app, { name, unit: 'mg' });
  const [item] = await app.database.read(listRoutineItems);
  if (!item) throw new Error('createRoutineItem stored no item');
  return item;
}

test.each<[ExportPeriod, string]>([
  ['30', '2027-03-15'],
  ['90', '2027-01-14'],
  ['all', '2027-01-03'],
])('period %s has one row for each date from %s to today', async (period, startDate) => {
  const testApp = await createTestApp();
  await seedJournal(testApp.app, 100);

  const rows = await exportRows(testApp, period);

  expect(rows.map((row) => row.Date)).toEqual(listDates(startDate, '2027-04-13'));
});

test.each(['2027-03-14', '2027-11-07'])(
  'an export in New York on %s has 30 distinct dates',
  async (today) => {
    const testApp = await createTestApp({
      settings: { manualPlace: { ...AUSTIN, timezone: 'America/New_York' } },
      nowMs: Date.parse(`${today}T16:00:00Z`),
    });

    const dates = (await exportRows(testApp)).map((row) => row.Date);

    expect([new Set(dates).size, dates.at(-1)]).toEqual([30, today]);
  },
);

test('at 22:00 in Chicago the export ends on the local date', async () => {
  const testApp = await createTestApp({ nowMs: Date.parse('2027-04-13T03:00:00Z') });

  expect((await exportRows(testApp)).at(-1)?.Date).toBe('2027-04-12');
});

test('a check-in from Auckland keeps its date after a move to Los Angeles', async () => {
  const testApp = await createTestApp({
    settings: { manualPlace: { ...AUSTIN, timezone: 'Pacific/Auckland' } },
    nowMs: Date.parse('2027-04-11T20:00:00Z'),
  });
  await saveCheckIn(testApp.app, { feeling: 'good' });
  await saveSettings(testApp.app, { manualPlace: { ...AUSTIN, timezone: 'America/Los_Angeles' } });

  expect(await exportRows(testApp, 'all')).toMatchObject([
    { Date: '2027-04-11', Feeling: '' },
    { Date: '2027-04-12', Feeling: 'Good' },
  ]);
});

test('a day whose check-in was deleted is blank, although it has a snapshot', async () => {
  const testApp = await createTestApp();
  await seedJournal(testApp.app, 1);
  await saveCheckIn(testApp.app, { feeling: 'rough', note: 'private' });
  await deleteCheckIn(testApp.app, '2027-04-13');

  const row = (await exportRows(testApp)).at(-1);

  expect(Object.values(row ?? {}).join('')).toBe('2027-04-13');
});

test("a day without a snapshot has empty conditions, not another day's", async () => {
  const testApp = await createTestApp();
  await saveCheckIn(testApp.app, { feeling: 'okay', localDate: '2027-04-12' });

  expect((await exportRows(testApp)).at(-2)).toMatchObject({ Feeling: 'Okay', 'Grass (0-5)': '' });
  expect(await exportText(testApp, 'pdf')).toContain('No conditions recorded');
});

test('a missing value is empty, and zero and negative values are numbers', async () => {
  const cached = buildCachedConditions({ aqi: null, upi: { grass: 0 }, weather: { tempC: -3 } });
  const testApp = await createTestApp({ cached });
  await saveCheckIn(testApp.app, { feeling: 'good' });

  expect((await exportRows(testApp)).at(-1)).toMatchObject({
    'US AQI': '',
    Grade: '',
    'Grass (0-5)': '0',
    'Temperature (°C)': '-3',
  });
});

test('the CSV has a byte order mark and CRLF, and a quoted note survives', async () => {
  const testApp = await createTestApp();
  await saveCheckIn(testApp.app, { feeling: 'rough', note: MARKUP_NOTE });

  const text = await exportText(testApp, 'csv');

  expect(text.startsWith('\uFEFFDate,Feeling,')).toBe(true);
  expect(text.split('\r\n')).toHaveLength(31);
  expect((await exportRows(testApp)).at(-1)?.Note).toBe(MARKUP_NOTE);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1', '=1\n+2'])(
  'the note and item name %j stay text in the CSV',
  async (text) => {
    const testApp = await createTestApp();
    await saveCheckIn(testApp.app, { feeling: 'good', note: text });
    await logRoutineEntry(testApp.app, await createItem(testApp.app, text));

    expect((await exportRows(testApp)).at(-1)).toMatchObject({
      Note: `'${text}`,
      Routine: `'${text} at 10:00`,
    });
  },
);

test('the PDF escapes notes and item names', async () => {
  const testApp = await createTestApp();
  await saveCheckIn(testApp.app, { feeling: 'rough', note: MARKUP_NOTE });
  await logRoutineEntry(testApp.app, await createItem(testApp.app, '<img src=x>'));

  const html = await exportText(testApp, 'pdf');

  expect(html).toContain('>&lt;b&gt;café, &quot;bad&quot; 🤧&lt;/b&gt;\nSecond line<');
  expect(html).not.toContain('<img');
});

test.each<ExportFormat>(['pdf', 'csv'])(
  'the %s has symptoms, the doses and total of a deleted item, credits and the notice',
  async (format) => {
    const testApp = await createTestApp();
    const { app } = testApp;
    await saveCheckIn(app, { feeling: 'rough', symptoms: ['nose', 'eyes'] });
    const item = await createItem(app, 'Cetirizine');
    for (const localDate of ['2027-03-14', '2027-04-11', '2027-04-12', '2027-04-12']) {
      await logRoutineEntry(app, item, {
        amount: 0.5,
        dateTime: { localDate, localTime: '08:00' },
      });
    }
    await updateRoutineItem(app, item.id, { archived: true });

    const text = await exportText(testApp, format);

    const expectedTexts = ['Nose, Eyes', 'Cetirizine 0.5 mg', '2 of 30 days, 3 doses', 'Google'];
    for (const expected of [...expectedTexts, 'Open-Meteo', WELLNESS_NOTICE]) {
      expect(text).toContain(expected);
    }
  },
);

test('a widget tap that is still queued is exported', async () => {
  const testApp = await createTestApp();
  testApp.fakes.widgets.tapFeeling('rough');

  expect((await exportRows(testApp)).at(-1)?.Feeling).toBe('Rough');
});

test('an export in flight writes no file once all data is deleted', async () => {
  const { app, fakes } = await createTestApp();

  await Promise.all([exportJournal(app, '30', 'csv'), deleteAllData(app)]);

  expect(fakes.files.state.getState().sharedFiles).toEqual([]);
});
