import type { Conditions } from '@catkin/core/conditions';
import { MINUTE_MS } from '@catkin/core/dates';
import { AUSTIN, buildCachedConditions, TEST_NOW_MS } from '@catkin/core/testing';

import { createTestApp } from '../../../test/create-test-app';
import { ApiError } from '../../api/api-error';
import { getSnapshot } from '../current-state';
import { selectPlace } from '../settings/location';
import { refreshConditions } from './refresh-conditions';

const DALLAS = { ...AUSTIN, name: 'Dallas', lat: 32.78, lon: -96.81 };
const CLEAR_CONDITIONS = buildCachedConditions({ upi: {} }).conditions;

async function createAppAfter(minuteCount: number, cached = buildCachedConditions()) {
  const getConditions = jest.fn<Promise<Conditions>, []>().mockResolvedValue(CLEAR_CONDITIONS);
  const nowMs = TEST_NOW_MS + minuteCount * MINUTE_MS;
  return { getConditions, ...(await createTestApp({ cached, nowMs, api: { getConditions } })) };
}

test('no request is sent within 30 minutes of the last success', async () => {
  const { app, getConditions } = await createAppAfter(29);

  await expect(refreshConditions(app, 'retry')).resolves.toBe('upToDate');

  expect(getConditions).not.toHaveBeenCalled();
});

test('conditions fetched after 30 minutes survive a restart', async () => {
  const { app, restartApp } = await createAppAfter(30);

  await refreshConditions(app);

  expect(getSnapshot(await restartApp())?.grade).toBe('A+');
});

test('a clock set back does not block refreshes', async () => {
  const { app } = await createAppAfter(-60);

  await expect(refreshConditions(app)).resolves.toBe('requested');
});

test('concurrent triggers share one request', async () => {
  const { app, getConditions } = await createAppAfter(30);

  await Promise.all([refreshConditions(app), refreshConditions(app, 'retry')]);

  expect(getConditions).toHaveBeenCalledTimes(1);
});

test('a failed request keeps the cached conditions', async () => {
  const { app, getConditions } = await createAppAfter(30);
  getConditions.mockRejectedValue(new ApiError('timeout', 'timed out'));

  await refreshConditions(app);

  expect(getSnapshot(app)?.grade).toBe('D');
});

test.each([
  ['retry', 'requested'],
  ['timer', 'upToDate'],
] as const)('after a failure, trigger %s gives %s', async (trigger, expected) => {
  const { app, getConditions } = await createAppAfter(30);
  getConditions.mockRejectedValueOnce(new ApiError('timeout', 'timed out'));
  await refreshConditions(app);

  await expect(refreshConditions(app, trigger)).resolves.toBe(expected);
});

test('a retry is sent at once when a source was unavailable', async () => {
  const cached = buildCachedConditions({ aqi: null });
  cached.conditions.sources.air = { status: 'unavailable', fetchedAt: null };
  const { app } = await createAppAfter(1, cached);

  await expect(refreshConditions(app, 'retry')).resolves.toBe('requested');
});

test('a new place is fetched at once', async () => {
  const { app, getConditions } = await createAppAfter(1);

  await selectPlace(app, DALLAS);

  expect(getConditions).toHaveBeenCalledWith(expect.objectContaining({ label: 'Dallas' }));
});

test('a late response is not shown under a newly selected place', async () => {
  const { app, getConditions } = await createAppAfter(30);
  const austinResponse = Promise.withResolvers<Conditions>();
  getConditions
    .mockReturnValueOnce(austinResponse.promise)
    .mockReturnValueOnce(new Promise(() => {}));
  const austinRefresh = refreshConditions(app);
  await selectPlace(app, DALLAS);

  austinResponse.resolve(CLEAR_CONDITIONS);
  await austinRefresh;

  expect(getSnapshot(app)).toBeNull();
});
