import {
  buildDailySnapshot,
  isStale,
  type CachedConditions,
  type DailySnapshot,
} from '../conditions';
import { getInstantAt, getLocalDate } from '../dates';
import { hasPollenData } from '../forecast';
import type { Allergen } from '../pollen';

const MIDDAY = '12:00';

/** 0 for missing pollen, 1 for an estimate, 2 for a reported value. */
function getPollenRank(snapshot: DailySnapshot): number {
  if (!hasPollenData(snapshot)) return 0;
  return snapshot.estimated ? 1 : 2;
}

function hasData(snapshot: DailySnapshot): boolean {
  const { aqi, weather } = snapshot;
  return hasPollenData(snapshot) || aqi.overall !== null || weather.humidity !== null;
}

/** A midday snapshot of each date that `cached` covers and that ended before `nowMs`. */
export function buildElapsedSnapshots(
  cached: CachedConditions,
  nowMs: number,
  allergens: readonly Allergen[],
): DailySnapshot[] {
  const { timezone } = cached.location;
  const today = getLocalDate(nowMs, timezone);
  return cached.conditions.forecast
    .filter(({ localDate }) => localDate < today)
    .map(({ localDate }) => getInstantAt(localDate, MIDDAY, timezone))
    .map((middayMs) => buildDailySnapshot(cached, middayMs, allergens))
    .filter(hasData);
}

/** Null for stale conditions: a check-in would fix them, although a refresh can still arrive. */
export function buildCurrentSnapshot(
  cached: CachedConditions,
  nowMs: number,
  allergens: readonly Allergen[],
): DailySnapshot | null {
  if (isStale(cached, nowMs)) return null;
  const snapshot = buildDailySnapshot(cached, nowMs, allergens);
  return hasData(snapshot) ? snapshot : null;
}

/** False when `candidate` has weaker pollen data, or is older or ungraded for the same location. */
export function canReplaceSnapshot(stored: DailySnapshot, candidate: DailySnapshot): boolean {
  if (getPollenRank(candidate) < getPollenRank(stored)) return false;
  if (candidate.locationLabel !== stored.locationLabel) return true;
  const losesGrade = stored.grade !== null && candidate.grade === null;
  return !losesGrade && Date.parse(candidate.fetchedAt) >= Date.parse(stored.fetchedAt);
}
