import { DAY_MS, HOUR_MS } from '@catkin/core/dates';
import { DEFAULT_SETTINGS, type AlertType } from '@catkin/core/settings';
import { AUSTIN, buildCachedConditions, TEST_NOW_MS } from '@catkin/core/testing';

import { createTestApp } from '../../../test/create-test-app';
import { listAlertLogEntries } from '../../db/alert-log';
import { saveCheckIn } from '../journal/check-ins';
import { synchronizeApp } from '../lifecycle/synchronize-app';
import { selectPlace } from '../settings/location';
import { saveSettings } from '../settings/update-settings';
import { setAlertEnabled } from './alert-settings';
import { clearAlerts } from './clear-alerts';
import { reconcileScheduledAlerts } from './reconcile-scheduled-alerts';

const TODAY = '2027-04-13';
const TOMORROW = '2027-04-14';
const ATLANTA = {
  ...AUSTIN,
  name: 'Atlanta',
  lat: 33.75,
  lon: -84.39,
  timezone: 'America/New_York',
};

function listDates(alerts: { type: AlertType; localDate: string }[], type: AlertType): string[] {
  return alerts.filter((alert) => alert.type === type).map(({ localDate }) => localDate);
}

test('a high-pollen day delivers now and schedules tomorrow', async () => {
  const { app, fakes } = await createTestApp();

  await reconcileScheduledAlerts(app);

  expect(listDates(fakes.alerts.listDelivered(), 'pollen')).toEqual([TODAY]);
  expect(listDates(fakes.alerts.listPending(), 'pollen')).toEqual([TOMORROW]);
});

test('twelve task runs, a restart and a place change deliver one pollen alert', async () => {
  const getConditions = async ({ label }: { label: string }) =>
    buildCachedConditions({ place: label === 'Atlanta' ? ATLANTA : AUSTIN }).conditions;
  const { app, fakes, restartApp } = await createTestApp({ api: { getConditions } });

  for (let runIndex = 0; runIndex < 12; runIndex++) {
    await synchronizeApp(app, 'background');
    fakes.clock.advanceBy(HOUR_MS / 2);
  }
  const restartedApp = await restartApp();
  await selectPlace(restartedApp, ATLANTA);
  await synchronizeApp(restartedApp, 'background');

  expect(listDates(fakes.alerts.listDelivered(), 'pollen')).toEqual([TODAY]);
  expect(fakes.alerts.listPending()).toContainEqual(
    expect.objectContaining({ type: 'pollen', body: expect.stringContaining('Atlanta') }),
  );
});

test('concurrent runs deliver one alert', async () => {
  const { app, fakes } = await createTestApp();

  await Promise.all([reconcileScheduledAlerts(app), reconcileScheduledAlerts(app)]);

  expect(listDates(fakes.alerts.listDelivered(), 'pollen')).toEqual([TODAY]);
});

test('an alert delivered while the app was closed is not repeated', async () => {
  const { app, fakes, restartApp } = await createTestApp();
  await reconcileScheduledAlerts(app);

  fakes.clock.advanceBy(23 * HOUR_MS);
  await reconcileScheduledAlerts(await restartApp());

  expect(listDates(fakes.alerts.listDelivered(), 'pollen')).toEqual([TODAY, TOMORROW]);
});

test('turning a type off cancels its pending alerts and no others', async () => {
  const { app, fakes } = await createTestApp();
  await reconcileScheduledAlerts(app);

  await setAlertEnabled(app, 'briefing', false);
  await reconcileScheduledAlerts(app);

  expect(fakes.alerts.listPending().map(({ type }) => type)).toEqual(['pollen', 'weekly']);
});

test('a cancelled alert does not count as sent after its time', async () => {
  const { app, fakes } = await createTestApp();
  await reconcileScheduledAlerts(app);
  await setAlertEnabled(app, 'pollen', false);
  await reconcileScheduledAlerts(app);

  fakes.clock.advanceBy(23 * HOUR_MS);
  await setAlertEnabled(app, 'pollen', true);
  await reconcileScheduledAlerts(app);

  expect(listDates(fakes.alerts.listDelivered(), 'pollen')).toEqual([TODAY, TOMORROW]);
});

