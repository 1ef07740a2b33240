import { DAY_MS, formatUtcOffset, getEpochDay, HOUR_MS, shiftToLocalTime } from '../clock';
import { sampleRegionalAir, sampleRegionalWeather } from './atmosphere';
import { sampleRegionalPollen } from './pollen';
import { findScenario, type Scenario } from './scenarios';
import { clampValue, roundToTenth, sampleDailyCycle } from './signals';
import type { Coordinates, LocationModel } from './types';

/** `nowMs` defines a scenario's today. All other values depend on coordinates and time only. */
export function createLocationModel(location: Coordinates, nowMs: number): LocationModel {
  const scenario = findScenario(location);
  if (scenario === undefined) {
    return {
      samplePollen: (epochDay) => sampleRegionalPollen(location, epochDay),
      sampleAir: (timeMs) => sampleRegionalAir(location, timeMs),
      sampleWeather: (timeMs) => sampleRegionalWeather(location, timeMs),
    };
  }
  const { air } = scenario;
  return {
    samplePollen: createPollenSampler(scenario, nowMs),
    sampleAir: air && (() => air),
    sampleWeather: createWeatherSampler(scenario, nowMs),
  };
}

/** The provider dates pollen in UTC, so the scenario's first value belongs to the UTC today. */
function createPollenSampler(scenario: Scenario, nowMs: number): LocationModel['samplePollen'] {
  const { upisByPlant } = scenario;
  if (upisByPlant === null) return null;
  return (epochDay) =>
    sampleRegionalPollen(scenario, epochDay).map((sample) => {
      const upis = upisByPlant[sample.plant] ?? [];
      const upi = upis[clampValue(epochDay - getEpochDay(nowMs), 0, upis.length - 1)] ?? 0;
      return { ...sample, upi, inSeason: sample.inSeason || upi >= 2 };
    });
}

function createWeatherSampler(scenario: Scenario, nowMs: number): LocationModel['sampleWeather'] {
  const localNowMs = shiftToLocalTime(nowMs, formatUtcOffset(nowMs, scenario.timezone));
  const localMidnightMs = nowMs - (localNowMs % DAY_MS);
  return (timeMs) => {
    const afternoonLevel = sampleDailyCycle(scenario, timeMs, 15);
    return {
      tempC: sampleRegionalWeather(scenario, timeMs).tempC,
      humidity: Math.round(72 - 24 * afternoonLevel),
      windKph: roundToTenth(6 + 6 * afternoonLevel),
      pressureHpa: 1016,
      precipMm: 0,
      stormProb: 0,
      ...scenario.getWeather?.((timeMs - localMidnightMs) / HOUR_MS),
    };
  };
}
