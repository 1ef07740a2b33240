import type { AllergenLevel } from '../pollen';
import type { Weather } from '../weather';
import { computeTenthsLost } from './score';
import { listWeatherFactors, type WeatherFactorKind } from './weather-factors';

export type Driver = { tenthsLost: number } & (
  | { kind: 'pollen'; level: AllergenLevel }
  | { kind: 'air'; aqi: number }
  | { kind: WeatherFactorKind; value: number }
);

const DRIVER_COUNT = 3;

/** The known facts that cost most points. Ties keep the order pollen, air, weather. */
export function findDrivers(
  topAllergen: AllergenLevel | null,
  aqi: number | null,
  weather: Weather,
): Driver[] {
  const drivers: Driver[] = [];
  if (topAllergen) {
    const tenthsLost = computeTenthsLost('pollen', topAllergen.upi);
    drivers.push({ kind: 'pollen', level: topAllergen, tenthsLost });
  }
  if (aqi !== null) drivers.push({ kind: 'air', aqi, tenthsLost: computeTenthsLost('air', aqi) });
  for (const { kind, value, penalty } of listWeatherFactors(weather)) {
    if (value === null) continue;
    drivers.push({ kind, value, tenthsLost: computeTenthsLost('weather', penalty) });
  }
  return drivers.sort((a, b) => b.tenthsLost - a.tenthsLost).slice(0, DRIVER_COUNT);
}
