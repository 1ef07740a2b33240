import {
  clampValue,
  getSeasonDistance,
  roundToTenth,
  sampleDailyCycle,
  sampleNoise,
} from './signals';
import type { AirSample, Coordinates, WeatherSample } from './types';

const WARMEST_DAY_OF_YEAR = 200;

/** Particles peak late in the afternoon, ozone after noon and traffic gases in the morning. */
export function sampleRegionalAir(location: Coordinates, timeMs: number): AirSample {
  const pollutionLevel = 1 + 0.4 * sampleNoise(location, timeMs / 2, 20);
  const trafficLevel = sampleDailyCycle(location, timeMs, 7);
  return {
    pm25: roundToTenth(pollutionLevel * (4 + 7 * sampleDailyCycle(location, timeMs, 16))),
    o3: Math.round(35 + 45 * pollutionLevel * sampleDailyCycle(location, timeMs, 14)),
    no2: roundToTenth(pollutionLevel * (9 + 22 * trafficLevel)),
    so2: roundToTenth(pollutionLevel * 4),
    co: Math.round(pollutionLevel * (220 + 140 * trafficLevel)),
  };
}

export function sampleRegionalWeather(location: Coordinates, timeMs: number): WeatherSample {
  const absoluteLat = Math.abs(location.lat);
  const seasonLevel = Math.cos(
    (Math.PI * getSeasonDistance(location, timeMs, WARMEST_DAY_OF_YEAR)) / 182.6,
  );
  const afternoonLevel = sampleDailyCycle(location, timeMs, 15);
  const cycloneLevel = sampleNoise(location, timeMs, 30);
  const tempC =
    28 - absoluteLat ** 2 / 150 + 0.28 * absoluteLat * seasonLevel + 9 * (afternoonLevel - 0.5);
  const rainLevel = Math.max(0, cycloneLevel - 0.65);
  return {
    tempC: roundToTenth(tempC),
    humidity: Math.round(72 - 26 * afternoonLevel + 14 * cycloneLevel),
    windKph: roundToTenth(9 + 7 * afternoonLevel + 6 * sampleNoise(location, timeMs, 40)),
    pressureHpa: roundToTenth(1015 - 4.5 * cycloneLevel),
    precipMm: roundToTenth(5 * rainLevel),
    stormProb: Math.round(clampValue(tempC * 9 * rainLevel * afternoonLevel, 0, 80)),
  };
}
