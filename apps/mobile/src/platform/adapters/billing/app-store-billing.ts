import {
  getAppStoreEntitlement,
  getAppStorePurchaseResult,
  listAppStorePlans,
  PREMIUM_PRODUCT_IDS,
} from '@catkin/core/billing';

import type { AppStoreModule } from '../../../../modules/store-billing';
import type { BillingService } from '../../billing-service';

export function createAppStoreBilling(store: AppStoreModule): BillingService {
  const getEntitlement = async () => getAppStoreEntitlement(await store.getCurrentEntitlements());
  return {
    storeName: 'the App Store',
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    getPlans: async () => listAppStorePlans(await store.getProducts(PREMIUM_PRODUCT_IDS)),
    purchase: async (planId) => getAppStorePurchaseResult(await store.purchaseProduct(planId)),
    restore: async () => ((await store.syncTransactions()) ? getEntitlement() : null),
    getEntitlement,
    subscribe(listener) {
      const subscription = store.addListener('onPurchasesUpdated', listener);
      return () => subscription.remove();
    },
  };
}
