import type { AirQuality } from '../air';
import { HOUR_MS, type LocalDate, type LocalTime } from '../dates';
import type { ScorePartKind } from '../grade';
import type { Location } from '../location';
import type { PollenLevels } from '../pollen';
import type { Weather } from '../weather';

interface SourceState {
  status: 'ok' | 'stale' | 'unavailable' | 'not_covered';
  fetchedAt: string | null;
}

export interface ForecastDay extends PollenLevels {
  localDate: LocalDate;
  pollenMax: number | null;
  /** The peak of the day's hours. */
  stormProb: number | null;
}

export interface HourlyConditions {
  /** The start of the hour: RFC 3339 with the location's UTC offset. */
  time: string;
  pollenMax: number | null;
  aqi: AirQuality;
  weather: Weather;
}

/** The response of `GET /v1/conditions`. */
export interface Conditions {
  timezone: string;
  sources: Record<ScorePartKind, SourceState>;
  forecast: ForecastDay[];
  hourly: HourlyConditions[];
}

export interface CachedConditions {
  location: Location;
  receivedAt: string;
  conditions: Conditions;
}

export function getHourDate(hour: HourlyConditions): LocalDate {
  return hour.time.slice(0, 10);
}

export function getHourTime(hour: HourlyConditions): LocalTime {
  return hour.time.slice(11, 16);
}

export function getHourEndMs(hour: HourlyConditions): number {
  return Date.parse(hour.time) + HOUR_MS;
}

export function findHourAt(hourly: HourlyConditions[], instantMs: number): HourlyConditions | null {
  return (
    hourly.find((hour) => Date.parse(hour.time) <= instantMs && instantMs < getHourEndMs(hour)) ??
    null
  );
}
