import { createStore } from 'zustand/vanilla';

import type { CachedPollenMaps } from '../db/pollen-map/stored-pollen-maps';

interface PollenMapState {
  /** Null until the stored maps have been read. */
  maps: CachedPollenMaps | null;
  /** False until the first refresh has ended, with or without values. */
  hasSettled: boolean;
  /** The refresh in flight. */
  refresh: Promise<void> | null;
  /** When a request last failed. */
  failedAt: string | null;
}

export function createPollenMapStore() {
  return createStore<PollenMapState>(() => ({
    maps: null,
    hasSettled: false,
    refresh: null,
    failedAt: null,
  }));
}
