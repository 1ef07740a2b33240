import { STALE_AFTER_MS, type ConditionsSnapshot } from '../conditions';
import { addDays, getInstantAt } from '../dates';
import type { AllergenLevel } from '../pollen';
import { MIN_ALERT_UPI } from './alert';

export interface LiveStatusPlan {
  snapshot: ConditionsSnapshot;
  level: AllergenLevel;
  /** Local midnight, or the instant at which the data turns stale when that is earlier. */
  expiresAtMs: number;
}

/** Returns null unless `snapshot` is current and its selected UPI reaches `MIN_ALERT_UPI`. */
export function planLiveStatus(snapshot: ConditionsSnapshot): LiveStatusPlan | null {
  const { stale, topAllergen: level, localDate, location, fetchedAt } = snapshot;
  if (stale || !level || level.upi < MIN_ALERT_UPI) return null;
  const midnightMs = getInstantAt(addDays(localDate, 1), '00:00', location.timezone);
  const expiresAtMs = Math.min(midnightMs, Date.parse(fetchedAt) + STALE_AFTER_MS);
  return { snapshot, level, expiresAtMs };
}
