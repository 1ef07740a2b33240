import type { AlertType } from '@catkin/core/settings';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useApp } from '../../hooks/use-app';

const ROUTES: Record<AlertType, string> = {
  briefing: '/',
  pollen: '/pollen',
  air: '/air',
  pressure: '/',
  storm: '/forecast',
  weekly: '/journal',
  reminder: '/',
};

function openAlertRoute(type: AlertType): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(ROUTES[type]);
}

/** Opens the screen of a tapped alert, with only the tabs behind it. Mount it beside the navigator. */
export function AlertTapHandler() {
  const { alerts, stores } = useApp();
  useEffect(
    () =>
      alerts.subscribeToTaps((type) => {
        if (stores.settings.getState().onboarded) openAlertRoute(type);
      }),
    [alerts, stores],
  );
  return null;
}
