import type { Coordinates } from '@catkin/core/location';
import { AUSTIN } from '@catkin/core/testing';

import { createTestApp } from '../../../test/create-test-app';
import type { AppContext } from '../app-context';
import { getLocation } from '../current-state';
import { deleteAllData } from '../data/delete-all-data';
import { enableGps, refreshGpsLocation, selectPlace } from './location';

const SEATTLE_POSITION = { lat: 47.606209, lon: -122.332071 };

test('a position is stored rounded, under the nearest city, in the zone of the phone', async () => {
  const { app, fakes, restartApp } = await createTestApp();
  fakes.location.state.setState(SEATTLE_POSITION);

  await enableGps(app);

  expect(getLocation(await restartApp())).toEqual({
    latRounded: 47.61,
    lonRounded: -122.33,
    label: 'Seattle',
    stateCode: 'WA',
    timezone: fakes.clock.getTimezone(),
  });
});

test.each(['denied', 'unavailable'] as const)(
  'a position that is %s keeps the chosen city',
  async (mode) => {
    const { app, fakes } = await createTestApp();
    fakes.location.state.setState({ mode });

    await expect(enableGps(app)).resolves.toBe(mode);

    expect(app.stores.settings.getState().locationMode).toBe('manual');
  },
);

test.each([
  ['a city is picked', (app: AppContext) => selectPlace(app, AUSTIN)],
  ['all data is deleted', deleteAllData],
])('a position that arrives after %s is discarded', async (_name, changeSettings) => {
  const { app } = await createTestApp();
  const position = Promise.withResolvers<Coordinates>();
  jest.spyOn(app.location, 'getPosition').mockReturnValue(position.promise);
  const locating = enableGps(app);

  await changeSettings(app);
  position.resolve(SEATTLE_POSITION);
  await locating;

  expect(app.stores.settings.getState()).toMatchObject({
    locationMode: 'manual',
    gpsLocation: null,
  });
});

test('GPS mode follows the phone to another city', async () => {
  const { app, fakes } = await createTestApp();
  await enableGps(app);
  fakes.location.state.setState(SEATTLE_POSITION);

  await refreshGpsLocation(app);

  expect(getLocation(app)?.label).toBe('Seattle');
});

test('GPS mode keeps its location after a move of about 2 km', async () => {
  const { app, fakes } = await createTestApp();
  await enableGps(app);
  fakes.location.state.setState({ mode: 'coarse' });

  await refreshGpsLocation(app);

  expect(getLocation(app)).toMatchObject({ latRounded: 30.27, lonRounded: -97.74 });
});

test('the five most recent cities are kept, each once', async () => {
  const { app } = await createTestApp();

  for (const lat of [1, 2, 3, 4, 5, 3]) await selectPlace(app, { ...AUSTIN, lat });

  expect(app.stores.settings.getState().recentPlaces.map(({ lat }) => lat)).toEqual([
    3, 5, 4, 2, 1,
  ]);
});
