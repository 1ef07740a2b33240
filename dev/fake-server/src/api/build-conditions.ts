import type {
  Conditions,
  ForecastDay,
  HourlyConditions,
} from '@catkin/mobile/src/api/generated/schemas';
import { PollenType } from '@catkin/mobile/src/api/generated/schemas/pollenType.zod';

import {
  DAY_MS,
  formatEpochDay,
  formatUtcOffset,
  getEpochDay,
  HOUR_MS,
  shiftToLocalTime,
} from '../clock';
import { summarizeType } from '../model/pollen';
import { roundToTenth } from '../model/signals';
import type { LocationModel } from '../model/types';
import { buildAirQuality } from './build-air-quality';

export interface FetchState {
  status: 'ok' | 'stale';
  fetchedAtMs: number;
}

interface LocalHour {
  timeMs: number;
  epochDay: number;
  time: string;
}

const FORECAST_DAY_COUNT = 7;
const PROVIDER_DAY_COUNT = 5;
/** Covers the present even when the data was fetched two local dates ago. */
const HOURLY_DAY_COUNT = 3;

/** Builds a `GET /v1/conditions` response whose first day is the local date of the fetch. */
export function buildConditions(
  model: LocationModel,
  timezone: string,
  { status, fetchedAtMs }: FetchState,
): Conditions {
  const firstDay = getLocalHour(fetchedAtMs, timezone).epochDay;
  const candidateHours = Array.from({ length: (FORECAST_DAY_COUNT + 2) * 24 }, (_, hourIndex) =>
    getLocalHour((firstDay - 1) * DAY_MS + hourIndex * HOUR_MS, timezone),
  );
  const days = Array.from({ length: FORECAST_DAY_COUNT }, (_, dayIndex) => {
    const hours = candidateHours.filter((hour) => hour.epochDay === firstDay + dayIndex);
    const day: ForecastDay = {
      ...buildDayPollen(model, firstDay + dayIndex),
      estimated: model.samplePollen !== null && dayIndex >= PROVIDER_DAY_COUNT,
      stormProb: Math.max(...hours.map((hour) => model.sampleWeather(hour.timeMs).stormProb)),
    };
    return { day, hours };
  });

  const source = { status, fetchedAt: new Date(fetchedAtMs).toISOString() };
  return {
    timezone,
    sources: {
      pollen: model.samplePollen ? source : { ...source, status: 'not_covered' },
      air: model.sampleAir ? source : { status: 'unavailable', fetchedAt: null },
      weather: source,
    },
    forecast: days.map(({ day }) => day),
    hourly: days
      .slice(0, HOURLY_DAY_COUNT)
      .flatMap(({ day, hours }) => hours.map((hour) => buildHour(model, hour, day.pollenMax))),
  };
}

function getLocalHour(timeMs: number, timezone: string): LocalHour {
  const utcOffset = formatUtcOffset(timeMs, timezone);
  const localTimeMs = shiftToLocalTime(timeMs, utcOffset);
  const time = new Date(localTimeMs).toISOString().slice(0, 19) + utcOffset;
  return { timeMs, epochDay: getEpochDay(localTimeMs), time };
}

function buildDayPollen(
  { samplePollen }: LocationModel,
  epochDay: number,
): Omit<ForecastDay, 'estimated' | 'stormProb'> {
  const localDate = formatEpochDay(epochDay);
  if (samplePollen === null) {
    return {
      localDate,
      pollenMax: null,
      byType: { tree: null, grass: null, weed: null },
      pollen: [],
    };
  }
  const plants = samplePollen(epochDay);
  const totals = PollenType.options.map((type) => ({
    ...summarizeType(plants, type),
    plant: null,
  }));
  const getUpi = (type: PollenType) => summarizeType(plants, type).upi;
  return {
    localDate,
    pollenMax: Math.max(...totals.map((total) => total.upi)),
    byType: { tree: getUpi('tree'), grass: getUpi('grass'), weed: getUpi('weed') },
    pollen: [...totals, ...plants],
  };
}

function buildHour(
  { sampleAir, sampleWeather }: LocationModel,
  { timeMs, time }: LocalHour,
  pollenMax: number | null,
): HourlyConditions {
  const weather = sampleWeather(timeMs);
  const getPressureChange = (hourCount: number) =>
    roundToTenth(weather.pressureHpa - sampleWeather(timeMs - hourCount * HOUR_MS).pressureHpa);
  return {
    time,
    pollenMax,
    aqi: buildAirQuality(sampleAir?.(timeMs)),
    weather: {
      ...weather,
      pressureChange12hHpa: getPressureChange(12),
      pressureChange24hHpa: getPressureChange(24),
    },
  };
}
