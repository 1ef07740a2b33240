import { getAqiCategory, type AqiCategory } from '@catkin/core/air';
import type { ScorePartKind } from '@catkin/core/grade';
import type { Feeling, Symptom } from '@catkin/core/journal';
import type { Allergen } from '@catkin/core/pollen';

/** Stands in for a missing value where a number would be. */
export const NO_VALUE = '–';

export const POLLEN_CREDIT = 'Source: Includes pollen data from Google';
export const AIR_AND_WEATHER_CREDIT = 'Air and weather: Open-Meteo.com (CC BY 4.0) and CAMS';
export const WELLNESS_NOTICE =
  'Catkin gives general wellness information. It is not a medical device and does not diagnose or treat any condition.';

export const ALLERGEN_LABELS: Record<Allergen, string> = {
  tree: 'Tree',
  grass: 'Grass',
  weed: 'Weed',
  birch: 'Birch',
  oak: 'Oak',
  ash: 'Ash',
  elm: 'Elm',
  maple: 'Maple',
  juniper: 'Juniper',
  pine: 'Pine',
  alder: 'Alder',
  cottonwood: 'Cottonwood',
  hazel: 'Hazel',
  olive: 'Olive',
  cypress_pine: 'Cypress pine',
  japanese_cedar: 'Japanese cedar',
  japanese_cypress: 'Japanese cypress',
  ragweed: 'Ragweed',
  mugwort: 'Mugwort',
};

export const AQI_LABELS: Record<AqiCategory, string> = {
  good: 'Good',
  moderate: 'Moderate',
  unhealthyForSensitive: 'Unhealthy for sensitive groups',
  unhealthy: 'Unhealthy',
  veryUnhealthy: 'Very unhealthy',
  hazardous: 'Hazardous',
};

export const FEELING_LABELS: Record<Feeling, string> = {
  good: 'Good',
  okay: 'Okay',
  rough: 'Rough',
};

export const SYMPTOM_LABELS: Record<Symptom, string> = {
  nose: 'Nose',
  eyes: 'Eyes',
  throat: 'Throat',
  breathing: 'Breathing',
  head: 'Head',
  sleep: 'Sleep',
};

export const SCORE_PART_LABELS: Record<ScorePartKind, string> = {
  pollen: 'Pollen',
  air: 'Air',
  weather: 'Weather',
};

const UPI_LABELS = ['None', 'Very low', 'Low', 'Moderate', 'High', 'Very high'];

/** "High" */
export function getUpiLabel(upi: number | null): string {
  return (upi === null ? undefined : UPI_LABELS[upi]) ?? 'No data';
}

/** "4 High" */
export function formatUpi(upi: number | null): string {
  return upi === null ? getUpiLabel(null) : `${upi} ${getUpiLabel(upi)}`;
}

/** The category in at most two or three short words, for tiles, badges and widgets. */
export function getShortAqiLabel(aqi: number): string {
  const category = getAqiCategory(aqi);
  return category === 'unhealthyForSensitive' ? 'Unhealthy for some' : AQI_LABELS[category];
}
