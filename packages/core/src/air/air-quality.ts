import { z } from 'zod';

export const POLLUTANTS = ['pm25', 'o3', 'no2', 'so2', 'co'] as const;
export type Pollutant = (typeof POLLUTANTS)[number];

const measurementSchema = z.number().min(0).nullable();
const byPollutantSchema = z.object({
  pm25: measurementSchema,
  o3: measurementSchema,
  no2: measurementSchema,
  so2: measurementSchema,
  co: measurementSchema,
});

/** Concentrations are in µg/m³; `overall` and `subAqi` are on the US AQI scale. */
export const airQualitySchema = byPollutantSchema.extend({
  overall: measurementSchema,
  subAqi: byPollutantSchema,
});
export type AirQuality = z.infer<typeof airQualitySchema>;

export const MAX_GOOD_AQI = 50;
export const MIN_UNHEALTHY_AQI = 101;

export const AQI_BANDS = [
  { category: 'good', maxAqi: MAX_GOOD_AQI },
  { category: 'moderate', maxAqi: MIN_UNHEALTHY_AQI - 1 },
  { category: 'unhealthyForSensitive', maxAqi: 150 },
  { category: 'unhealthy', maxAqi: 200 },
  { category: 'veryUnhealthy', maxAqi: 300 },
  { category: 'hazardous', maxAqi: 500 },
] as const;
export type AqiCategory = (typeof AQI_BANDS)[number]['category'];

export function getAqiCategory(aqi: number): AqiCategory {
  return AQI_BANDS.find((band) => aqi <= band.maxAqi)?.category ?? 'hazardous';
}

export function isUnhealthyAqi(aqi: number | null): aqi is number {
  return aqi !== null && aqi >= MIN_UNHEALTHY_AQI;
}
