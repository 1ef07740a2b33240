import { useStore } from 'zustand';

import type { AlertPermission } from '../../platform/alert-service';
import { useApp } from '../use-app';
import { useSetting } from '../use-settings';

/** The permission that keeps an enabled alert or the live status from showing; otherwise null. */
export function useMissingPermission(): Exclude<AlertPermission, 'granted'> | null {
  const permission = useStore(useApp().stores.alerts, (state) => state.permission);
  const alerts = useSetting('alerts');
  const isNeeded = useSetting('liveStatus') || Object.values(alerts).includes(true);
  return isNeeded && permission !== 'granted' ? permission : null;
}
