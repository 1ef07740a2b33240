import { createStore } from 'zustand/vanilla';

interface AlertsState {
  isPermissionDenied: boolean;
}

export function createAlertsStore() {
  return createStore<AlertsState>(() => ({ isPermissionDenied: false }));
}