test('a pending alert is cancelled when its allergen is deselected', async () => {
  const { app, fakes } = await createTestApp();
  await reconcileScheduledAlerts(app);

  await saveSettings(app, { allergens: ['weed'] });
  await reconcileScheduledAlerts(app);

  expect(listDates(fakes.alerts.listPending(), 'pollen')).toEqual([]);
});

test('a later morning time moves pending briefings and repeats none', async () => {
  const { app, fakes } = await createTestApp({ nowMs: TEST_NOW_MS - 4 * HOUR_MS });
  await reconcileScheduledAlerts(app);
  fakes.clock.stopAt(TEST_NOW_MS);

  await saveSettings(app, { morningTime: '11:00' });
  await reconcileScheduledAlerts(app);

  expect(fakes.alerts.listPending().find(({ type }) => type === 'briefing')).toMatchObject({
    atMs: Date.parse('2027-04-14T11:00-05:00'),
  });
});

test("a check-in cancels today's reminder and shows no feeling in any alert", async () => {
  const alerts = { ...DEFAULT_SETTINGS.alerts, reminder: true };
  const { app, fakes } = await createTestApp({ settings: { alerts } });
  await reconcileScheduledAlerts(app);
  expect(listDates(fakes.alerts.listPending(), 'reminder')[0]).toBe(TODAY);

  await saveCheckIn(app, { feeling: 'rough' });
  await reconcileScheduledAlerts(app);

  expect(listDates(fakes.alerts.listPending(), 'reminder')[0]).toBe(TOMORROW);
  expect(JSON.stringify(fakes.alerts.listPending())).toContain('You checked in on 1 of 7 days.');
  expect(JSON.stringify(fakes.alerts.listPending())).not.toMatch(/rough/i);
});

test('pending alerts that the system lost are scheduled again', async () => {
  const { app, fakes } = await createTestApp();
  await reconcileScheduledAlerts(app);
  const expected = fakes.alerts.listPending();

  await fakes.alerts.clear();
  await reconcileScheduledAlerts(app);

  expect(fakes.alerts.state.getState().alerts).toEqual(expected);
});

test('an alert that the system refused is delivered by the next run', async () => {
  const { app, fakes } = await createTestApp();
  jest.spyOn(app.alerts, 'schedule').mockRejectedValueOnce(new Error('refused'));

  await expect(reconcileScheduledAlerts(app)).rejects.toThrow('refused');
  await reconcileScheduledAlerts(app);

  expect(listDates(fakes.alerts.listDelivered(), 'pollen')).toEqual([TODAY]);
});

test('an alert waits for the permission and is not counted as sent', async () => {
  const { app, fakes } = await createTestApp();
  fakes.alerts.state.setState({ permission: 'denied' });
  await reconcileScheduledAlerts(app);
  expect(fakes.alerts.state.getState().alerts).toEqual([]);

  fakes.alerts.state.setState({ permission: 'granted' });
  await reconcileScheduledAlerts(app);

  expect(listDates(fakes.alerts.listDelivered(), 'pollen')).toEqual([TODAY]);
});

test('nothing is scheduled before onboarding ends', async () => {
  const { app, fakes } = await createTestApp({ settings: { onboarded: false } });

  await reconcileScheduledAlerts(app);

  expect(fakes.alerts.state.getState().alerts).toEqual([]);
});

test('a run in flight during a deletion of all data leaves no alert or log row', async () => {
  const { app, fakes } = await createTestApp();
  jest.spyOn(app.alerts, 'getPermission').mockImplementationOnce(async () => {
    app.stores.runtime.setState({ deletionCount: 1 });
    return 'granted';
  });

  await Promise.all([reconcileScheduledAlerts(app), clearAlerts(app)]);

  expect(fakes.alerts.state.getState().alerts).toEqual([]);
  expect(await app.database.read(listAlertLogEntries)).toEqual([]);
});

test('the log keeps no entry older than a week', async () => {
  const { app, fakes } = await createTestApp();
  await reconcileScheduledAlerts(app);

  fakes.clock.advanceBy(7 * DAY_MS);
  await reconcileScheduledAlerts(app);

  const log = await app.database.read(listAlertLogEntries);
  expect(listDates(log, 'pollen')).toEqual([TOMORROW]);
});
