import { createStore } from 'zustand/vanilla';

import type { AlertPermission } from '../platform/alert-service';

interface AlertsState {
  /** Null until the system has been asked. */
  permission: AlertPermission | null;
}

export function createAlertsStore() {
  return createStore<AlertsState>(() => ({ permission: null }));
}
