import { isStormLikely, roundPressureChange, type Weather } from '../weather';

export type WeatherFactorKind = 'storm' | 'humidity' | 'wind' | 'pressure';

export interface WeatherFactor {
  kind: WeatherFactorKind;
  /** Percent, km/h or hPa, by `kind`. Null when unavailable. */
  value: number | null;
  /** Points subtracted from the weather part's 100. */
  penalty: number;
}

function buildFactor(
  kind: WeatherFactorKind,
  value: number | null,
  penalty: number,
  exceedsThreshold: (value: number) => boolean,
): WeatherFactor {
  return { kind, value, penalty: value !== null && exceedsThreshold(value) ? penalty : 0 };
}

export function listWeatherFactors(weather: Weather): WeatherFactor[] {
  return [
    buildFactor('wind', weather.windKph, 15, (kph) => kph > 25),
    buildFactor('humidity', weather.humidity, 15, (percent) => percent > 80),
    buildFactor('storm', weather.stormProb, 20, isStormLikely),
    buildFactor(
      'pressure',
      weather.pressureChange24hHpa,
      10,
      (changeHpa) => Math.abs(roundPressureChange(changeHpa)) > 6,
    ),
  ];
}

/** Returns null without humidity or wind. Storm probability and pressure change are optional. */
export function computeWeatherPenalty(weather: Weather): number | null {
  if (weather.humidity === null || weather.windKph === null) return null;
  return listWeatherFactors(weather).reduce((sum, factor) => sum + factor.penalty, 0);
}
