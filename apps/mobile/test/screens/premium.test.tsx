import { buildTestSnapshot } from '@catkin/core/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { LockedPreview } from '../../src/components/premium/LockedPreview';
import { StormSurgeBanner } from '../../src/components/premium/StormSurgeBanner';
import { SubscriptionSettingsGroup } from '../../src/components/premium/SubscriptionSettingsGroup';
import { UpgradeSheetHost } from '../../src/components/premium/UpgradeSheetHost';
import { AppText } from '../../src/components/ui/AppText';
import { refreshEntitlement, watchEntitlement } from '../../src/services/billing/entitlement';
import { createTestApp } from '../create-test-app';
import { grantPremium } from '../grant-premium';
import { renderComponent, renderRoute } from '../render-app';
import { silenceWarnings } from '../silence-warnings';

type TestApp = Awaited<ReturnType<typeof createTestApp>>;
type BillingState = ReturnType<TestApp['fakes']['billing']['state']['getState']>;

const STORM_SNAPSHOT = buildTestSnapshot({ weather: { stormProb: 60 } });

beforeAll(silenceWarnings);

async function renderUpgradeSheet(billingState: Partial<BillingState> = {}) {
  const testApp = await createTestApp();
  testApp.fakes.billing.state.setState(billingState);
  await renderComponent(
    testApp.app,
    <>
      <LockedPreview benefit="Learn your limit.">
        <AppText>Example value</AppText>
      </LockedPreview>
      <UpgradeSheetHost />
    </>,
  );
  await fireEvent.press(screen.getByTestId('upgrade-open'));
  return testApp;
}

async function pressSubscribe() {
  await screen.findByTestId('plan-year');
  await fireEvent.press(screen.getByTestId('upgrade-purchase'));
}

test('a locked preview hides its example from screen readers', async () => {
  await renderUpgradeSheet();

  expect(screen.queryByText('Example value')).toBeNull();
  expect(screen.getByText('Example value', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('the upgrade sheet buys the chosen plan at the price that it shows', async () => {
  const { fakes } = await renderUpgradeSheet();
  const purchase = jest.spyOn(fakes.billing, 'purchase');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Monthly, $3.99 a month' }));
  expect(screen.getByText(/Renews automatically at \$3\.99 a month/)).toBeOnTheScreen();

  await pressSubscribe();

  expect(await screen.findByText('Premium is unlocked')).toBeOnTheScreen();
  expect(purchase).toHaveBeenCalledWith('catkin.premium.monthly');
});

test('a cancelled purchase shows no error', async () => {
  await renderUpgradeSheet({ purchaseMode: 'cancel' });

  await pressSubscribe();

  expect(screen.getByTestId('upgrade-purchase')).toBeEnabled();
  expect(screen.queryByTestId('billing-notice')).toBeNull();
});

test('a pending purchase says so, and unlocks when the store approves it', async () => {
  const { app, fakes } = await renderUpgradeSheet({ purchaseMode: 'pend' });
  watchEntitlement(app);
  await pressSubscribe();
  expect(await screen.findByText('Your purchase is pending')).toBeOnTheScreen();

  await act(async () => fakes.billing.grantSubscription());

  expect(await screen.findByText('Premium is unlocked')).toBeOnTheScreen();
});

test('a refused purchase is shown and can be tried again', async () => {
  await renderUpgradeSheet({ purchaseMode: 'refuse' });

  await pressSubscribe();

  expect(await screen.findByText("The purchase didn't go through")).toBeOnTheScreen();
  expect(screen.getByTestId('upgrade-purchase')).toBeEnabled();
});

test('Subscribe and Restore are disabled while a slow store answers', async () => {
  const { fakes } = await renderUpgradeSheet();
  jest.spyOn(fakes.billing, 'purchase').mockReturnValue(new Promise(() => undefined));

  await pressSubscribe();

  expect(screen.getByTestId('upgrade-purchase')).toBeDisabled();
  expect(screen.getByTestId('upgrade-restore')).toBeDisabled();
});

test('Retry loads the plans after the store was unreachable', async () => {
  const { fakes } = await renderUpgradeSheet({ isReachable: false });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  fakes.billing.state.setState({ isReachable: true });

  await fireEvent.press(retryButton);

  expect(await screen.findByTestId('plan-year')).toBeChecked();
});

test.each([
  ['Premium is unlocked', { expiresAtMs: Date.parse('2028-01-01'), isRestoreRequired: true }],
  ['No subscription found', {}],
  ["Couldn't restore purchases", { isReachable: false }],
])('Restore shows "%s" for a store with %o', async (expected, billingState) => {
  await renderUpgradeSheet(billingState);

  await fireEvent.press(screen.getByTestId('upgrade-restore'));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("Settings opens the store's page for managing a subscription", async () => {
  const testApp = await createTestApp();
  await grantPremium(testApp);
  await renderComponent(testApp.app, <SubscriptionSettingsGroup />);

  await fireEvent.press(screen.getByTestId('subscription-manage'));

  const { device, billing } = testApp.fakes;
  expect(device.state.getState().openedUrls).toEqual([billing.managementUrl]);
});

test('Settings keeps the subscription and offers Retry after a failed check', async () => {
  const testApp = await createTestApp();
  await grantPremium(testApp);
  testApp.fakes.billing.state.setState({ isReachable: false });
  await refreshEntitlement(testApp.app);

  await renderComponent(testApp.app, <SubscriptionSettingsGroup />);

  expect(screen.getByText('Paid through April 12, 2028')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a subscriber sees the storm-surge notice', async () => {
  const testApp = await createTestApp();
  await grantPremium(testApp);

  await renderComponent(testApp.app, <StormSurgeBanner snapshot={STORM_SNAPSHOT} />);

  expect(screen.getByText('Thunderstorms and pollen')).toBeOnTheScreen();
  expect(screen.getByText(/60%\. Grass pollen is high/)).toBeOnTheScreen();
});

test('a free user sees the chance of a storm with the notice locked', async () => {
  const { app } = await createTestApp();

  await renderComponent(app, <StormSurgeBanner snapshot={STORM_SNAPSHOT} />);

  expect(screen.getByTestId('storm-surge-locked')).toHaveTextContent(/storm today is 60%/);
  expect(screen.queryByText(/Grass pollen/)).toBeNull();
});

test.each(['/journal', '/settings'])('%s locks nothing for a free user', async (url) => {
  const { app } = await createTestApp();

  await renderRoute(app, url);

  expect(await screen.findByRole('button', { name: /^(Export|Back up)/ })).toBeEnabled();
  expect(screen.queryByTestId('upgrade-open')).toBeNull();
});
