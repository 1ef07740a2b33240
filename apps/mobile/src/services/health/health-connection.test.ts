import { DAY_MS } from '@catkin/core/dates';

import { createTestApp } from '../../../test/create-test-app';
import { grantPremium } from '../../../test/grant-premium';
import { AiHealth } from '../../api/generated/schemas';
import { listHealthDays } from '../../db/insights/health-days';
import { grantAiConsent } from '../ai/ai-consent';
import { refreshEntitlement } from '../billing/entitlement';
import { getToday } from '../current-state';
import { deleteAllData } from '../data/delete-all-data';
import { synchronizeApp } from '../lifecycle/synchronize-app';
import { readHealthComparison } from './health-comparison';
import { connectHealth, disconnectHealth } from './health-connection';
import { refreshHealthDays } from './health-days';

async function createSubscriber() {
  const testApp = await createTestApp();
  await grantPremium(testApp);
  const { app, fakes } = testApp;
  return {
    ...testApp,
    countStoredDays: async () => (await app.database.read(listHealthDays)).length,
    isConnected: () => app.stores.settings.getState().healthConnected,
    getReadCount: () => fakes.health.state.getState().readCount,
    /** Runs `action` while the next read of the health store is in flight. */
    interruptNextRead(action: () => Promise<unknown>) {
      const readRecords = fakes.health.readRecords.bind(fakes.health);
      jest.spyOn(app.health, 'readRecords').mockImplementationOnce(async (interval) => {
        await action();
        return readRecords(interval);
      });
    },
  };
}

async function createConnectedSubscriber() {
  const subscriber = await createSubscriber();
  await connectHealth(subscriber.app);
  return subscriber;
}

describe('connectHealth', () => {
  test('stores the days behind a comparison with exactly the fields of an AI request', async () => {
    const { app, isConnected } = await createConnectedSubscriber();

    const summary = await app.database.read((sql) => readHealthComparison(sql, getToday(app)));

    expect(isConnected()).toBe(true);
    expect(summary).toEqual(AiHealth.parse(summary));
    expect(summary).toEqual({
      sleepMin: { value: 370, baseline: 440 },
      hrvMs: { value: 48, baseline: 51 },
      restingHr: { value: 68, baseline: 60 },
    });
  });

  test.each([
    ['denied', 'empty'],
    ['missing', 'installRequired'],
    ['unsupported', 'unsupported'],
  ] as const)('stays disconnected in mode %s and resolves to %s', async (mode, expectedStatus) => {
    const { app, fakes, isConnected } = await createSubscriber();
    fakes.health.state.setState({ mode });

    expect(await connectHealth(app)).toBe(expectedStatus);
    expect(isConnected()).toBe(false);
  });

  test('opens the upgrade sheet for a free user and requests no permission', async () => {
    const { app, fakes } = await createTestApp();

    await connectHealth(app);

    expect(app.stores.premium.getState().isUpgradeSheetOpen).toBe(true);
    expect(fakes.health.state.getState().permissionRequestCount).toBe(0);
  });

  test('stores nothing when all data is deleted during the read', async () => {
    const { app, interruptNextRead, isConnected, countStoredDays } = await createSubscriber();
    interruptNextRead(() => deleteAllData(app));

    await connectHealth(app);

    expect(isConnected()).toBe(false);
    expect(await countStoredDays()).toBe(0);
  });
});

describe('disconnectHealth', () => {
  test('deletes the stored days', async () => {
    const { app, isConnected, countStoredDays } = await createConnectedSubscriber();

    await disconnectHealth(app);

    expect(isConnected()).toBe(false);
    expect(await countStoredDays()).toBe(0);
  });

  test('withdraws the consent to send health data', async () => {
    const { app } = await createConnectedSubscriber();
    await grantAiConsent(app, { health: 'allowed' });

    await disconnectHealth(app);

    expect(app.stores.ai.getState().consent).toEqual({ health: 'unasked' });
  });

  test('reports a failed deletion, which the next refresh completes', async () => {
    const { app, countStoredDays } = await createConnectedSubscriber();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.spyOn(app.database, 'write').mockRejectedValueOnce(new Error('disk I/O error'));

    await disconnectHealth(app);
    await refreshHealthDays(app);

    expect(app.stores.snackbar.getState().message?.text).toContain("couldn't be deleted");
    expect(await countStoredDays()).toBe(0);
  });
});

describe('refreshHealthDays', () => {
  test('keeps 29 days as time passes', async () => {
    const { app, fakes } = await createConnectedSubscriber();
    fakes.clock.advanceBy(DAY_MS);

    await refreshHealthDays(app);

    const days = await app.database.read(listHealthDays);
    expect([days.length, days.at(-1)?.localDate]).toEqual([29, '2027-04-14']);
  });

  test('notifies no query when the days are unchanged', async () => {
    const { app } = await createConnectedSubscriber();
    const { revision } = app.stores.journal.getState();

    await refreshHealthDays(app);

    expect(app.stores.journal.getState().revision).toBe(revision);
  });

  test.each([
    ['foreground', 2],
    ['background', 1],
  ] as const)('after a restart in the %s, the read count is %i', async (trigger, expectedCount) => {
    const { restartApp, getReadCount } = await createConnectedSubscriber();

    await synchronizeApp(await restartApp(), trigger);

    expect(getReadCount()).toBe(expectedCount);
  });

  test('reads nothing for a subscriber who has not connected', async () => {
    const { app, getReadCount } = await createSubscriber();

    await refreshHealthDays(app);

    expect(getReadCount()).toBe(0);
  });

  test('reads nothing after the subscription expires', async () => {
    const { app, fakes, getReadCount } = await createConnectedSubscriber();
    fakes.billing.expireSubscription();
    await refreshEntitlement(app);

    await refreshHealthDays(app);

    expect(getReadCount()).toBe(1);
  });

  test('deletes the stored days when the permission is withdrawn', async () => {
    const { app, fakes, countStoredDays } = await createConnectedSubscriber();
    fakes.health.state.setState({ mode: 'denied' });

    expect(await refreshHealthDays(app)).toBe('empty');
    expect(await countStoredDays()).toBe(0);
  });

  test('keeps the stored days when the read fails', async () => {
    const { app, fakes, countStoredDays } = await createConnectedSubscriber();
    fakes.health.state.setState({ mode: 'failing' });

    await expect(refreshHealthDays(app)).rejects.toThrow('unreadable');
    expect(await countStoredDays()).toBe(29);
  });

  test.each([
    ['a disconnection', disconnectHealth],
    ['the deletion of all data', deleteAllData],
  ])('stores nothing after %s during the read', async (_description, action) => {
    const { app, interruptNextRead, countStoredDays } = await createConnectedSubscriber();
    interruptNextRead(() => action(app));

    await refreshHealthDays(app);

    expect(await countStoredDays()).toBe(0);
  });
});
