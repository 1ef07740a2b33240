import { Router, type RequestHandler } from 'express';
import { z } from 'zod';

import { DAY_MS, getEpochDay, HOUR_MS, type Clock } from '../clock';
import { createLocationModel } from '../model/location-model';
import type { LocationModel, WeatherSample } from '../model/types';
import { apiKeySchema, latSchema, lonSchema } from '../query-schemas';

const querySchema = z.object({
  latitude: latSchema,
  longitude: lonSchema,
  hourly: z.string().transform((list) => list.split(',')),
  past_days: z.coerce.number().int().min(0).max(92).default(0),
  forecast_days: z.coerce.number().int().min(0).max(16).default(7),
  timeformat: z.literal('unixtime'),
  timezone: z.literal('GMT'),
  models: z.literal('ncep_nbm_conus').optional(),
  apikey: apiKeySchema,
});

type Query = z.infer<typeof querySchema>;
type SampleVariables = (timeMs: number) => Record<string, number>;
interface Failure {
  status: number;
  reason: string;
}

/** Serves the Open-Meteo Air Quality API's wire format. */
export function createAirRouter(clock: Clock): Router {
  return Router().get('/v1/air-quality', createHourlyHandler(clock, selectAirVariables));
}

/** Serves the Open-Meteo Forecast API's wire format. */
export function createWeatherRouter(clock: Clock): Router {
  return Router().get('/v1/forecast', createHourlyHandler(clock, selectWeatherVariables));
}

function selectAirVariables({ sampleAir }: LocationModel): SampleVariables | Failure {
  if (sampleAir === null) return { status: 503, reason: 'The service is overloaded' };
  return (timeMs) => {
    const { pm25, o3, no2, so2, co } = sampleAir(timeMs);
    return {
      pm2_5: pm25,
      ozone: o3,
      nitrogen_dioxide: no2,
      sulphur_dioxide: so2,
      carbon_monoxide: co,
    };
  };
}

function selectWeatherVariables(
  { sampleWeather }: LocationModel,
  query: Query,
): SampleVariables | Failure {
  if (query.models !== undefined) {
    return isInContiguousUs(query)
      ? (timeMs) => ({ thunderstorm_probability: sampleWeather(timeMs).stormProb })
      : { status: 400, reason: 'No data is available for this location' };
  }
  return (timeMs) => {
    const sample = sampleWeather(timeMs);
    return {
      temperature_2m: sample.tempC,
      relative_humidity_2m: sample.humidity,
      wind_speed_10m: sample.windKph,
      pressure_msl: sample.pressureHpa,
      // The provider reports the total of the hour before the timestamp.
      precipitation: sampleWeather(timeMs - HOUR_MS).precipMm,
      weather_code: getWmoCode(sample),
    };
  };
}

function isInContiguousUs({ latitude, longitude }: Query): boolean {
  return latitude >= 24 && latitude <= 50 && longitude >= -125 && longitude <= -66;
}

/** Returns the WMO code for a thunderstorm (95), slight rain (61) or a mainly clear sky (1). */
function getWmoCode({ stormProb, precipMm }: WeatherSample): number {
  if (stormProb >= 50) return 95;
  return precipMm > 0 ? 61 : 1;
}

function createHourlyHandler(
  clock: Clock,
  selectVariables: (model: LocationModel, query: Query) => SampleVariables | Failure,
): RequestHandler {
  return (request, response) => {
    const { data: query, error } = querySchema.safeParse(request.query);
    if (error) return response.status(400).json({ error: true, reason: z.prettifyError(error) });

    const { latitude, longitude } = query;
    const result = selectVariables(
      createLocationModel({ lat: latitude, lon: longitude }, clock()),
      query,
    );
    if ('reason' in result) {
      return response.status(result.status).json({ error: true, reason: result.reason });
    }
    const hourly = buildHourlyColumns(query, clock(), result);
    return response.json({ latitude, longitude, utc_offset_seconds: 0, timezone: 'GMT', hourly });
  };
}

function buildHourlyColumns(query: Query, nowMs: number, sampleVariables: SampleVariables) {
  const startMs = (getEpochDay(nowMs) - query.past_days) * DAY_MS;
  const hourCount = (query.past_days + query.forecast_days) * 24;
  const timesMs = Array.from(
    { length: hourCount },
    (_, hourIndex) => startMs + hourIndex * HOUR_MS,
  );
  const rows = timesMs.map(sampleVariables);
  const columns = query.hourly.map((name) => [name, rows.map((row) => row[name] ?? null)] as const);
  return { time: timesMs.map((timeMs) => timeMs / 1000), ...Object.fromEntries(columns) };
}
