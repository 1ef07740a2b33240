import { NO_ENTITLEMENT, type PurchaseResult, type StoreEntitlement } from './entitlement';
import { PREMIUM_PRODUCT_IDS, type BillingPeriod, type Plan } from './plans';

/** Values of `BillingClient.BillingResponseCode`. */
export const PLAY_RESPONSE_CODES = { ok: 0, userCanceled: 1, itemAlreadyOwned: 7 } as const;

/** Values of `Purchase.PurchaseState`. */
export const PLAY_PURCHASE_STATES = { purchased: 1, pending: 2 } as const;

const MICROS_PER_UNIT = 1_000_000;
const PERIOD_UNITS: Partial<Record<string, BillingPeriod['unit']>> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

export interface PlayOffer {
  productId: string;
  /** Null for a base plan. */
  offerId: string | null;
  offerToken: string;
  /** `billingPeriod` is an ISO 8601 duration, such as `P1M`. */
  pricingPhases: { formattedPrice: string; priceAmountMicros: number; billingPeriod: string }[];
}

export interface PlayPurchase {
  purchaseToken: string;
  productIds: string[];
  purchaseState: number;
  isAcknowledged: boolean;
}

function parseBillingPeriod(duration: string): BillingPeriod | null {
  const [, digits, letter = ''] = /^P([1-9]\d*)([DWMY])$/.exec(duration) ?? [];
  const unit = PERIOD_UNITS[letter];
  return unit ? { unit, count: Number(digits) } : null;
}

/** Promotional offers are left out, so that the price shown is the price charged. */
export function findBasePlan(offers: PlayOffer[], productId: string): PlayOffer | undefined {
  return offers.find((offer) => offer.productId === productId && offer.offerId === null);
}

export function listPlayPlans(offers: PlayOffer[]): Plan[] {
  return PREMIUM_PRODUCT_IDS.flatMap((id) => {
    const phase = findBasePlan(offers, id)?.pricingPhases.at(-1);
    const period = phase && parseBillingPeriod(phase.billingPeriod);
    if (!period) return [];
    const price = phase.priceAmountMicros / MICROS_PER_UNIT;
    return [{ id, displayPrice: phase.formattedPrice, price, period }];
  });
}

function listPremiumPurchases(purchases: PlayPurchase[], state: number): PlayPurchase[] {
  return purchases.filter(
    ({ purchaseState, productIds }) =>
      purchaseState === state && productIds.some((id) => PREMIUM_PRODUCT_IDS.includes(id)),
  );
}

/** Google Play refunds these after three days. A pending purchase must not be acknowledged. */
export function listUnacknowledgedTokens(purchases: PlayPurchase[]): string[] {
  return listPremiumPurchases(purchases, PLAY_PURCHASE_STATES.purchased)
    .filter(({ isAcknowledged }) => !isAcknowledged)
    .map(({ purchaseToken }) => purchaseToken);
}

export function getPlayEntitlement(purchases: PlayPurchase[]): StoreEntitlement {
  const isPurchased = listPremiumPurchases(purchases, PLAY_PURCHASE_STATES.purchased).length > 0;
  return isPurchased ? { premium: true, expiresAt: null } : NO_ENTITLEMENT;
}

/** Throws when the flow ended with neither a purchase, a pending one nor a cancellation. */
export function getPlayPurchaseResult(
  responseCode: number,
  purchases: PlayPurchase[],
): PurchaseResult {
  if (responseCode === PLAY_RESPONSE_CODES.userCanceled) return { status: 'cancelled' };
  const entitlement = getPlayEntitlement(purchases);
  if (entitlement.premium) return { status: 'purchased', entitlement };
  if (listPremiumPurchases(purchases, PLAY_PURCHASE_STATES.pending).length > 0) {
    return { status: 'pending' };
  }
  throw new Error(`billing flow ended without a purchase, responseCode ${responseCode}`);
}
