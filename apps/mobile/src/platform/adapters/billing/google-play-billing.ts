import {
  findBasePlan,
  getPlayEntitlement,
  getPlayPurchaseResult,
  listPlayPlans,
  listUnacknowledgedTokens,
  PLAY_RESPONSE_CODES,
  PREMIUM_PRODUCT_IDS,
  type PlayOffer,
  type PlayPurchase,
} from '@catkin/core/billing';

import type { GooglePlayModule, PlayPurchasesUpdate } from '../../../../modules/store-billing';
import type { BillingService } from '../../billing-service';

/** A failure does not withhold the entitlement: the next query acknowledges again. */
async function acknowledgePurchases(store: GooglePlayModule, purchases: PlayPurchase[]) {
  for (const token of listUnacknowledgedTokens(purchases)) {
    await store
      .acknowledgePurchase(token)
      .catch((error: unknown) => console.warn('purchase could not be acknowledged', error));
  }
}

function runBillingFlow(store: GooglePlayModule, offer: PlayOffer): Promise<PlayPurchasesUpdate> {
  let subscription: { remove(): void };
  return new Promise<PlayPurchasesUpdate>((resolve, reject) => {
    subscription = store.addListener('onPurchasesUpdated', resolve);
    store.launchBillingFlow(offer.productId, offer.offerToken).then((responseCode) => {
      if (responseCode !== PLAY_RESPONSE_CODES.ok) resolve({ responseCode, purchases: [] });
    }, reject);
  }).finally(() => subscription.remove());
}

export function createGooglePlayBilling(store: GooglePlayModule): BillingService {
  async function getEntitlement() {
    const purchases = await store.queryPurchases();
    await acknowledgePurchases(store, purchases);
    return getPlayEntitlement(purchases);
  }

  return {
    storeName: 'Google Play',
    managementUrl: 'https://play.google.com/store/account/subscriptions',
    getPlans: async () => listPlayPlans(await store.queryOffers(PREMIUM_PRODUCT_IDS)),
    async purchase(planId) {
      const offer = findBasePlan(await store.queryOffers([planId]), planId);
      if (!offer) throw new Error(`product ${planId} has no base plan`);
      const update = await runBillingFlow(store, offer);
      const isOwned = update.responseCode === PLAY_RESPONSE_CODES.itemAlreadyOwned;
      const purchases = isOwned ? await store.queryPurchases() : update.purchases;
      await acknowledgePurchases(store, purchases);
      return getPlayPurchaseResult(update.responseCode, purchases);
    },
    restore: getEntitlement,
    getEntitlement,
    subscribe(listener) {
      const subscription = store.addListener('onPurchasesUpdated', listener);
      return () => subscription.remove();
    },
  };
}
