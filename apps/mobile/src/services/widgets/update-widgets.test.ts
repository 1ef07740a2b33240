import { DAY_MS, getInstantAt, HOUR_MS } from '@catkin/core/dates';
import { AUSTIN, buildCachedConditions, TEST_NOW_MS } from '@catkin/core/testing';

import { createTestApp } from '../../../test/create-test-app';
import { saveCheckIn } from '../journal/check-ins';
import { clearWidgets } from './clear-widgets';
import { updateWidgets } from './update-widgets';

const FALLING_GRASS = [{ grass: 4 }, { grass: 1 }];
const MIDNIGHT_MS = getInstantAt('2027-04-14', '00:00', AUSTIN.timezone);

/** Checks in and updates once. `readAt` then replays the timeline without running the app. */
async function createUpdatedApp(options: Parameters<typeof createTestApp>[0] = {}) {
  const { app, fakes } = await createTestApp(options);
  await saveCheckIn(app, { feeling: 'rough' });
  await updateWidgets(app);

  function readAt(instantMs: number) {
    fakes.clock.stopAt(instantMs);
    return { ...fakes.widgets.getContent(), answer: fakes.voice.getAnswer() };
  }

  return { app, fakes, readAt };
}

test('the grade, the check-in and the answer turn over at local midnight', async () => {
  const { readAt } = await createUpdatedApp({
    cached: buildCachedConditions({ upi: FALLING_GRASS }),
  });

  expect(readAt(MIDNIGHT_MS - 1)).toMatchObject({
    weekday: 'Tuesday',
    letter: 'D',
    feeling: 'rough',
  });
  expect(readAt(MIDNIGHT_MS)).toMatchObject({
    weekday: 'Wednesday',
    letter: 'B',
    feeling: '',
    answer: expect.stringContaining("Today's grade is a B."),
  });
});

test.each([
  ['Asia/Kolkata', '2027-04-13', '2027-04-14'],
  ['America/New_York', '2027-03-14', '2027-03-15'],
  ['America/New_York', '2027-11-07', '2027-11-08'],
])('the turnover in %s after %s is at local midnight', async (timezone, today, tomorrow) => {
  const place = { ...AUSTIN, timezone };
  const nowMs = getInstantAt(today, '01:30', timezone);
  const cached = buildCachedConditions({
    place,
    receivedAtMs: nowMs + HOUR_MS,
    upi: FALLING_GRASS,
  });
  const { readAt } = await createUpdatedApp({ settings: { manualPlace: place }, cached, nowMs });
  const midnightMs = getInstantAt(tomorrow, '00:00', timezone);

  expect([readAt(midnightMs - 1).letter, readAt(midnightMs).letter]).toEqual(['D', 'B']);
});

test('the air warning appears in the hour that is forecast to reach 101', async () => {
  const { readAt } = await createUpdatedApp({
    cached: buildCachedConditions({ hours: { '2027-04-13T15:00': { aqi: 130 } } }),
  });

  const warnings = [4, 5, 6].map((hours) => readAt(TEST_NOW_MS + hours * HOUR_MS).airWarning);

  expect(warnings).toEqual(['', 'AQI 130', '']);
});

test('after 24 h the letter is gone and the buttons remain', async () => {
  const { readAt } = await createUpdatedApp();

  expect(readAt(TEST_NOW_MS + DAY_MS).letter).toBe('D');
  expect(readAt(TEST_NOW_MS + DAY_MS + 1)).toMatchObject({
    letter: '–',
    detail: 'Last reading Apr 13',
    checkInOptions: { length: 3 },
    answer: "Your last reading is from April 13. Open Catkin to get today's grade.",
  });
});

test('the last entry has no grade, date or check-in', async () => {
  const { readAt } = await createUpdatedApp();

  expect(readAt(TEST_NOW_MS + 365 * DAY_MS)).toMatchObject({
    letter: '–',
    weekday: '',
    feeling: '',
    checkInOptions: [],
  });
});

test.each([
  ['fresh conditions', {}],
  ['stale conditions', { nowMs: TEST_NOW_MS + 3 * DAY_MS }],
  ['a clock that was set back', { nowMs: TEST_NOW_MS - 3 * DAY_MS }],
  ['no conditions', { cached: null }],
  ['no setup', { settings: { onboarded: false } }],
])('the timeline has 36 entries and no null with %s', async (_, options) => {
  const { fakes } = await createUpdatedApp(options);

  const { entries } = fakes.widgets.state.getState();

  expect(entries).toHaveLength(36);
  expect(JSON.stringify(entries, (_key, value) => value ?? null)).not.toContain('null');
});

test('a change of allergens regrades the widget without a request', async () => {
  const { app, readAt } = await createUpdatedApp();
  app.stores.settings.setState({ allergens: ['weed'] });

  await updateWidgets(app);

  expect(readAt(TEST_NOW_MS)).toMatchObject({ letter: 'A+', headline: 'None of your pollens' });
});

test('an unreadable journal does not keep the grade from updating', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const openSqlite = () => Promise.reject(new Error('file is not a database'));
  const { app, fakes } = await createTestApp({ services: { openSqlite } });

  await updateWidgets(app);

  expect(fakes.widgets.getContent().letter).toBe('D');
});

test('clearWidgets discards the content, the answers and both queues', async () => {
  const { app, fakes, readAt } = await createUpdatedApp();
  fakes.widgets.tapFeeling('good');
  fakes.voice.checkIn('okay');
  app.stores.settings.setState({ onboarded: false });

  await clearWidgets(app);

  expect(readAt(TEST_NOW_MS)).toMatchObject({ headline: 'Set up Catkin', answer: null });
  expect(await app.widgets.listQueuedCheckIns()).toEqual([]);
  expect(await app.voice.listQueuedCheckIns()).toEqual([]);
});
