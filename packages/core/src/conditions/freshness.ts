import { DAY_MS, MINUTE_MS } from '../dates';
import type { CachedConditions } from './conditions';

const MIN_REFRESH_INTERVAL_MS = 30 * MINUTE_MS;
export const STALE_AFTER_MS = DAY_MS;

/** The instant from which age counts: receipt, or the earliest fetch of a source marked stale. */
export function getFetchedAtMs({ receivedAt, conditions }: CachedConditions): number {
  const staleFetchTimes = Object.values(conditions.sources).flatMap(({ status, fetchedAt }) =>
    status === 'stale' && fetchedAt ? [Date.parse(fetchedAt)] : [],
  );
  return Math.min(Date.parse(receivedAt), ...staleFetchTimes);
}

export function isStale(cached: CachedConditions, nowMs: number): boolean {
  return nowMs - getFetchedAtMs(cached) > STALE_AFTER_MS;
}

/** Also true when `receivedAt` is in the future, so that a clock set back cannot block refreshes. */
export function isRefreshDue(cached: Pick<CachedConditions, 'receivedAt'>, nowMs: number): boolean {
  const elapsedMs = nowMs - Date.parse(cached.receivedAt);
  return elapsedMs < 0 || elapsedMs >= MIN_REFRESH_INTERVAL_MS;
}

/** True when a provider failed, in which case an explicit retry can give more data. */
export function hasFailedSource({ conditions }: CachedConditions): boolean {
  return Object.values(conditions.sources).some(
    ({ status }) => status === 'unavailable' || status === 'stale',
  );
}
