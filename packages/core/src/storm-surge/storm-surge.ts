import type { ConditionsSnapshot } from '../conditions';
import { findTopAllergen, POLLEN_TYPES, type AllergenLevel } from '../pollen';
import { isStormLikely } from '../weather';

const MIN_SURGE_UPI = 3;

export interface StormSurge {
  stormProb: number;
  topPollen: AllergenLevel;
}

/** Considers every reported pollen type, selected or not. Null for a stale snapshot. */
export function findStormSurge(snapshot: ConditionsSnapshot): StormSurge | null {
  const { stormProb } = snapshot.weather;
  if (snapshot.stale || !isStormLikely(stormProb)) return null;
  const reportedTypes = POLLEN_TYPES.filter((type) => snapshot.byType[type] !== null);
  const topPollen = findTopAllergen(snapshot, reportedTypes);
  return topPollen && topPollen.upi >= MIN_SURGE_UPI ? { stormProb, topPollen } : null;
}
