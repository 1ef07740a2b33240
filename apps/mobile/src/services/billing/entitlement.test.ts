import { NO_ENTITLEMENT, type StoreEntitlement } from '@catkin/core/billing';
import { DAY_MS } from '@catkin/core/dates';
import { waitFor } from '@testing-library/react-native';

import { createTestApp } from '../../../test/create-test-app';
import { grantPremium } from '../../../test/grant-premium';
import { silenceWarnings } from '../../../test/silence-warnings';
import { selectIsPremium } from '../../store/premium-store';
import type { AppContext } from '../app-context';
import { saveSettings } from '../settings/update-settings';
import { clearEntitlement, refreshEntitlement, watchEntitlement } from './entitlement';
import { purchasePlan } from './purchases';

beforeAll(silenceWarnings);

function isPremium(app: AppContext): boolean {
  return selectIsPremium(app.stores.premium.getState());
}

async function createSubscriberApp() {
  const testApp = await createTestApp();
  await grantPremium(testApp);
  return testApp;
}

test('a subscriber is premium once the app has loaded, before the store is asked', async () => {
  const { fakes, restartApp } = await createSubscriberApp();
  const getEntitlement = jest.spyOn(fakes.billing, 'getEntitlement');

  expect(isPremium(await restartApp())).toBe(true);
  expect(getEntitlement).not.toHaveBeenCalled();
});

test('a check after the expiry ends premium, also after a restart', async () => {
  const { app, fakes, restartApp } = await createSubscriberApp();
  fakes.clock.advanceBy(366 * DAY_MS);

  await refreshEntitlement(app);

  expect([isPremium(app), isPremium(await restartApp())]).toEqual([false, false]);
});

test('an offline check keeps the last entitlement, even past its expiry', async () => {
  const { app, fakes } = await createSubscriberApp();
  const { entitlement } = app.stores.premium.getState();
  fakes.clock.advanceBy(366 * DAY_MS);
  fakes.billing.state.setState({ isReachable: false });

  await refreshEntitlement(app);

  expect(app.stores.premium.getState()).toMatchObject({ entitlement, hasCheckFailed: true });
});

test('an entitlement that was unreadable at launch is read by the next check', async () => {
  const { fakes, restartApp } = await createSubscriberApp();
  jest.spyOn(fakes.secureStorage, 'getItem').mockRejectedValueOnce(new Error('phone is locked'));
  fakes.billing.state.setState({ isReachable: false });
  const app = await restartApp();

  await refreshEntitlement(app);

  expect(isPremium(app)).toBe(true);
});

test('a slow check does not undo a purchase that finished first', async () => {
  const { app, fakes } = await createTestApp();
  let answerCheck: (answer: StoreEntitlement) => void = () => undefined;
  const answer = new Promise<StoreEntitlement>((resolve) => (answerCheck = resolve));
  jest.spyOn(fakes.billing, 'getEntitlement').mockReturnValueOnce(answer);
  const check = refreshEntitlement(app);

  await purchasePlan(app, 'catkin.premium.yearly');
  answerCheck(NO_ENTITLEMENT);
  await check;

  expect(isPremium(app)).toBe(true);
});

test('clearEntitlement removes the stored value and discards a check in flight', async () => {
  const { app, restartApp } = await createSubscriberApp();

  await Promise.all([refreshEntitlement(app), clearEntitlement(app)]);

  expect((await restartApp()).stores.premium.getState().entitlement).toBeNull();
});

test('watchEntitlement applies a change that the store reports', async () => {
  const { app, fakes } = await createSubscriberApp();
  watchEntitlement(app);

  fakes.billing.expireSubscription();

  await waitFor(() => expect(isPremium(app)).toBe(false));
});

test('watchEntitlement finds the subscription again when onboarding ends', async () => {
  const { app, fakes } = await createTestApp({ settings: { onboarded: false } });
  fakes.billing.grantSubscription();
  watchEntitlement(app);

  await saveSettings(app, { onboarded: true });

  await waitFor(() => expect(isPremium(app)).toBe(true));
});
