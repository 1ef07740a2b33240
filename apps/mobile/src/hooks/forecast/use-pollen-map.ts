import { selectMapLayer, type MapLayer } from '@catkin/core/forecast';
import type { PollenType } from '@catkin/core/pollen';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { refreshPollenMaps } from '../../services/pollen-map/pollen-maps';
import { useApp } from '../use-app';
import { useIsOnline } from '../use-conditions';
import { useNowMs, useTimezone } from '../use-time';

/** Keeps the maps current while the screen has focus. Null until the first values or failure. */
export function useMapLayer(type: PollenType): MapLayer | null {
  const app = useApp();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const nowMs = useNowMs();
  const timezone = useTimezone();
  const map = useStore(app.stores.pollenMap, ({ maps }) => maps?.[type]);
  const hasSettled = useStore(app.stores.pollenMap, (state) => state.hasSettled);

  useEffect(() => {
    if (isFocused) void refreshPollenMaps(app, 'automatic');
  }, [app, isFocused, isOnline, nowMs]);

  return useMemo(
    () => (map || hasSettled ? selectMapLayer(map, type, nowMs, timezone) : null),
    [hasSettled, map, nowMs, timezone, type],
  );
}
