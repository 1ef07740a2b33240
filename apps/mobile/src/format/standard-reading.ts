import { getAqiCategory, isUnhealthyAqi } from '@catkin/core/air';
import type { ConditionsSnapshot } from '@catkin/core/conditions';
import { listWeatherFactors, type WeatherFactorKind } from '@catkin/core/grade';

import { formatWeekday } from './dates';
import { ALLERGEN_LABELS, AQI_LABELS, getUpiLabel } from './labels';
import { listMissingParts } from './snapshot-text';
import { joinWords } from './text';

const WEATHER_PHRASES: Record<WeatherFactorKind, string> = {
  wind: 'strong wind',
  humidity: 'damp air',
  storm: 'possible thunderstorms',
  pressure: 'a swing in pressure',
};

function describePollen({ topAllergen, estimated }: ConditionsSnapshot): string | null {
  if (!topAllergen) return null;
  const verb = estimated ? 'is probably' : 'is';
  if (topAllergen.upi === 0) return `None of your pollen ${verb} in the air today.`;
  const level = getUpiLabel(topAllergen.upi).toLowerCase();
  return `${ALLERGEN_LABELS[topAllergen.allergen]} pollen ${verb} ${level} today.`;
}

function describeAir({ aqi }: ConditionsSnapshot): string | null {
  if (aqi.overall === null) return null;
  return `Air quality is ${AQI_LABELS[getAqiCategory(aqi.overall)].toLowerCase()}.`;
}

function describeWeather({ weather }: ConditionsSnapshot): string | null {
  const phrases = listWeatherFactors(weather)
    .filter(({ penalty }) => penalty > 0)
    .map(({ kind }) => WEATHER_PHRASES[kind]);
  return phrases.length > 0 ? `Expect ${joinWords(phrases)}.` : null;
}

function formatAdvice(snapshot: ConditionsSnapshot): string {
  const upi = snapshot.topAllergen?.upi ?? 0;
  const missingParts = listMissingParts(snapshot);
  if (isUnhealthyAqi(snapshot.aqi.overall)) return 'Keep the windows shut and time outside short.';
  if (upi >= 4) return 'Keep the windows shut if you can, and rinse off after time outside.';
  if (missingParts.length > 0)
    return `Without ${joinWords(missingParts)} data, this is only part of the picture.`;
  if (upi === 3) return 'You may notice it after a while outside, so sunglasses can help.';
  return describeWeather(snapshot)
    ? 'Keep an eye on the weather if you head out.'
    : 'It looks like a fine day to be outside.';
}

/** The morning reading that every user gets, from a template. */
export function formatStandardReading(snapshot: ConditionsSnapshot): string {
  if (snapshot.stale) {
    return `Your last reading is from ${formatWeekday(snapshot.localDate)}. Today's will be here as soon as fresh data arrives.`;
  }
  return [
    describePollen(snapshot),
    describeAir(snapshot),
    describeWeather(snapshot),
    formatAdvice(snapshot),
  ]
    .filter((sentence) => sentence !== null)
    .join(' ');
}
