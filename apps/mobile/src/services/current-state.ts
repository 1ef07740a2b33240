import {
  buildSnapshot,
  type CachedConditions,
  type ConditionsSnapshot,
} from '@catkin/core/conditions';
import { getLocalDate, type LocalDate } from '@catkin/core/dates';
import { getLocationKey, type Location } from '@catkin/core/location';
import { getActiveLocation } from '@catkin/core/settings';

import { resolveFormatPreferences, type FormatPreferences } from '../format/format-preferences';
import type { AppContext } from './app-context';

export function findCachedConditions(
  cache: CachedConditions[],
  location: Location | null,
): CachedConditions | null {
  const key = location && getLocationKey(location);
  return cache.find((cached) => getLocationKey(cached.location) === key) ?? null;
}

export function getLocation(app: AppContext): Location | null {
  return getActiveLocation(app.stores.settings.getState());
}

/** The zone of the active location, or the phone's before one is chosen. */
export function getTimezone(app: AppContext): string {
  return getLocation(app)?.timezone ?? app.clock.getTimezone();
}

export function getToday(app: AppContext): LocalDate {
  return getLocalDate(app.clock.getNowMs(), getTimezone(app));
}

export function getActiveConditions(app: AppContext): CachedConditions | null {
  return findCachedConditions(app.stores.conditions.getState().cache, getLocation(app));
}

/** Null when the active location has no cached conditions. */
export function getSnapshot(
  app: AppContext,
  instantMs = app.clock.getNowMs(),
): ConditionsSnapshot | null {
  const cached = getActiveConditions(app);
  return cached && buildSnapshot(cached, instantMs, app.stores.settings.getState().allergens);
}

export function getFormatPreferences(app: AppContext): FormatPreferences {
  return resolveFormatPreferences(app.stores.settings.getState(), app.device.getLocale());
}

/** Call before slow work. The returned function tells whether all data was deleted since. */
export function watchForDeletion({ stores }: AppContext): () => boolean {
  const { deletionCount } = stores.runtime.getState();
  return () => stores.runtime.getState().deletionCount !== deletionCount;
}
