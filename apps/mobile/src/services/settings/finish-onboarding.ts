import { NO_ALERTS } from '@catkin/core/settings';

import { requestAlertPermission } from '../alerts/alert-permission';
import type { AppContext } from '../app-context';
import { updateSettings } from './update-settings';

/** A denied permission keeps the alert choices; Settings then shows how to allow them. */
export async function finishOnboarding(
  app: AppContext,
  { enablesAlerts }: { enablesAlerts: boolean },
): Promise<void> {
  if (enablesAlerts) await requestAlertPermission(app);
  await updateSettings(
    app,
    enablesAlerts ? { onboarded: true } : { onboarded: true, alerts: NO_ALERTS },
  );
}
