import { z } from 'zod';

import { airQualitySchema, type AirQuality } from '../air';
import { getLocalDate, toTimestamp } from '../dates';
import { computeScore, computeWeatherPenalty, getGrade, GRADES, type ScoreInputs } from '../grade';
import type { Location } from '../location';
import {
  ALLERGENS,
  findTopAllergen,
  getSelectedUpi,
  pollenLevelsSchema,
  type Allergen,
  type AllergenLevel,
  type PollenLevels,
} from '../pollen';
import { weatherSchema, type Weather } from '../weather';
import {
  findHourAt,
  type CachedConditions,
  type Conditions,
  type ForecastDay,
  type HourlyConditions,
} from './conditions';
import { getFetchedAtMs, isStale } from './freshness';

export const dailySnapshotSchema = pollenLevelsSchema.extend({
  /** Equals `localDate`: the journal stores one snapshot per date. */
  id: z.string(),
  localDate: z.iso.date(),
  fetchedAt: z.iso.datetime(),
  locationLabel: z.string(),
  /** The selection that `score` and `grade` were computed for. */
  allergens: z.array(z.enum(ALLERGENS)),
  aqi: airQualitySchema,
  /** The hour's weather, except `stormProb`, which is the day's peak. */
  weather: weatherSchema,
  score: z.int().min(0).max(100).nullable(),
  grade: z.enum(GRADES).nullable(),
});

/** The part of a snapshot that the journal stores. */
export type DailySnapshot = z.infer<typeof dailySnapshotSchema>;

/** Conditions at one instant, graded for the selected allergens. */
export interface ConditionsSnapshot extends DailySnapshot {
  /** The instant described: the requested one, or the instant of receipt when `stale`. */
  instantMs: number;
  stale: boolean;
  location: Location;
  sources: Conditions['sources'];
  topAllergen: AllergenLevel | null;
  currentHour: HourlyConditions | null;
  hourly: HourlyConditions[];
  /** From `localDate` onward. */
  forecast: ForecastDay[];
}

const NO_POLLEN: PollenLevels = {
  pollen: [],
  byType: { tree: null, grass: null, weed: null },
  estimated: false,
};
const NO_POLLUTANTS = { pm25: null, o3: null, no2: null, so2: null, co: null };
const NO_AIR_QUALITY: AirQuality = { ...NO_POLLUTANTS, overall: null, subAqi: NO_POLLUTANTS };
const NO_WEATHER: Weather = {
  tempC: null,
  humidity: null,
  windKph: null,
  pressureHpa: null,
  pressureChange12hHpa: null,
  pressureChange24hHpa: null,
  precipMm: null,
  stormProb: null,
};

export function getScoreInputs(snapshot: Omit<DailySnapshot, 'score' | 'grade'>): ScoreInputs {
  return {
    pollen: getSelectedUpi(snapshot, snapshot.allergens),
    air: snapshot.aqi.overall,
    weather: computeWeatherPenalty(snapshot.weather),
  };
}

/** Grades the day and hour that contain `instantMs`, whatever the age of `cached`. */
export function buildDailySnapshot(
  cached: CachedConditions,
  instantMs: number,
  allergens: readonly Allergen[],
): DailySnapshot {
  const { conditions, location } = cached;
  const localDate = getLocalDate(instantMs, location.timezone);
  const day = conditions.forecast.find((candidate) => candidate.localDate === localDate);
  const hour = findHourAt(conditions.hourly, instantMs);
  const { pollen, byType, estimated } = day ?? NO_POLLEN;

  const ungraded = {
    id: localDate,
    localDate,
    fetchedAt: toTimestamp(getFetchedAtMs(cached)),
    locationLabel: location.label,
    allergens: [...allergens],
    pollen,
    byType,
    estimated,
    aqi: hour?.aqi ?? NO_AIR_QUALITY,
    weather: { ...(hour?.weather ?? NO_WEATHER), stormProb: day?.stormProb ?? null },
  };
  const score = computeScore(getScoreInputs(ungraded));
  return { ...ungraded, score, grade: score === null ? null : getGrade(score) };
}

/** The one path from data to every surface. Stale conditions are graded under their own date. */
export function buildSnapshot(
  cached: CachedConditions,
  nowMs: number,
  allergens: readonly Allergen[],
): ConditionsSnapshot {
  const { sources, hourly, forecast } = cached.conditions;
  const stale = isStale(cached, nowMs);
  const instantMs = stale ? Math.min(Date.parse(cached.receivedAt), nowMs) : nowMs;
  const daily = buildDailySnapshot(cached, instantMs, allergens);
  return {
    ...daily,
    instantMs,
    stale,
    location: cached.location,
    sources,
    topAllergen: findTopAllergen(daily, allergens),
    currentHour: findHourAt(hourly, instantMs),
    hourly,
    forecast: forecast.filter((day) => day.localDate >= daily.localDate),
  };
}
