import type { NetworkMonitor } from '@catkin/mobile/src/platform/device';
import { createStore } from 'zustand/vanilla';

export const API_MODES = ['live', 'stale', 'failing', 'slow', 'invalid'] as const;

interface FakeNetworkState {
  isOnline: boolean;
  apiMode: (typeof API_MODES)[number];
}

export function createFakeNetwork() {
  const state = createStore<FakeNetworkState>(() => ({ isOnline: true, apiMode: 'live' }));
  const monitor: NetworkMonitor = {
    subscribe(listener) {
      listener(state.getState().isOnline);
      return state.subscribe(({ isOnline }) => listener(isOnline));
    },
  };
  return { ...monitor, state };
}

export type FakeNetwork = ReturnType<typeof createFakeNetwork>;
