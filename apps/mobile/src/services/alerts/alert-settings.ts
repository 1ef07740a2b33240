import type { AlertType } from '@catkin/core/settings';

import type { AppContext } from '../app-context';
import { updateSettings } from '../settings/update-settings';
import { requestAlertPermission } from './alert-permission';

/** Onboarding prompts once, at its end, so its switches do not. */
async function requestMissingPermission(app: AppContext): Promise<void> {
  const isRequestable = app.stores.alerts.getState().permission === 'requestable';
  if (isRequestable && app.stores.settings.getState().onboarded) await requestAlertPermission(app);
}

export async function setAlertEnabled(
  app: AppContext,
  type: AlertType,
  isEnabled: boolean,
): Promise<void> {
  const isSaved = await updateSettings(app, ({ alerts }) => ({
    alerts: { ...alerts, [type]: isEnabled },
  }));
  if (isSaved && isEnabled) await requestMissingPermission(app);
}

export async function setLiveStatusEnabled(app: AppContext, isEnabled: boolean): Promise<void> {
  const isSaved = await updateSettings(app, { liveStatus: isEnabled });
  if (isSaved && isEnabled) await requestMissingPermission(app);
}
