import { MINUTE_MS } from '@catkin/core/dates';
import { buildCachedConditions } from '@catkin/core/testing';
import { AppState } from 'react-native';

import { createAiApp } from '../../../test/create-ai-app';
import { createTestApp } from '../../../test/create-test-app';
import { startApp } from './start-app';

const initialAppState = AppState.currentState;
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
  AppState.currentState = initialAppState;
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

test.each([
  ['active', 1],
  ['background', 0],
] as const)('a start in the %s state sends %i AI requests', async (state, requestCount) => {
  const { app, sendAiRequest } = await createAiApp();
  AppState.currentState = state;

  stopApp = startApp(app);
  await jest.advanceTimersByTimeAsync(0);

  expect(sendAiRequest).toHaveBeenCalledTimes(requestCount);
});
