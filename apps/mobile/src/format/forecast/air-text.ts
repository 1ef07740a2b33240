import {
  convertConcentration,
  findLeadingPollutant,
  type AirQuality,
  type AqiCategory,
  type Concentration,
  type Pollutant,
  type SmokeLevel,
} from '@catkin/core/air';
import type { AqiExtremes } from '@catkin/core/forecast';

import { formatHour } from '../dates';
import type { FormatPreferences } from '../format-preferences';

export const POLLUTANT_LABELS: Record<Pollutant, { short: string; long: string }> = {
  pm25: { short: 'PM2.5', long: 'fine particles' },
  o3: { short: 'Ozone', long: 'ozone' },
  no2: { short: 'NO₂', long: 'nitrogen dioxide' },
  so2: { short: 'SO₂', long: 'sulfur dioxide' },
  co: { short: 'CO', long: 'carbon monoxide' },
};

export const SMOKE_LABELS: Record<SmokeLevel, string> = {
  low: 'Low',
  moderate: 'Moderate',
  high: 'High',
};

export const AQI_GUIDANCE: Record<AqiCategory, string> = {
  good: 'Pollution is low right now.',
  moderate: "Most people won't notice it. A few may during long exercise outside.",
  unhealthyForSensitive: 'With asthma or a heart or lung condition, take it easy outside.',
  unhealthy: 'Anyone may feel this air. Keep time outside short and gentle.',
  veryUnhealthy: 'Move your plans indoors and keep the windows shut.',
  hazardous: 'Stay inside if you can, and follow local advice.',
};

const UNIT_LABELS: Record<Concentration['unit'], string> = {
  microgramsPerCubicMeter: 'µg/m³',
  ppb: 'ppb',
  ppm: 'ppm',
};

/** "15.0 µg/m³", "41 ppb". `micrograms` is in µg/m³. */
export function formatConcentration(pollutant: Pollutant, micrograms: number | null): string {
  if (micrograms === null) return 'No data';
  const { value, unit, decimalCount } = convertConcentration(pollutant, micrograms);
  return `${value.toFixed(decimalCount)} ${UNIT_LABELS[unit]}`;
}

/** "US AQI, led by fine particles" */
export function describeAqiSource(airQuality: AirQuality): string {
  const pollutant = findLeadingPollutant(airQuality);
  return pollutant ? `US AQI, led by ${POLLUTANT_LABELS[pollutant].long}` : 'US AQI';
}

export function describeAqiExtremes(
  { lowest, highest }: AqiExtremes,
  preferences: FormatPreferences,
): string {
  if (lowest.aqi === highest.aqi) return `Steady at ${lowest.aqi}.`;
  const formatExtreme = ({ aqi, localTime }: typeof lowest) =>
    `${aqi} at ${formatHour(localTime, preferences)}`;
  return `Lowest ${formatExtreme(lowest)}, highest ${formatExtreme(highest)}.`;
}
