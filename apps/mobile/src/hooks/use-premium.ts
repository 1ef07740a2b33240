import { useStore } from 'zustand';

import { useApp } from './use-app';

export function useIsPremium(): boolean {
  return useStore(useApp().stores.premium, (state) => state.isPremium);
}
