import { DAY_MS } from '@catkin/core/dates';
import { buildTestSnapshot, TEST_NOW_MS } from '@catkin/core/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '../../src/api/api-error';
import { AiSettingsGroup } from '../../src/components/ai/AiSettingsGroup';
import { ExplainAirCard } from '../../src/components/ai/ExplainAirCard';
import { MorningReadingCard } from '../../src/components/ai/MorningReadingCard';
import { UpgradeSheetHost } from '../../src/components/premium/UpgradeSheetHost';
import { formatStandardReading } from '../../src/format/standard-reading';
import { withdrawAiConsent } from '../../src/services/ai/ai-consent';
import { requestMorningReading } from '../../src/services/ai/request-reading';
import { watchAiAccess } from '../../src/services/ai/watch-ai-access';
import type { AppContext } from '../../src/services/app-context';
import { connectHealth } from '../../src/services/health/health-connection';
import { createAiApp } from '../create-ai-app';
import { createTestApp } from '../create-test-app';
import { renderComponent } from '../render-app';

const SNAPSHOT = buildTestSnapshot();

function renderAiFeatures(app: AppContext, snapshot = SNAPSHOT) {
  return renderComponent(
    app,
    <>
      <MorningReadingCard snapshot={snapshot} />
      <ExplainAirCard snapshot={snapshot} />
      <AiSettingsGroup />
      <UpgradeSheetHost />
    </>,
  );
}

async function renderConsentSheet({ healthConnected = false } = {}) {
  const aiApp = await createAiApp();
  await withdrawAiConsent(aiApp.app);
  if (healthConnected) await connectHealth(aiApp.app);
  watchAiAccess(aiApp.app);
  await renderAiFeatures(aiApp.app);
  await fireEvent.press(screen.getByTestId('morning-reading-consent'));
  return aiApp;
}

async function requestExplanation(expectedCounter: string) {
  await fireEvent.press(screen.getByTestId('explain-air'));
  await screen.findByText(expectedCounter);
}

test('a free user gets the standard reading without the database being opened', async () => {
  const openSqlite = jest.fn();
  const { app } = await createTestApp({ services: { openSqlite } });

  await renderAiFeatures(app);

  expect(screen.getByText(formatStandardReading(SNAPSHOT))).toBeOnTheScreen();
  expect(screen.queryByText('AI-written')).toBeNull();
  expect(openSqlite).not.toHaveBeenCalled();
});

test("a free user's AI switch opens the upgrade sheet", async () => {
  await renderAiFeatures((await createTestApp()).app);

  await fireEvent(screen.getByTestId('ai-switch'), 'valueChange', true);

  expect(await screen.findByTestId('plan-year')).toBeOnTheScreen();
});

test.each([false, true])(
  'the consent sheet shows the exact body that is then sent (health connected: %s)',
  async (healthConnected) => {
    const { sendAiRequest } = await renderConsentSheet({ healthConnected });
    await fireEvent.press(screen.getByTestId('ai-summary-toggle'));
    const shownBody: unknown = JSON.parse(screen.getByTestId('ai-summary-json').children.join(''));

    await fireEvent.press(screen.getByTestId('ai-consent-agree'));

    await screen.findByText('AI text 1');
    expect(sendAiRequest.mock.calls).toEqual([[shownBody]]);
    expect(sendAiRequest.mock.lastCall?.[0].health !== undefined).toBe(healthConnected);
  },
);

test('the consent sheet says that the provider may keep the data', async () => {
  await renderConsentSheet();

  expect(screen.getByText(/provider may keep what it receives/)).toBeOnTheScreen();
});

test('"Not now" leaves AI off', async () => {
  const { app, sendAiRequest } = await renderConsentSheet();

  await fireEvent.press(screen.getByTestId('ai-consent-decline'));

  expect(app.stores.ai.getState().consent).toBeNull();
  expect(sendAiRequest).not.toHaveBeenCalled();
});

test('AI can be turned on without the connected health data', async () => {
  const { sendAiRequest } = await renderConsentSheet({ healthConnected: true });

  await fireEvent.press(screen.getByTestId('ai-consent-without-health'));

  await screen.findByText('AI text 1');
  expect(sendAiRequest.mock.lastCall?.[0]).not.toHaveProperty('health');
});

test('a failed morning reading shows the standard one, and Retry replaces it', async () => {
  const { app, sendAiRequest } = await createAiApp();
  sendAiRequest.mockRejectedValueOnce(new ApiError('timeout', 'no response'));
  await requestMorningReading(app);
  await renderAiFeatures(app);
  expect(screen.getByText(formatStandardReading(SNAPSHOT))).toBeOnTheScreen();
  expect(screen.getByTestId('ai-failure')).toHaveTextContent(/took too long/);

  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('AI text 1')).toBeOnTheScreen();
  expect(screen.getByText('AI-written')).toBeOnTheScreen();
});

test('after the grade changes, the AI reading stays reachable with its time', async () => {
  const { app } = await createAiApp();
  await requestMorningReading(app);
  const regraded = buildTestSnapshot({ upi: { grass: 1 } });
  await renderAiFeatures(app, regraded);

  await fireEvent.press(await screen.findByText('AI reading from 10:00 AM in Austin'));

  expect(screen.getByText(formatStandardReading(regraded))).toBeOnTheScreen();
  expect(screen.getByText('AI text 1')).toBeOnTheScreen();
});

test('the switch hides all AI text at once', async () => {
  const { app } = await createAiApp();
  await requestMorningReading(app);
  await renderAiFeatures(app);
  await requestExplanation('2 of 3 left');

  await fireEvent(screen.getByTestId('ai-switch'), 'valueChange', false);

  expect(screen.queryByText(/^AI text|^AI-written/)).toBeNull();
});

test('the explain button is disabled while its request is in flight', async () => {
  const { app, holdNextRequest } = await createAiApp();
  await renderAiFeatures(app);
  const sent = holdNextRequest();

  await fireEvent.press(screen.getByTestId('explain-air'));

  expect(screen.getByTestId('explain-air')).toBeDisabled();
  await act(async () => (await sent)());
  expect(await screen.findByText('Late AI text')).toBeOnTheScreen();
});

test('an earlier explanation reopens without a request', async () => {
  const { app, sendAiRequest } = await createAiApp();
  await renderAiFeatures(app);
  await requestExplanation('2 of 3 left');
  await requestExplanation('1 of 3 left');

  await fireEvent.press(screen.getByTestId('earlier-reading'));

  expect(screen.getByText('AI text 1')).toBeOnTheScreen();
  expect(sendAiRequest).toHaveBeenCalledTimes(2);
});

test.each([
  ['stale', buildTestSnapshot({ nowMs: TEST_NOW_MS + 2 * DAY_MS })],
  ['missing', buildTestSnapshot({ aqi: null })],
])('the explain button is disabled when the air data is %s', async (_state, snapshot) => {
  await renderAiFeatures((await createAiApp()).app, snapshot);

  expect(screen.getByTestId('explain-air')).toBeDisabled();
});
