import { MINUTE_MS } from '@catkin/core/dates';
import { buildCachedConditions } from '@catkin/core/testing';

import { createTestApp } from '../../../test/create-test-app';
import { startApp } from './start-app';

let stopApp: () => void;

async function startTestApp() {
  const getConditions = jest.fn().mockResolvedValue(buildCachedConditions().conditions);
  const { app, fakes } = await createTestApp({ api: { getConditions } });
  stopApp = startApp(app);
  await jest.advanceTimersByTimeAsync(0);
  return { fakes, getConditions };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  stopApp();
  jest.useRealTimers();
});

test('an open app refreshes once its conditions are 30 minutes old', async () => {
  const { fakes, getConditions } = await startTestApp();
  fakes.clock.advanceBy(30 * MINUTE_MS);

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getConditions).toHaveBeenCalledTimes(1);
});

test('coming back online refreshes due conditions at once', async () => {
  const { fakes, getConditions } = await startTestApp();
  fakes.network.state.setState({ isOnline: false });
  fakes.clock.advanceBy(30 * MINUTE_MS);

  fakes.network.state.setState({ isOnline: true });

  expect(getConditions).toHaveBeenCalledTimes(1);
});
