import { z } from 'zod';

import { isTimezone } from '../dates';

export interface Coordinates {
  lat: number;
  lon: number;
}

const latSchema = z.number().min(-90).max(90);
const lonSchema = z.number().min(-180).max(180);
const timezoneSchema = z.string().refine(isTimezone, 'timezone must be an IANA time zone name');

export const locationSchema = z.object({
  latRounded: latSchema,
  lonRounded: lonSchema,
  /** A city name, without its state or country. */
  label: z.string(),
  timezone: timezoneSchema,
  /** Null outside the US. */
  stateCode: z.string().nullable(),
});
export type Location = z.infer<typeof locationSchema>;

/** A city as settings store it. */
export const placeSchema = z.object({
  name: z.string(),
  stateCode: z.string().nullable(),
  countryCode: z.string(),
  countryName: z.string(),
  lat: latSchema,
  lon: lonSchema,
  timezone: timezoneSchema,
});
export type Place = z.infer<typeof placeSchema>;

/** Rounds to 2 decimals (about 1 km). Adding 0 turns −0 into 0. */
export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100 + 0;
}

export function buildLocation(
  place: Pick<Place, 'name' | 'stateCode' | 'lat' | 'lon' | 'timezone'>,
): Location {
  return {
    latRounded: roundCoordinate(place.lat),
    lonRounded: roundCoordinate(place.lon),
    label: place.name,
    timezone: place.timezone,
    stateCode: place.stateCode,
  };
}

/** Equal for two locations exactly when they make the same conditions request. */
export function getLocationKey({ latRounded, lonRounded, timezone }: Location): string {
  return `${latRounded},${lonRounded},${timezone}`;
}

/** About 5 km, half of the server's grid cell. Shorter moves keep the cached conditions. */
const MIN_MOVE_DEGREES = 0.05;

export function hasMoved(from: Location, to: Location): boolean {
  const distanceDegrees = Math.hypot(
    to.latRounded - from.latRounded,
    to.lonRounded - from.lonRounded,
  );
  return distanceDegrees >= MIN_MOVE_DEGREES || from.timezone !== to.timezone;
}
