import { MINUTE_MS } from '@catkin/core/dates';
import { POLLEN_TYPES } from '@catkin/core/pollen';

import { createTestApp } from '../../../test/create-test-app';
import { ApiError } from '../../api/api-error';
import { storedPollenMaps } from '../../db/pollen-map/stored-pollen-maps';
import { clearPollenMaps, refreshPollenMaps } from './pollen-maps';

const RESPONSE = {
  date: '2027-04-13',
  fetchedAt: '2027-04-13T00:05:00Z',
  states: [{ code: 'TX', upi: 4 }],
};
const REFUSAL = new ApiError('refused', 'request failed with status 503', 503);
const TYPE_COUNT = POLLEN_TYPES.length;

async function createMapApp() {
  const getPollenMap = jest.fn(async () => RESPONSE);
  return { ...(await createTestApp({ api: { getPollenMap } })), getPollenMap };
}

test('concurrent refreshes share one request for each type', async () => {
  const { app, getPollenMap } = await createMapApp();

  await Promise.all([refreshPollenMaps(app, 'automatic'), refreshPollenMaps(app, 'retry')]);

  expect(getPollenMap.mock.calls).toEqual([['tree'], ['grass'], ['weed']]);
});

test.each([
  [29, TYPE_COUNT],
  [30, 2 * TYPE_COUNT],
])(
  'a refresh %d minutes later, after a restart, makes %d requests in total',
  async (minutes, expected) => {
    const { app, fakes, restartApp, getPollenMap } = await createMapApp();
    await refreshPollenMaps(app, 'automatic');
    fakes.clock.advanceBy(minutes * MINUTE_MS);

    await refreshPollenMaps(await restartApp(), 'retry');

    expect(getPollenMap).toHaveBeenCalledTimes(expected);
  },
);

test('a failed refresh keeps the stored values under their own date', async () => {
  const { app, fakes, restartApp, getPollenMap } = await createMapApp();
  await refreshPollenMaps(app, 'automatic');
  fakes.clock.advanceBy(60 * MINUTE_MS);
  getPollenMap.mockRejectedValue(REFUSAL);
  const restarted = await restartApp();

  await refreshPollenMaps(restarted, 'automatic');

  const { date, states } = RESPONSE;
  expect(restarted.stores.pollenMap.getState().maps?.grass).toMatchObject({ date, states });
});

test.each([
  ['automatic', TYPE_COUNT],
  ['retry', TYPE_COUNT + 1],
] as const)(
  'after one type fails, trigger %s makes %d requests in total',
  async (trigger, expected) => {
    const { app, getPollenMap } = await createMapApp();
    getPollenMap.mockRejectedValueOnce(REFUSAL);
    await refreshPollenMaps(app, 'automatic');

    await refreshPollenMaps(app, trigger);

    expect(getPollenMap).toHaveBeenCalledTimes(expected);
  },
);

test('a refresh while offline does not delay the first one online', async () => {
  const { app, getPollenMap } = await createMapApp();
  app.stores.runtime.setState({ isOnline: false });
  await refreshPollenMaps(app, 'automatic');
  expect(getPollenMap).not.toHaveBeenCalled();

  app.stores.runtime.setState({ isOnline: true });
  await refreshPollenMaps(app, 'automatic');

  expect(getPollenMap).toHaveBeenCalledTimes(TYPE_COUNT);
});

test('an unreadable cache is replaced by new values', async () => {
  const { app } = await createMapApp();
  await app.keyValueStorage.setItem('pollen-maps', '{"version":1,"val');

  await refreshPollenMaps(app, 'automatic');

  expect((await storedPollenMaps.read(app.keyValueStorage))?.weed?.date).toBe(RESPONSE.date);
});

test('a response that arrives after all data was deleted is discarded', async () => {
  const { app, getPollenMap } = await createMapApp();
  getPollenMap.mockImplementation(async () => {
    app.stores.runtime.setState({ deletionCount: 1 });
    await clearPollenMaps(app);
    return RESPONSE;
  });

  await refreshPollenMaps(app, 'automatic');

  expect(app.stores.pollenMap.getState().maps).toBeNull();
  expect(await storedPollenMaps.read(app.keyValueStorage)).toBeNull();
});

test('clearPollenMaps removes the stored maps', async () => {
  const { app } = await createMapApp();
  await refreshPollenMaps(app, 'automatic');

  await clearPollenMaps(app);

  expect(await storedPollenMaps.read(app.keyValueStorage)).toBeNull();
});
