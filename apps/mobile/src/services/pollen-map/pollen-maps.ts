import { isRefreshDue } from '@catkin/core/conditions';
import { toTimestamp } from '@catkin/core/dates';
import { POLLEN_TYPES, type PollenType } from '@catkin/core/pollen';

import { ApiError } from '../../api/api-error';
import { storedPollenMaps } from '../../db/pollen-map/stored-pollen-maps';
import type { AppContext } from '../app-context';
import { watchForDeletion } from '../current-state';
import { reportFailure } from '../snackbar';

/** `automatic` waits 30 minutes after a failure too. `retry` is the user's own request. */
type RefreshTrigger = 'automatic' | 'retry';

function listDueTypes(app: AppContext, trigger: RefreshTrigger): PollenType[] {
  const { maps, failedAt } = app.stores.pollenMap.getState();
  const isDueSince = (receivedAt?: string | null) =>
    !receivedAt || isRefreshDue({ receivedAt }, app.clock.getNowMs());

  if (!app.stores.runtime.getState().isOnline) return [];
  if (trigger === 'automatic' && !isDueSince(failedAt)) return [];
  return POLLEN_TYPES.filter((type) => isDueSince(maps?.[type]?.receivedAt));
}

/** Resolves to whether the store received a map. */
async function requestPollenMap(
  app: AppContext,
  type: PollenType,
  wasDeleted: () => boolean,
): Promise<boolean> {
  const store = app.stores.pollenMap;
  try {
    const { date, states } = await app.api.getPollenMap(type);
    if (wasDeleted()) return false;
    const receivedAt = toTimestamp(app.clock.getNowMs());
    store.setState(({ maps }) => ({ maps: { ...maps, [type]: { date, states, receivedAt } } }));
    return true;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (!wasDeleted()) store.setState({ failedAt: toTimestamp(app.clock.getNowMs()) });
    return false;
  }
}

async function updatePollenMaps(app: AppContext, trigger: RefreshTrigger): Promise<void> {
  const store = app.stores.pollenMap;
  const wasDeleted = watchForDeletion(app);
  if (!store.getState().maps) {
    // An unreadable cache is fetched again.
    const storedMaps = await storedPollenMaps.read(app.keyValueStorage).catch(() => null);
    if (wasDeleted()) return;
    store.setState({ maps: storedMaps ?? {} });
  }

  const results = await Promise.all(
    listDueTypes(app, trigger).map((type) => requestPollenMap(app, type, wasDeleted)),
  );
  if (wasDeleted()) return;
  store.setState({ hasSettled: true });

  const { maps } = store.getState();
  if (!maps || !results.includes(true)) return;
  const saving = storedPollenMaps.write(app.keyValueStorage, maps);
  await reportFailure(app, saving, "Couldn't save the map on this phone.");
}

/**
 * Fetches each type's map at most every 30 minutes. It fetches all three, so that changing the
 * type never waits for the network. Concurrent calls share one refresh.
 */
export function refreshPollenMaps(app: AppContext, trigger: RefreshTrigger): Promise<void> {
  const store = app.stores.pollenMap;
  const refresh =
    store.getState().refresh ??
    updatePollenMaps(app, trigger).finally(() => store.setState({ refresh: null }));
  store.setState({ refresh });
  return refresh;
}

export async function clearPollenMaps(app: AppContext): Promise<void> {
  app.stores.pollenMap.setState(app.stores.pollenMap.getInitialState());
  await storedPollenMaps.remove(app.keyValueStorage);
}
