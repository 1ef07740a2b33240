import type { ReadingKind } from '@catkin/core/ai';
import { DAY_MS, HOUR_MS } from '@catkin/core/dates';
import { buildCachedConditions, TEST_NOW_MS } from '@catkin/core/testing';

import { createAiApp } from '../../../test/create-ai-app';
import { ApiError } from '../../api/api-error';
import { AiSummary } from '../../api/generated/schemas';
import { listReadings } from '../../db/premium/readings';
import type { AppContext } from '../app-context';
import { refreshEntitlement } from '../billing/entitlement';
import { synchronizeApp } from '../lifecycle/synchronize-app';
import { grantAiConsent, loadAiConsent, withdrawAiConsent } from './ai-consent';
import { requestMorningReading, requestReading } from './request-reading';

async function listTexts(app: AppContext, kind: ReadingKind, localDate = '2027-04-13') {
  const readings = await app.database.read((sql) => listReadings(sql, kind, localDate));
  return readings.map(({ text }) => text);
}

async function requestExplanations(app: AppContext, count: number) {
  for (let index = 0; index < count; index++) await requestReading(app, 'decoder');
}

test('the request body matches the API schema exactly', async () => {
  const { app, sendAiRequest } = await createAiApp();

  await requestMorningReading(app);

  const body = sendAiRequest.mock.lastCall?.[0];
  expect(AiSummary.parse(body)).toEqual(body);
});

test('nothing is sent without consent', async () => {
  const { app, sendAiRequest } = await createAiApp();
  await withdrawAiConsent(app);

  await requestMorningReading(app);

  expect(sendAiRequest).not.toHaveBeenCalled();
});

test('nothing is sent after the subscription has expired', async () => {
  const { app, fakes, sendAiRequest } = await createAiApp();
  fakes.billing.expireSubscription();
  await refreshEntitlement(app);

  await requestMorningReading(app);

  expect(sendAiRequest).not.toHaveBeenCalled();
});

test('a stale snapshot is never sent', async () => {
  const { app, sendAiRequest } = await createAiApp({ nowMs: TEST_NOW_MS + 25 * HOUR_MS });

  await requestMorningReading(app);
  await requestReading(app, 'decoder');

  expect(sendAiRequest).not.toHaveBeenCalled();
});

test('the first open of the day describes the refreshed conditions', async () => {
  const nowMs = TEST_NOW_MS + 20 * HOUR_MS;
  const { conditions } = buildCachedConditions({ receivedAtMs: nowMs, upi: { grass: 0 } });
  const { app, holdNextRequest, sendAiRequest } = await createAiApp({
    nowMs,
    api: { getConditions: jest.fn().mockResolvedValue(conditions) },
  });

  await Promise.all([holdNextRequest(), synchronizeApp(app, 'foreground')]);

  expect(sendAiRequest.mock.lastCall?.[0].grade).toBe('A+');
});

test('the background task requests no reading', async () => {
  const { app, sendAiRequest } = await createAiApp();

  await synchronizeApp(app, 'background');

  expect(app.stores.ai.getState().requests.ai_morning.status).toBe('idle');
  expect(sendAiRequest).not.toHaveBeenCalled();
});

test('one morning reading is made a day, across a restart', async () => {
  const { app, restartApp, sendAiRequest } = await createAiApp();
  await requestMorningReading(app);
  const restarted = await restartApp();
  await loadAiConsent(restarted);

  await requestMorningReading(restarted);

  expect(restarted.stores.ai.getState().requests.ai_morning.status).toBe('limitReached');
  expect(sendAiRequest).toHaveBeenCalledTimes(1);
});

test('turning AI off and on does not reset the quota', async () => {
  const { app, sendAiRequest } = await createAiApp();
  await requestExplanations(app, 3);
  await withdrawAiConsent(app);
  await grantAiConsent(app, { health: 'unasked' });

  await requestReading(app, 'decoder');

  expect(sendAiRequest).toHaveBeenCalledTimes(3);
});

test('the quota starts again at local midnight', async () => {
  const { app, fakes } = await createAiApp();
  await requestExplanations(app, 3);
  fakes.clock.advanceBy(14 * HOUR_MS);

  await requestReading(app, 'decoder');

  expect(await listTexts(app, 'decoder', '2027-04-14')).toEqual(['AI text 4']);
});

test('concurrent calls send one request', async () => {
  const { app, sendAiRequest } = await createAiApp();

  await Promise.all([requestReading(app, 'decoder'), requestReading(app, 'decoder')]);

  expect(sendAiRequest).toHaveBeenCalledTimes(1);
});

test.each(['timeout', 'refused', 'network', 'invalidResponse'] as const)(
  'a request that fails with %s is not counted',
  async (failure) => {
    const { app, sendAiRequest } = await createAiApp();
    const error = new ApiError(failure, 'request failed');
    sendAiRequest.mockRejectedValueOnce(error);

    await requestReading(app, 'decoder');

    expect(app.stores.ai.getState().requests.decoder).toEqual({ status: 'failed', failure: error });
    expect(await listTexts(app, 'decoder')).toEqual([]);
  },
);

test('a blank response is a failure and is not counted', async () => {
  const { app, sendAiRequest } = await createAiApp();
  sendAiRequest.mockResolvedValueOnce({ text: ' \n' });

  await requestReading(app, 'decoder');

  expect(app.stores.ai.getState().requests.decoder.status).toBe('failed');
  expect(await listTexts(app, 'decoder')).toEqual([]);
});

test('a response after midnight counts on the date its request started', async () => {
  const { app, fakes, holdNextRequest } = await createAiApp();
  const sent = holdNextRequest();
  const request = requestReading(app, 'decoder');
  const respond = await sent;

  fakes.clock.advanceBy(14 * HOUR_MS);
  respond();
  await request;

  expect(await listTexts(app, 'decoder', '2027-04-13')).toEqual(['Late AI text']);
});

test('withdrawal discards a response in flight, even when consent is given again', async () => {
  const { app, holdNextRequest } = await createAiApp();
  const sent = holdNextRequest();
  const request = requestReading(app, 'decoder');
  const respond = await sent;

  await withdrawAiConsent(app);
  await grantAiConsent(app, { health: 'unasked' });
  respond();
  await request;

  expect(await listTexts(app, 'decoder')).toEqual([]);
});

test('withdrawal while a request is being prepared sends nothing', async () => {
  const { app, sendAiRequest } = await createAiApp();

  await Promise.all([requestReading(app, 'decoder'), withdrawAiConsent(app)]);

  expect(sendAiRequest).not.toHaveBeenCalled();
});

test('a new reading deletes those from more than two days before', async () => {
  const { app, fakes } = await createAiApp();
  await requestMorningReading(app);
  fakes.clock.advanceBy(3 * DAY_MS);
  const cache = [buildCachedConditions({ receivedAtMs: fakes.clock.getNowMs() })];
  app.stores.conditions.setState({ cache });

  await requestMorningReading(app);

  expect(await listTexts(app, 'ai_morning', '2027-04-13')).toEqual([]);
});
