import { createStore } from 'zustand/vanilla';

interface PollenMapState {
  isLoading: boolean;
}

export function createPollenMapStore() {
  return createStore<PollenMapState>(() => ({ isLoading: false }));
}
