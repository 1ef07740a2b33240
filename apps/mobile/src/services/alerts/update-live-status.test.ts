import { HOUR_MS } from '@catkin/core/dates';
import { buildCachedConditions, type ConditionsOptions } from '@catkin/core/testing';

import { createTestApp } from '../../../test/create-test-app';
import { setLiveStatusEnabled } from './alert-settings';
import { clearAlerts } from './clear-alerts';
import { updateLiveStatus } from './update-live-status';

async function startLiveStatus(options: ConditionsOptions = {}) {
  const cached = buildCachedConditions(options);
  const { app, fakes } = await createTestApp({ settings: { liveStatus: true }, cached });
  await updateLiveStatus(app);
  return { app, fakes, getContent: () => fakes.liveStatus.state.getState().content };
}

test('the live status is off by default', async () => {
  const { app, fakes } = await createTestApp();

  await updateLiveStatus(app);

  expect(fakes.liveStatus.state.getState().content).toBeNull();
});

test('a high-pollen day shows the grade, top pollen, best time and date', async () => {
  const { getContent } = await startLiveStatus();

  expect(getContent()).toMatchObject({
    title: 'D · Grass 4 High',
    detail: 'Best time 10 AM–12 PM',
    caption: 'Austin · Tuesday, April 13',
  });
});

test('an unhealthy AQI stands beside the letter', async () => {
  const { getContent } = await startLiveStatus({ aqi: 180 });

  expect(getContent()).toMatchObject({ shortTitle: 'AQI 180', detail: 'AQI 180 · Unhealthy' });
});

test('missing air data gives no letter', async () => {
  const { getContent } = await startLiveStatus({ aqi: null });

  expect(getContent()).toMatchObject({ grade: '–', title: 'Grass 4 High', detail: 'No air data' });
});

test('the live status ends at local midnight before a low-pollen day', async () => {
  const { app, fakes, getContent } = await startLiveStatus({ upi: [{ grass: 4 }, { grass: 2 }] });

  fakes.clock.advanceBy(14 * HOUR_MS);
  await updateLiveStatus(app);

  expect(getContent()).toBeNull();
});

test('the live status ends when its switch is turned off', async () => {
  const { app, getContent } = await startLiveStatus();

  await setLiveStatusEnabled(app, false);
  await updateLiveStatus(app);

  expect(getContent()).toBeNull();
});

test('clearAlerts ends the live status', async () => {
  const { app, getContent } = await startLiveStatus();

  await clearAlerts(app);

  expect(getContent()).toBeNull();
});
