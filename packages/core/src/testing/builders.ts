import {
  buildSnapshot,
  getHourDate,
  type CachedConditions,
  type ConditionsSnapshot,
  type ForecastDay,
  type HourlyConditions,
} from '../conditions';
import {
  addDays,
  getInstantAt,
  getLocalDate,
  getLocalTime,
  HOUR_MS,
  MINUTE_MS,
  toTimestamp,
} from '../dates';
import { buildLocation, type Place } from '../location';
import { getPollenType, isPollenType, ALLERGENS, POLLEN_TYPES, type Allergen } from '../pollen';
import type { Weather } from '../weather';

/** 10:00 on Tuesday, April 13 in Austin. */
export const TEST_NOW_MS = Date.parse('2027-04-13T15:00:00Z');

export const AUSTIN: Place = {
  name: 'Austin',
  stateCode: 'TX',
  countryCode: 'US',
  countryName: 'United States',
  lat: 30.27,
  lon: -97.74,
  timezone: 'America/Chicago',
};

export const CALM_WEATHER: Weather = {
  tempC: 21,
  humidity: 55,
  windKph: 10,
  pressureHpa: 1015,
  pressureChange12hHpa: 0,
  pressureChange24hHpa: 0,
  precipMm: 0,
  stormProb: 0,
};

/** UPI by allergen. Unlisted types are 0 and unlisted plants unreported; null means no data. */
type DayUpi = Partial<Record<Allergen, number>> | null;

interface HourValues {
  aqi?: number | null;
  weather?: Partial<Weather>;
}

export interface ConditionsOptions extends HourValues {
  place?: Place;
  receivedAtMs?: number;
  /** One value for all seven days, or one per day. Defaults to grass 4. */
  upi?: DayUpi | DayUpi[];
  /** Overrides for single hours, keyed by local `YYYY-MM-DDTHH:mm`. */
  hours?: Record<string, HourValues>;
}

export function buildForecastDay(
  localDate: string,
  upi: DayUpi,
  overrides: Partial<ForecastDay> = {},
): ForecastDay {
  const pollen = ALLERGENS.flatMap((allergen) => {
    const value = upi?.[allergen] ?? (upi && isPollenType(allergen) ? 0 : null);
    if (value === null) return [];
    const plant = isPollenType(allergen) ? null : allergen;
    return [{ type: getPollenType(allergen), plant, upi: value, inSeason: value > 0 }];
  });
  const findMax = (rows: typeof pollen) => (upi ? Math.max(...rows.map((row) => row.upi)) : null);
  const [tree = null, grass = null, weed = null] = POLLEN_TYPES.map((type) =>
    findMax(pollen.filter((row) => row.type === type)),
  );
  const byType = { tree, grass, weed };
  return {
    localDate,
    pollen,
    byType,
    pollenMax: findMax(pollen),
    estimated: false,
    stormProb: 0,
    ...overrides,
  };
}

function formatWithOffset(instantMs: number, timezone: string): string {
  const dateTime = `${getLocalDate(instantMs, timezone)}T${getLocalTime(instantMs, timezone)}:00`;
  const offsetMinutes = (Date.parse(`${dateTime}Z`) - instantMs) / MINUTE_MS;
  const offset = toTimestamp(Math.abs(offsetMinutes) * MINUTE_MS).slice(11, 16);
  return `${dateTime}${offsetMinutes < 0 ? '-' : '+'}${offset}`;
}

function buildHour(time: string, options: ConditionsOptions): HourlyConditions {
  const overrides = options.hours?.[time.slice(0, 16)];
  const { aqi = 40 } = { ...options, ...overrides };
  const others = { o3: null, no2: null, so2: null, co: null };
  return {
    time,
    pollenMax: null,
    aqi: {
      ...others,
      overall: aqi,
      pm25: aqi === null ? null : 7.2,
      subAqi: { ...others, pm25: aqi },
    },
    weather: { ...CALM_WEATHER, ...options.weather, ...overrides?.weather },
  };
}

/** Conditions as the server sends them. The defaults give grass 4, AQI 40 and calm: 56, D. */
export function buildCachedConditions(options: ConditionsOptions = {}): CachedConditions {
  const { place = AUSTIN, receivedAtMs = TEST_NOW_MS, upi = { grass: 4 } } = options;
  const { timezone } = place;
  const today = getLocalDate(receivedAtMs, timezone);

  const firstHourMs = Math.floor(getInstantAt(today, '00:00', timezone) / HOUR_MS) * HOUR_MS;
  const length = Math.ceil(
    (getInstantAt(addDays(today, 2), '00:00', timezone) - firstHourMs) / HOUR_MS,
  );
  const hours = Array.from({ length }, (_, index) =>
    buildHour(formatWithOffset(firstHourMs + index * HOUR_MS, timezone), options),
  );

  const forecast = (Array.isArray(upi) ? upi : Array<DayUpi>(7).fill(upi)).map((dayUpi, index) => {
    const localDate = addDays(today, index);
    const stormProbs = hours
      .filter((hour) => getHourDate(hour) === localDate)
      .flatMap((hour) => hour.weather.stormProb ?? []);
    const stormProb = stormProbs.length > 0 ? Math.max(...stormProbs) : null;
    return buildForecastDay(localDate, dayUpi, { stormProb });
  });
  const hourly = hours.map((hour) => ({
    ...hour,
    pollenMax: forecast.find((day) => day.localDate === getHourDate(hour))?.pollenMax ?? null,
  }));

  const receivedAt = toTimestamp(receivedAtMs);
  const source = { status: 'ok', fetchedAt: receivedAt } as const;
  const sources = { pollen: source, air: source, weather: source };
  return {
    location: buildLocation(place),
    receivedAt,
    conditions: { timezone, sources, forecast, hourly },
  };
}

export function buildTestSnapshot(
  options: ConditionsOptions & { nowMs?: number; allergens?: Allergen[] } = {},
): ConditionsSnapshot {
  const { nowMs = options.receivedAtMs ?? TEST_NOW_MS, allergens = ['grass'] } = options;
  return buildSnapshot(buildCachedConditions(options), nowMs, allergens);
}
