import { createAiApp } from '../../../test/create-ai-app';
import { silenceWarnings } from '../../../test/silence-warnings';
import { storedAiConsent } from '../../db/premium/stored-ai-consent';
import { storedSettings } from '../../db/stored-settings';
import { connectHealth, disconnectHealth } from '../health/health-connection';
import {
  closeConsentSheet,
  grantAiConsent,
  loadAiConsent,
  withdrawAiConsent,
  withdrawHealthConsent,
} from './ai-consent';
import { requestReading } from './request-reading';
import { watchAiAccess } from './watch-ai-access';

test('consent survives a restart', async () => {
  const app = await (await createAiApp()).restartApp();

  await loadAiConsent(app);

  expect(app.stores.ai.getState().consent).toEqual({ health: 'unasked' });
});

test('a reinstall, which keeps secure storage and loses the settings, clears consent', async () => {
  const { app, restartApp } = await createAiApp();
  await storedSettings.remove(app.keyValueStorage);
  const reinstalled = await restartApp();

  await loadAiConsent(reinstalled);

  expect(reinstalled.stores.ai.getState().consent).toBeNull();
  expect(await storedAiConsent.read(app.secureStorage)).toBeNull();
});

test('a withdrawal that cannot be stored is reported and holds until the app ends', async () => {
  silenceWarnings();
  const { app, fakes } = await createAiApp();
  jest.spyOn(fakes.secureStorage, 'removeItem').mockRejectedValueOnce(new Error('keychain error'));

  await withdrawAiConsent(app);
  await loadAiConsent(app);

  expect(app.stores.ai.getState().consent).toBeNull();
  expect(app.stores.snackbar.getState().message?.text).toContain("couldn't be saved");
});

test('no health data is sent under a consent given before health was connected', async () => {
  const { app, sendAiRequest } = await createAiApp();
  await connectHealth(app);

  await requestReading(app, 'decoder');

  expect(sendAiRequest.mock.lastCall?.[0]).toEqual(
    expect.not.objectContaining({ health: expect.anything() }),
  );
});

test('health data is sent once the consent covers it', async () => {
  const { app, sendAiRequest } = await createAiApp();
  await connectHealth(app);
  await grantAiConsent(app, { health: 'allowed' });

  await requestReading(app, 'decoder');

  expect(sendAiRequest.mock.lastCall?.[0].health?.restingHr).toEqual({ value: 68, baseline: 60 });
});

test('withdrawing health consent keeps AI on without health data', async () => {
  const { app, sendAiRequest } = await createAiApp();
  await connectHealth(app);
  await grantAiConsent(app, { health: 'allowed' });
  await withdrawHealthConsent(app, 'declined');

  await requestReading(app, 'decoder');

  expect(sendAiRequest.mock.lastCall?.[0]).not.toHaveProperty('health');
});

test('closing the sheet declines health data', async () => {
  const { app } = await createAiApp();
  await connectHealth(app);

  closeConsentSheet(app);

  expect(app.stores.ai.getState().consent).toEqual({ health: 'declined' });
});

test('a new health connection asks again after an earlier agreement', async () => {
  const { app } = await createAiApp();
  await connectHealth(app);
  await grantAiConsent(app, { health: 'allowed' });
  watchAiAccess(app);
  await disconnectHealth(app);
  expect(app.stores.ai.getState().isConsentSheetOpen).toBe(false);

  await connectHealth(app);

  expect(app.stores.ai.getState().isConsentSheetOpen).toBe(true);
});
