import { DEFAULT_SETTINGS } from '@catkin/core/settings';

import { storedConditions } from '../../db/stored-conditions';
import { storedSettings } from '../../db/stored-settings';
import type { AppContext } from '../app-context';
import { loadEntitlement } from '../billing/entitlement';
import { updateRenderedTime } from './rendered-time';

/**
 * Reads what Today's first paint needs, once. Resolves to false when the settings are unreadable;
 * they are then left as they are. An unreadable conditions cache is fetched again.
 */
export function loadApp(app: AppContext): Promise<boolean> {
  const { stores, keyValueStorage } = app;
  return app.queues.settings(async () => {
    if (stores.runtime.getState().loadStatus === 'ready') return true;
    try {
      const [settings, cache] = await Promise.all([
        storedSettings.read(keyValueStorage),
        storedConditions.read(keyValueStorage).catch(() => null),
        loadEntitlement(app),
      ]);
      stores.settings.setState(settings ?? DEFAULT_SETTINGS);
      stores.conditions.setState({ cache: cache ?? [] });
      updateRenderedTime(app);
      stores.runtime.setState({ loadStatus: 'ready' });
      return true;
    } catch (error) {
      console.warn('stored settings are unreadable', error);
      stores.runtime.setState({ loadStatus: 'failed' });
      return false;
    }
  });
}

/** Discards unreadable settings at the user's request. The journal is not touched. */
export async function resetSettings(app: AppContext): Promise<void> {
  await storedSettings.remove(app.keyValueStorage);
  await loadApp(app);
}
