import { toTimestamp } from '../dates';
import { NO_ENTITLEMENT, type PurchaseResult, type StoreEntitlement } from './entitlement';
import { PREMIUM_PRODUCT_IDS, type BillingPeriod, type Plan } from './plans';

export interface AppStoreProduct {
  id: string;
  displayPrice: string;
  price: number;
  /** Absent when the product is not a subscription or its unit is unknown. */
  periodUnit?: BillingPeriod['unit'];
  periodCount?: number;
}

export interface AppStoreTransaction {
  productId: string;
  isVerified: boolean;
  isRevoked: boolean;
  expiresAtMs?: number;
}

export type AppStorePurchase =
  | { status: 'success'; transaction: AppStoreTransaction }
  | { status: 'pending' | 'userCancelled' | 'unknown' };

export function listAppStorePlans(products: AppStoreProduct[]): Plan[] {
  return products.flatMap(({ periodUnit: unit, periodCount: count, ...product }) =>
    unit && count ? [{ ...product, period: { unit, count } }] : [],
  );
}

/** Presence in `currentEntitlements` decides, because a grace period has a past expiry. */
export function getAppStoreEntitlement(transactions: AppStoreTransaction[]): StoreEntitlement {
  const valid = transactions.filter(
    ({ productId, isVerified, isRevoked }) =>
      isVerified && !isRevoked && PREMIUM_PRODUCT_IDS.includes(productId),
  );
  if (valid.length === 0) return NO_ENTITLEMENT;
  const expiries = valid.flatMap(({ expiresAtMs }) => expiresAtMs ?? []);
  return {
    premium: true,
    expiresAt: expiries.length > 0 ? toTimestamp(Math.max(...expiries)) : null,
  };
}

/** Throws for an unknown status and for a transaction that grants nothing. */
export function getAppStorePurchaseResult(purchase: AppStorePurchase): PurchaseResult {
  switch (purchase.status) {
    case 'userCancelled':
      return { status: 'cancelled' };
    case 'pending':
      return { status: 'pending' };
    case 'unknown':
      throw new Error('StoreKit returned an unknown purchase status');
    case 'success': {
      const entitlement = getAppStoreEntitlement([purchase.transaction]);
      if (entitlement.premium) return { status: 'purchased', entitlement };
      throw new Error(`transaction for ${purchase.transaction.productId} is unverified or revoked`);
    }
  }
}
