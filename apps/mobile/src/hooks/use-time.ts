import { getLocalDate, type LocalDate } from '@catkin/core/dates';
import { useStore } from 'zustand';

import { useApp } from './use-app';
import { useLocation } from './use-settings';

/** Renders again each minute. */
export function useNowMs(): number {
  return useStore(useApp().stores.runtime, (state) => state.nowMs);
}

export function useTimezone(): string {
  const { clock } = useApp();
  return useLocation()?.timezone ?? clock.getTimezone();
}

/** Renders again at local midnight. */
export function useToday(): LocalDate {
  const timezone = useTimezone();
  return useStore(useApp().stores.runtime, (state) => getLocalDate(state.nowMs, timezone));
}
