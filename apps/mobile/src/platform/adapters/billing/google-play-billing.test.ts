import {
  PLAY_PURCHASE_STATES,
  PLAY_RESPONSE_CODES,
  type PlayOffer,
  type PlayPurchase,
} from '@catkin/core/billing';

import type { GooglePlayModule, PlayPurchasesUpdate } from '../../../../modules/store-billing';
import { silenceWarnings } from '../../../../test/silence-warnings';
import { createGooglePlayBilling } from './google-play-billing';

const PRODUCT_ID = 'catkin.premium.monthly';
const BILLING_UNAVAILABLE_CODE = 3;
const PHASE = { formattedPrice: '$3.99', priceAmountMicros: 3_990_000, billingPeriod: 'P1M' };
const OFFERS: PlayOffer[] = [
  { productId: PRODUCT_ID, offerId: 'trial', offerToken: 'trial-token', pricingPhases: [] },
  { productId: PRODUCT_ID, offerId: null, offerToken: 'base-token', pricingPhases: [PHASE] },
];
const PURCHASE: PlayPurchase = {
  purchaseToken: 'purchase-token',
  productIds: [PRODUCT_ID],
  purchaseState: PLAY_PURCHASE_STATES.purchased,
  isAcknowledged: false,
};
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: PLAY_PURCHASE_STATES.pending };

interface StoreOptions {
  owned?: PlayPurchase[];
  launchCode?: number;
  update?: PlayPurchasesUpdate;
}

function setUpBilling({ owned = [], launchCode = PLAY_RESPONSE_CODES.ok, update }: StoreOptions) {
  const listeners = new Set<(update: PlayPurchasesUpdate) => void>();
  const store = {
    queryOffers: async () => OFFERS,
    launchBillingFlow: jest.fn(async () => {
      if (update) setTimeout(() => listeners.forEach((listener) => listener(update)));
      return launchCode;
    }),
    queryPurchases: async () => owned,
    acknowledgePurchase: jest.fn(async () => undefined),
    addListener(_event, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  } satisfies GooglePlayModule;
  return { store, listeners, billing: createGooglePlayBilling(store) };
}

test('getPlans lists base plans and leaves out promotional offers', async () => {
  expect(await setUpBilling({}).billing.getPlans()).toEqual([
    { id: PRODUCT_ID, displayPrice: '$3.99', price: 3.99, period: { unit: 'month', count: 1 } },
  ]);
});

test('purchase buys the base plan and acknowledges it', async () => {
  const { billing, store } = setUpBilling({ update: { responseCode: 0, purchases: [PURCHASE] } });

  expect(await billing.purchase(PRODUCT_ID)).toMatchObject({ status: 'purchased' });
  expect(store.launchBillingFlow).toHaveBeenCalledWith(PRODUCT_ID, 'base-token');
  expect(store.acknowledgePurchase).toHaveBeenCalledWith('purchase-token');
});

test('a pending purchase is not acknowledged', async () => {
  const update = { responseCode: 0, purchases: [PENDING_PURCHASE] };
  const { billing, store } = setUpBilling({ update });

  expect(await billing.purchase(PRODUCT_ID)).toEqual({ status: 'pending' });
  expect(store.acknowledgePurchase).not.toHaveBeenCalled();
});

test('a cancelled purchase resolves', async () => {
  const update = { responseCode: PLAY_RESPONSE_CODES.userCanceled, purchases: [] };

  expect(await setUpBilling({ update }).billing.purchase(PRODUCT_ID)).toEqual({
    status: 'cancelled',
  });
});

test('purchase of an owned product grants premium', async () => {
  const launchCode = PLAY_RESPONSE_CODES.itemAlreadyOwned;
  const { billing } = setUpBilling({ launchCode, owned: [PURCHASE] });

  expect(await billing.purchase(PRODUCT_ID)).toMatchObject({ status: 'purchased' });
});

test('a flow that cannot start rejects and leaves no listener', async () => {
  const { billing, listeners } = setUpBilling({ launchCode: BILLING_UNAVAILABLE_CODE });

  await expect(billing.purchase(PRODUCT_ID)).rejects.toThrow('responseCode 3');
  expect(listeners.size).toBe(0);
});

test('getEntitlement acknowledges only the unacknowledged purchases', async () => {
  const acknowledged = { ...PURCHASE, purchaseToken: 'old-token', isAcknowledged: true };
  const { billing, store } = setUpBilling({ owned: [acknowledged, PURCHASE] });

  await billing.getEntitlement();

  expect(store.acknowledgePurchase.mock.calls).toEqual([['purchase-token']]);
});

test('a failed acknowledgement does not withhold premium', async () => {
  silenceWarnings();
  const { billing, store } = setUpBilling({ owned: [PURCHASE] });
  store.acknowledgePurchase.mockRejectedValue(new Error('service unavailable'));

  expect(await billing.getEntitlement()).toEqual({ premium: true, expiresAt: null });
});

test('a pending purchase grants no entitlement', async () => {
  const { billing } = setUpBilling({ owned: [PENDING_PURCHASE] });

  expect((await billing.getEntitlement()).premium).toBe(false);
});
