import { HOUR_MS, MINUTE_MS } from '@catkin/core/dates';
import { buildLocation } from '@catkin/core/location';
import { AUSTIN, buildCachedConditions, TEST_NOW_MS } from '@catkin/core/testing';

import { createAiApp } from '../../../test/create-ai-app';
import { createTestApp } from '../../../test/create-test-app';
import { listCheckIns } from '../../db/journal/check-ins';
import { synchronizeApp } from './synchronize-app';

const RESPONSE_DELAY_MS = 500;

function delayResponse<T>(response: T): Promise<T> {
  return new Promise((resolve) => setTimeout(() => resolve(response), RESPONSE_DELAY_MS));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a store that never answers blocks neither the alerts nor the morning reading', async () => {
  const { app, fakes, sendAiRequest } = await createAiApp();
  jest.spyOn(app.billing, 'getEntitlement').mockReturnValue(new Promise(() => undefined));

  void synchronizeApp(app, 'foreground');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(fakes.alerts.listPending()).not.toEqual([]);
  expect(sendAiRequest).toHaveBeenCalledTimes(1);
});

test('after a move in GPS mode the morning reading waits for the new conditions', async () => {
  const { conditions } = buildCachedConditions({ upi: { grass: 0 } });
  const { app, fakes, sendAiRequest } = await createAiApp({
    settings: { locationMode: 'gps', gpsLocation: buildLocation(AUSTIN) },
    api: { getConditions: () => delayResponse(conditions) },
  });
  fakes.location.state.setState({ lat: 32.78, lon: -96.8 });

  void synchronizeApp(app, 'foreground');
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

  expect(sendAiRequest.mock.lastCall?.[0].grade).toBe('A+');
});

test('a queued tap keeps its date when GPS then changes the time zone', async () => {
  const gpsLocation = buildLocation({ ...AUSTIN, timezone: 'Pacific/Auckland' });
  const { app, fakes } = await createTestApp({ settings: { locationMode: 'gps', gpsLocation } });
  const tap = { id: 'tap', feeling: 'rough', tappedAtMs: TEST_NOW_MS - HOUR_MS } as const;
  jest.spyOn(app.widgets, 'listQueuedCheckIns').mockImplementation(() => delayResponse([tap]));

  void synchronizeApp(app, 'foreground');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(app.stores.settings.getState().gpsLocation?.timezone).toBe(fakes.clock.getTimezone());
  expect(await app.database.read(listCheckIns)).toMatchObject([{ localDate: '2027-04-14' }]);
});
