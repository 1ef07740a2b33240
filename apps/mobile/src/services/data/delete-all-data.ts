import { storedConditions } from '../../db/stored-conditions';
import { storedSettings } from '../../db/stored-settings';
import { clearAiData } from '../ai/ai-consent';
import { clearAlerts } from '../alerts/clear-alerts';
import type { AppContext } from '../app-context';
import { clearEntitlement } from '../billing/entitlement';
import { clearPollenMaps } from '../pollen-map/pollen-maps';
import { hideSnackbar } from '../snackbar';
import { clearWidgets } from '../widgets/clear-widgets';

/** Resetting `onboarded` returns the app to onboarding. */
function clearSettings({ queues, stores, keyValueStorage }: AppContext): Promise<void> {
  return queues.settings(() => {
    stores.settings.setState(stores.settings.getInitialState());
    return storedSettings.remove(keyValueStorage);
  });
}

function clearConditions({ stores, keyValueStorage }: AppContext): Promise<void> {
  stores.conditions.setState(stores.conditions.getInitialState());
  return storedConditions.remove(keyValueStorage);
}

/**
 * Returns the app to a fresh install. A failed step stops no other; the call then rejects with an
 * `AggregateError` and can be repeated.
 */
export async function deleteAllData(app: AppContext): Promise<void> {
  app.stores.runtime.setState(({ deletionCount }) => ({
    deletionCount: deletionCount + 1,
    isLocationDenied: false,
  }));
  hideSnackbar(app);

  // Settings and conditions go first, so that nothing is fetched, scheduled or drawn from them again.
  const sourceResults = await Promise.allSettled([clearSettings(app), clearConditions(app)]);
  const otherResults = await Promise.allSettled([
    app.database.deleteFile(),
    app.files.deleteSharedFiles(),
    clearAiData(app),
    clearAlerts(app),
    clearEntitlement(app),
    clearPollenMaps(app),
    clearWidgets(app),
  ]);

  const errors = [...sourceResults, ...otherResults]
    .filter((result) => result.status === 'rejected')
    .map((result): unknown => result.reason);
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} deletion steps failed`);
}
