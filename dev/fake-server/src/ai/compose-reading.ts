import type { AiSummary } from '@catkin/mobile/src/api/generated/schemas';

const LEVEL_NAMES = ['absent', 'very low', 'low', 'moderate', 'high', 'very high'];

/** Composes a morning reading from the summary's numbers, in place of a language model. */
export function composeReading(summary: AiSummary): string {
  const topPollen = summary.pollen
    .filter(({ allergen }) => summary.allergens.includes(allergen))
    .toSorted((left, right) => right.upi - left.upi)
    .at(0);
  const sentences = [
    describePollen(topPollen),
    describeAir(summary.aqi.overall),
    describeWeather(summary.weather),
    describeSleep(summary.health),
    suggestPlan(topPollen?.upi ?? null, summary.aqi.overall),
  ];
  return sentences.filter((sentence) => sentence !== null).join(' ');
}

function describePollen(reading: AiSummary['pollen'][number] | undefined): string {
  if (reading === undefined) return 'There is no reading for your pollens today.';
  if (reading.upi === 0) return 'None of your pollens are in the air today.';
  const name = reading.allergen.replace('_', ' ');
  return `Your main pollen today is ${name}, which is ${LEVEL_NAMES[reading.upi]} at ${reading.upi} out of 5.`;
}

function describeAir(aqi: number | null): string {
  if (aqi === null) return 'Air quality is unavailable right now.';
  if (aqi <= 50) return `The air itself is clean, with an AQI of ${aqi}.`;
  if (aqi <= 100) return `Air quality is moderate, with an AQI of ${aqi}.`;
  return `The air is unhealthy, with an AQI of ${aqi}.`;
}

function describeWeather({ stormProb, windKph, humidity }: AiSummary['weather']): string | null {
  if (stormProb !== null && stormProb >= 40) {
    return `There is a ${stormProb}% chance of thunderstorms, which can stir pollen up.`;
  }
  if (windKph !== null && windKph > 25) return 'A strong wind will carry pollen further.';
  if (humidity !== null && humidity > 80) return 'It is humid, so the day may feel heavy.';
  return null;
}

function describeSleep(health: AiSummary['health']): string | null {
  if (health === undefined) return null;
  const { value, baseline } = health.sleepMin;
  if (value === null || baseline === null) return null;
  return value < 0.9 * baseline
    ? 'You slept less than usual, so go easy on yourself.'
    : 'You slept at least as much as usual.';
}

function suggestPlan(upi: number | null, aqi: number | null): string | null {
  if (aqi !== null && aqi > 100) return 'Keep the windows shut and move exercise indoors.';
  if (upi !== null && upi >= 3) return 'Keep the windows shut, and rinse off after time outside.';
  return upi === null || aqi === null ? null : 'It looks like an easy day to be outside.';
}
