import { z } from 'zod';

const measurementSchema = z.number().nullable();

export const weatherSchema = z.object({
  tempC: measurementSchema,
  humidity: measurementSchema,
  windKph: measurementSchema,
  pressureHpa: measurementSchema,
  pressureChange12hHpa: measurementSchema,
  pressureChange24hHpa: measurementSchema,
  precipMm: measurementSchema,
  stormProb: measurementSchema,
});
export type Weather = z.infer<typeof weatherSchema>;

const MIN_LIKELY_STORM_PROB = 40;

export function isStormLikely(stormProb: number | null): stormProb is number {
  return stormProb !== null && stormProb >= MIN_LIKELY_STORM_PROB;
}

export function isRaining({ precipMm }: Weather): boolean {
  return precipMm !== null && precipMm > 0;
}

/** Rounds to 0.1 hPa, so that floating-point error never crosses a threshold. */
export function roundPressureChange(changeHpa: number): number {
  return (Math.sign(changeHpa) * Math.round(Math.abs(changeHpa) * 10)) / 10;
}
