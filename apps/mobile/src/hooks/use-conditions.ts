import { buildSnapshot, type ConditionsSnapshot } from '@catkin/core/conditions';
import { getLocationKey } from '@catkin/core/location';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { refreshConditions } from '../services/conditions/refresh-conditions';
import { findCachedConditions } from '../services/current-state';
import { showSnackbar } from '../services/snackbar';
import { useApp } from './use-app';
import { useLocation, useSetting } from './use-settings';
import { useNowMs } from './use-time';

/** Null until the active location has conditions. */
export function useSnapshot(): ConditionsSnapshot | null {
  const location = useLocation();
  const cached = useStore(useApp().stores.conditions, ({ cache }) =>
    findCachedConditions(cache, location),
  );
  const allergens = useSetting('allergens');
  const nowMs = useNowMs();
  return useMemo(
    () => cached && buildSnapshot(cached, nowMs, allergens),
    [allergens, cached, nowMs],
  );
}

export function useIsOnline(): boolean {
  return useStore(useApp().stores.runtime, (state) => state.isOnline);
}

/** True in GPS mode once the location permission has been withdrawn. */
export function useIsLocationDenied(): boolean {
  const isDenied = useStore(useApp().stores.runtime, (state) => state.isLocationDenied);
  return useSetting('locationMode') === 'gps' && isDenied;
}

/** The state of the active location's request. */
export function useConditionsRequest() {
  const app = useApp();
  const location = useLocation();
  const key = location ? getLocationKey(location) : '';
  return {
    error: useStore(app.stores.conditions, ({ errors }) => errors[key] ?? null),
    isPending: useStore(app.stores.conditions, ({ requests }) => requests[key] !== undefined),
    retry: () => void refreshConditions(app, 'retry'),
  };
}

/** The `refresh` prop of `Screen`. */
export function usePullToRefresh() {
  const app = useApp();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    const result = await refreshConditions(app, 'retry');
    setIsRefreshing(false);
    if (result === 'upToDate') showSnackbar(app, { text: 'Up to date' });
  }

  return { isRefreshing, onRefresh: () => void handleRefresh() };
}
