import { useStore } from 'zustand';

import { selectIsPremium } from '../store/premium-store';
import { useApp } from './use-app';

export function useIsPremium(): boolean {
  return useStore(useApp().stores.premium, selectIsPremium);
}
