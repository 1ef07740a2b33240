import { NO_ENTITLEMENT, type Plan, type StoreEntitlement } from '@catkin/core/billing';
import { DAY_MS, toTimestamp } from '@catkin/core/dates';
import type { BillingService } from '@catkin/mobile/src/platform/billing-service';
import type { Clock } from '@catkin/mobile/src/platform/device';
import { createStore } from 'zustand/vanilla';

export const PURCHASE_MODES = ['grant', 'pend', 'cancel', 'refuse'] as const;

interface FakeBillingState {
  /** The subscription is active until the clock passes this instant. It never renews. */
  expiresAtMs: number | null;
  /** Hides the subscription until `restore`, as on a phone that is not signed in. */
  isRestoreRequired: boolean;
  purchaseMode: (typeof PURCHASE_MODES)[number];
  isReachable: boolean;
  delayMs: number;
}

const MONTH_MS = 30 * DAY_MS;
const YEAR_MS = 365 * DAY_MS;

const PLANS: Plan[] = [
  {
    id: 'catkin.premium.monthly',
    displayPrice: '$3.99',
    price: 3.99,
    period: { unit: 'month', count: 1 },
  },
  {
    id: 'catkin.premium.yearly',
    displayPrice: '$24.99',
    price: 24.99,
    period: { unit: 'year', count: 1 },
  },
];

export function createFakeBilling(clock: Clock) {
  const state = createStore<FakeBillingState>(() => ({
    expiresAtMs: null,
    isRestoreRequired: false,
    purchaseMode: 'grant',
    isReachable: true,
    delayMs: 0,
  }));

  function grantSubscription({ durationMs = YEAR_MS, isRestoreRequired = false } = {}): void {
    state.setState({ expiresAtMs: clock.getNowMs() + durationMs, isRestoreRequired });
  }

  function expireSubscription(): void {
    state.setState({ expiresAtMs: null });
  }

  function readEntitlement(): StoreEntitlement {
    const { expiresAtMs, isRestoreRequired } = state.getState();
    const isActive = expiresAtMs !== null && expiresAtMs > clock.getNowMs() && !isRestoreRequired;
    return isActive ? { premium: true, expiresAt: toTimestamp(expiresAtMs) } : NO_ENTITLEMENT;
  }

  async function callStore<T>(respond: () => T): Promise<T> {
    const { delayMs, isReachable } = state.getState();
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (!isReachable) throw new Error('the fake store is unreachable');
    return respond();
  }

  const billing: BillingService = {
    storeName: 'the App Store',
    managementUrl: 'https://store.example/subscriptions',
    getPlans: () => callStore(() => PLANS),
    getEntitlement: () => callStore(readEntitlement),
    purchase: (planId) =>
      callStore(() => {
        const { purchaseMode } = state.getState();
        const plan = PLANS.find(({ id }) => id === planId);
        if (!plan || purchaseMode === 'refuse') throw new Error(`the fake store refused ${planId}`);
        if (purchaseMode === 'pend') return { status: 'pending' };
        if (purchaseMode === 'cancel') return { status: 'cancelled' };
        grantSubscription({ durationMs: plan.period.unit === 'year' ? YEAR_MS : MONTH_MS });
        return { status: 'purchased', entitlement: readEntitlement() };
      }),
    restore: () =>
      callStore(() => {
        state.setState({ isRestoreRequired: false });
        return readEntitlement();
      }),
    subscribe: (listener) => state.subscribe(() => listener()),
  };
  return { ...billing, state, grantSubscription, expireSubscription };
}
