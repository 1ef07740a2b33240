import type { Location } from '@catkin/core/location';
import { getActiveLocation, type Settings } from '@catkin/core/settings';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { resolveFormatPreferences, type FormatPreferences } from '../format/format-preferences';
import { useApp } from './use-app';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useApp().stores.settings, (settings) => settings[key]);
}

export function useLocation(): Location | null {
  return useStore(useApp().stores.settings, useShallow(getActiveLocation));
}

export function useFormatPreferences(): FormatPreferences {
  const { device } = useApp();
  const units = useSetting('units');
  const timeFormat = useSetting('timeFormat');
  return useMemo(
    () => resolveFormatPreferences({ units, timeFormat }, device.getLocale()),
    [device, timeFormat, units],
  );
}
