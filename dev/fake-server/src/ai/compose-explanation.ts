import type { AiSummary } from '@catkin/mobile/src/api/generated/schemas';

const POLLUTANTS = [
  { key: 'pm25', name: 'fine particles', source: 'They come from traffic, cooking and smoke' },
  { key: 'o3', name: 'ozone', source: 'It forms in sunlight and usually peaks in the afternoon' },
  { key: 'no2', name: 'nitrogen dioxide', source: 'It comes mostly from traffic' },
  { key: 'so2', name: 'sulfur dioxide', source: 'It comes mostly from industry and shipping' },
  { key: 'co', name: 'carbon monoxide', source: 'It comes from engines and fires' },
] as const;

/** Composes an explanation of the air from the summary's numbers, in place of a language model. */
export function composeExplanation({ aqi: { overall, subAqi } }: AiSummary): string {
  if (overall === null)
    return 'There is no air quality reading right now. Try again a little later.';

  const leading = POLLUTANTS.find(({ key }) => subAqi[key] === overall);
  const cause = leading ? `, set by ${leading.name}. ${leading.source}` : '';
  return `Today's AQI is ${overall}${cause}. ${describeEffect(overall)} The AQI does not include pollen, so check both before you head out.`;
}

function describeEffect(aqi: number): string {
  if (aqi <= 50) return 'At this level the air is clean, and unlikely to add to how you feel.';
  if (aqi <= 100) return 'Most people will not notice this level, though sensitive airways may.';
  return 'At this level many people notice the air, so keep time outside short and unhurried.';
}
