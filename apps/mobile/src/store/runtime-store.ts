import { createStore } from 'zustand/vanilla';

interface RuntimeState {
  /** Whether settings and cached conditions are in memory. */
  loadStatus: 'loading' | 'ready' | 'failed';
  /** The instant that screens render. It advances each minute and on each synchronization. */
  nowMs: number;
  isOnline: boolean;
  /** True when GPS mode is on and the permission has been withdrawn. */
  isLocationDenied: boolean;
  /** Increases when all data is deleted, so that work in flight discards its result. */
  deletionCount: number;
}

export function createRuntimeStore(nowMs: number) {
  return createStore<RuntimeState>(() => ({
    loadStatus: 'loading',
    nowMs,
    isOnline: true,
    isLocationDenied: false,
    deletionCount: 0,
  }));
}
