import type { AirQuality } from '../air';
import type { ConditionsSnapshot } from '../conditions';
import type { Grade } from '../grade';
import { getAllergenLevel, POLLEN_TYPES, type Allergen } from '../pollen';
import type { Weather } from '../weather';

export type HealthSummary = Record<
  'sleepMin' | 'hrvMs' | 'restingHr',
  { value: number | null; baseline: number | null }
>;

/** Everything that an AI request holds: enums and numbers. */
export interface AiSummary {
  allergens: Allergen[];
  grade: Grade | null;
  pollen: { allergen: Allergen; upi: number }[];
  aqi: AirQuality;
  weather: Omit<Weather, 'pressureHpa' | 'pressureChange12hHpa'>;
  health?: HealthSummary;
}

/** The selected allergens, then the remaining types. One without a value is left out. */
function listPollenLevels(snapshot: ConditionsSnapshot): AiSummary['pollen'] {
  return [...new Set([...snapshot.allergens, ...POLLEN_TYPES])].flatMap((allergen) => {
    const level = getAllergenLevel(snapshot, allergen);
    return level ? [{ allergen, upi: level.upi }] : [];
  });
}

/** Returns null for a stale snapshot, which must not be described as today. */
export function buildAiSummary(
  snapshot: ConditionsSnapshot,
  health: HealthSummary | null,
): AiSummary | null {
  if (snapshot.stale) return null;
  const { tempC, humidity, windKph, pressureChange24hHpa, precipMm, stormProb } = snapshot.weather;
  return {
    allergens: snapshot.allergens,
    grade: snapshot.grade,
    pollen: listPollenLevels(snapshot),
    aqi: snapshot.aqi,
    weather: { tempC, humidity, windKph, pressureChange24hHpa, precipMm, stormProb },
    ...(health && { health }),
  };
}
