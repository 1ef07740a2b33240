import { hasFailedSource, isRefreshDue, type CachedConditions } from '@catkin/core/conditions';
import { toTimestamp } from '@catkin/core/dates';
import { getLocationKey, type Location } from '@catkin/core/location';
import { MAX_RECENT_PLACE_COUNT } from '@catkin/core/settings';

import { ApiError } from '../../api/api-error';
import { storedConditions } from '../../db/stored-conditions';
import type { AppContext } from '../app-context';
import {
  findCachedConditions,
  getActiveConditions,
  getLocation,
  watchForDeletion,
} from '../current-state';
import { recordSnapshots } from '../journal/record-snapshots';
import { updateRenderedTime } from '../lifecycle/rendered-time';
import { reportFailure } from '../snackbar';

/** The recent cities and the GPS position. */
const MAX_CACHED_LOCATION_COUNT = MAX_RECENT_PLACE_COUNT + 1;

export const STORE_FAILURE_TEXT = "Couldn't save the latest conditions on this phone.";

/** `timer` never repeats a failed request. `retry` lifts the limit when a source had failed. */
type RefreshTrigger = 'event' | 'timer' | 'retry';
type RefreshResult = 'requested' | 'upToDate';

function setRequestState(
  app: AppContext,
  key: string,
  request?: Promise<void>,
  error?: ApiError,
): void {
  app.stores.conditions.setState(({ requests, errors }) => ({
    requests: { ...requests, [key]: request },
    errors: { ...errors, [key]: error },
  }));
}

/** Shows `received` at once, then records the journal's snapshots and stores the cache. */
async function storeConditions(app: AppContext, received: CachedConditions): Promise<void> {
  const wasDeleted = watchForDeletion(app);
  const previousCache = app.stores.conditions.getState().cache;
  const replaced = findCachedConditions(previousCache, received.location);
  const others = previousCache.filter((cached) => cached !== replaced);
  app.stores.conditions.setState({
    cache: [received, ...others].slice(0, MAX_CACHED_LOCATION_COUNT),
  });

  try {
    if (getActiveConditions(app) === received) await recordSnapshots(app, received, replaced);
  } finally {
    if (!wasDeleted()) {
      await storedConditions.write(app.keyValueStorage, app.stores.conditions.getState().cache);
    }
  }
}

async function requestConditions(app: AppContext, location: Location): Promise<void> {
  const key = getLocationKey(location);
  const wasDeleted = watchForDeletion(app);
  try {
    const conditions = await app.api.getConditions(location);
    if (wasDeleted()) return;
    const receivedAt = toTimestamp(app.clock.getNowMs());
    updateRenderedTime(app);
    const saving = storeConditions(app, { location, receivedAt, conditions });
    setRequestState(app, key);
    await reportFailure(app, saving, STORE_FAILURE_TEXT);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (!wasDeleted()) setRequestState(app, key, undefined, error);
  }
}

function isRequestDue(app: AppContext, key: string, trigger: RefreshTrigger): boolean {
  if (trigger === 'timer' && app.stores.conditions.getState().errors[key]) return false;
  const cached = getActiveConditions(app);
  if (!cached || isRefreshDue(cached, app.clock.getNowMs())) return true;
  return trigger === 'retry' && hasFailedSource(cached);
}

/**
 * Fetches the active location's conditions, at most every 30 minutes. Concurrent calls share one
 * request, and its error goes to the store.
 */
export async function refreshConditions(
  app: AppContext,
  trigger: RefreshTrigger = 'event',
): Promise<RefreshResult> {
  const location = getLocation(app);
  if (!location) return 'upToDate';
  const key = getLocationKey(location);
  if (!isRequestDue(app, key, trigger)) return 'upToDate';

  const { requests, errors } = app.stores.conditions.getState();
  const request = requests[key] ?? requestConditions(app, location);
  setRequestState(app, key, request, errors[key]);
  await request;
  return 'requested';
}
