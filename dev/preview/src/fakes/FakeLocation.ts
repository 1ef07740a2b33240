import type { LocationSource } from '@catkin/mobile/src/platform/location-source';
import { createStore } from 'zustand/vanilla';

export const LOCATION_MODES = ['precise', 'coarse', 'denied', 'unavailable'] as const;

interface FakeLocationState {
  mode: (typeof LOCATION_MODES)[number];
  lat: number;
  lon: number;
}

/** Starts in central Austin. */
export function createFakeLocation() {
  const state = createStore<FakeLocationState>(() => ({
    mode: 'precise',
    lat: 30.267153,
    lon: -97.743057,
  }));
  const hasPermission = () => Promise.resolve(state.getState().mode !== 'denied');
  const source: LocationSource = {
    requestPermission: hasPermission,
    hasPermission,
    getPosition() {
      const { mode, lat, lon } = state.getState();
      if (mode === 'precise') return Promise.resolve({ lat, lon });
      if (mode === 'coarse') return Promise.resolve({ lat: lat + 0.011, lon: lon + 0.013 });
      return Promise.reject(new Error(`no position in mode ${mode}`));
    },
  };
  return { ...source, state };
}
