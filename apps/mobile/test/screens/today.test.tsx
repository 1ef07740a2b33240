import { HOUR_MS } from '@catkin/core/dates';
import { buildCachedConditions, TEST_NOW_MS, type ConditionsOptions } from '@catkin/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import * as cities from '../../src/data/load-cities';
import { createTestApp } from '../create-test-app';
import { renderRoute } from '../render-app';

type AppOptions = Parameters<typeof createTestApp>[0];

async function renderToday(conditions: ConditionsOptions = {}, options: AppOptions = {}) {
  const { app } = await createTestApp({ cached: buildCachedConditions(conditions), ...options });
  await renderRoute(app, '/');
}

test('cached Today shows its grade while the network and SQLite never answer', async () => {
  const loadCityIndex = jest.spyOn(cities, 'loadCityIndex');
  const neverSettle = () => new Promise<never>(() => {});

  await renderToday(
    {},
    { api: { getConditions: neverSettle }, services: { openSqlite: neverSettle } },
  );

  expect(screen.getByRole('img', { name: 'Grade D, 56 out of 100' })).toBeOnTheScreen();
  expect(loadCityIndex).not.toHaveBeenCalled();
});

test('a day without selected pollen says so', async () => {
  await renderToday({ upi: {} });

  expect(screen.getByText('None of your pollens today')).toBeOnTheScreen();
});

test('unhealthy air gets a banner and stands beside a good letter', async () => {
  await renderToday({ upi: {}, aqi: 250 });

  expect(screen.getByTestId('unhealthy-air-banner')).toHaveTextContent(/Very unhealthy/);
  expect(screen.getByRole('img', { name: 'Grade B, 75 out of 100, AQI 250' })).toBeOnTheScreen();
});

test('a missing source gives no letter and is named', async () => {
  await renderToday({ aqi: null });

  expect(screen.queryByTestId('grade-letter')).toBeNull();
  expect(screen.getByTestId('missing-data-banner')).toHaveTextContent(/Air data is unavailable/);
});

test('an unreported plant is explained', async () => {
  await renderToday({ upi: { weed: 3 } }, { settings: { allergens: ['mugwort'] } });

  expect(
    screen.getByText("Mugwort isn't reported here, so the weed level is used."),
  ).toBeOnTheScreen();
});

test('wind of 26 km/h shows as 16 mph and keeps its penalty', async () => {
  await renderToday({ weather: { windKph: 26 } });

  expect(screen.getByTestId('driver-wind')).toHaveTextContent('Wind16 mphWindy');
});

test('stale conditions are described under their own weekday', async () => {
  await renderToday({}, { nowMs: TEST_NOW_MS + 26 * HOUR_MS });

  expect(screen.getByText('Grass was high on Tuesday')).toBeOnTheScreen();
  expect(screen.getByTestId('snapshot-age')).toHaveTextContent('Updated 26 h ago');
});

test('the grade sheet lists a missing storm probability as unavailable', async () => {
  await renderToday({ weather: { stormProb: null } });

  await fireEvent.press(screen.getByRole('button', { name: 'Why a D?' }));

  expect(screen.getByTestId('score-part-weather')).toHaveTextContent(/StormsUnavailable/);
});

test('a cover screen shows the glance', async () => {
  const { app } = await createTestApp();

  await renderRoute(app, '/', { width: 360, height: 374, fontScale: 1 });

  expect(screen.getByTestId('glance')).toHaveTextContent(/Grass 4 High/);
});

test('an unfolded screen shows the second column', async () => {
  const { app } = await createTestApp();

  await renderRoute(app, '/', { width: 840, height: 700, fontScale: 1 });

  expect(screen.getByTestId('details-column')).toBeOnTheScreen();
});
