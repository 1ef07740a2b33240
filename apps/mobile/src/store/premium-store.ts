import { createStore } from 'zustand/vanilla';

interface PremiumState {
  isPremium: boolean;
}

export function createPremiumStore() {
  return createStore<PremiumState>(() => ({ isPremium: false }));
}
