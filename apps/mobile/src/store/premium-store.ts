import type { Entitlement } from '@catkin/core/billing';
import { createStore } from 'zustand/vanilla';

export interface PremiumState {
  /** The last known value. Null before the first answer, and while secure storage is unreadable. */
  entitlement: Entitlement | null;
  /** Increases when a check starts or a value is set, so that an older check discards its result. */
  revision: number;
  hasCheckFailed: boolean;
  isUpgradeSheetOpen: boolean;
}

export function createPremiumStore() {
  return createStore<PremiumState>(() => ({
    entitlement: null,
    revision: 0,
    hasCheckFailed: false,
    isUpgradeSheetOpen: false,
  }));
}

export function selectIsPremium({ entitlement }: PremiumState): boolean {
  return entitlement?.premium ?? false;
}
