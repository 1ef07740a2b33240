import { findNearestCity } from '@catkin/core/cities';
import {
  buildLocation,
  getLocationKey,
  hasMoved,
  type Location,
  type Place,
} from '@catkin/core/location';
import { MAX_RECENT_PLACE_COUNT, type Settings } from '@catkin/core/settings';

import { loadCityIndex } from '../../data/load-cities';
import type { AppContext } from '../app-context';
import { refreshConditions, STORE_FAILURE_TEXT } from '../conditions/refresh-conditions';
import { getActiveConditions, watchForDeletion } from '../current-state';
import { recordSnapshots } from '../journal/record-snapshots';
import { reportFailure } from '../snackbar';
import { updateSettings } from './update-settings';

export type GpsResult = 'located' | 'denied' | 'unavailable';

/** Days spent at the previous location keep its conditions in the journal. */
async function changeLocation(app: AppContext, change: Partial<Settings>): Promise<boolean> {
  const previous = getActiveConditions(app);
  if (!(await updateSettings(app, change))) return false;
  const recording = recordSnapshots(app, getActiveConditions(app), previous);
  void reportFailure(app, recording, STORE_FAILURE_TEXT);
  void refreshConditions(app);
  return true;
}

/** Resolves to false when the choice could not be stored. */
export function selectPlace(app: AppContext, place: Place): Promise<boolean> {
  const key = getLocationKey(buildLocation(place));
  const otherPlaces = app.stores.settings
    .getState()
    .recentPlaces.filter((recent) => getLocationKey(buildLocation(recent)) !== key);
  const recentPlaces = [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT);
  return changeLocation(app, { locationMode: 'manual', manualPlace: place, recentPlaces });
}

/** The rounded position, labeled with the nearest bundled city. Null without a position. */
async function readGpsLocation(app: AppContext): Promise<Location | null> {
  const position = await app.location.getPosition().catch(() => null);
  if (!position) return null;
  const city = findNearestCity(loadCityIndex(), position);
  return buildLocation({ ...city, ...position, timezone: app.clock.getTimezone() });
}

/** A position that arrives after the user has picked a city, or deleted all data, is discarded. */
export async function enableGps(app: AppContext): Promise<GpsResult> {
  const wasDeleted = watchForDeletion(app);
  const { recentPlaces } = app.stores.settings.getState();
  if (!(await app.location.requestPermission())) return 'denied';
  app.stores.runtime.setState({ isLocationDenied: false });
  const gpsLocation = await readGpsLocation(app);
  const wasCityPicked = app.stores.settings.getState().recentPlaces !== recentPlaces;
  if (!gpsLocation || wasCityPicked || wasDeleted()) return 'unavailable';

  const isSaved = await changeLocation(app, { locationMode: 'gps', gpsLocation });
  return isSaved ? 'located' : 'unavailable';
}

/**
 * Follows the phone in GPS mode, and after a move waits for the new location's conditions.
 * Never prompts; without a position the last one stays.
 */
export async function refreshGpsLocation(app: AppContext): Promise<void> {
  const isGpsMode = () => app.stores.settings.getState().locationMode === 'gps';
  if (!isGpsMode()) return;

  const wasDeleted = watchForDeletion(app);
  const hasPermission = await app.location.hasPermission();
  app.stores.runtime.setState({ isLocationDenied: !hasPermission });
  const gpsLocation = hasPermission ? await readGpsLocation(app) : null;
  if (!gpsLocation || wasDeleted() || !isGpsMode()) return;

  const previous = app.stores.settings.getState().gpsLocation;
  if (previous && !hasMoved(previous, gpsLocation)) return;
  if (await changeLocation(app, { gpsLocation })) await refreshConditions(app);
}
