import type { AiSummary, HealthSummary } from '@catkin/core/ai';

import { ALLERGEN_LABELS } from '../labels';
import { formatAllergens } from '../snapshot-text';
import { capitalize } from '../text';

const NO_BREAK_SPACE = '\u00A0';

/** A label, a value and its unit. */
type Measurement = [string, number | null, string?];

/** Values stay in the units in which they are sent. */
function formatMeasurements(measurements: Measurement[]): string {
  const texts = measurements.flatMap(([label, value, unit = '']) =>
    value === null ? [] : [`${label}${NO_BREAK_SPACE}${value}${unit.replace(' ', NO_BREAK_SPACE)}`],
  );
  return texts.length > 0 ? capitalize(texts.join(', ')) : 'No data';
}

function formatAir({ overall, pm25, o3, no2, so2, co }: AiSummary['aqi']): string {
  const unit = ' µg/m³';
  return formatMeasurements([
    ['AQI', overall],
    ['PM2.5', pm25, unit],
    ['ozone', o3, unit],
    ['NO₂', no2, unit],
    ['SO₂', so2, unit],
    ['CO', co, unit],
  ]);
}

function formatWeather(weather: AiSummary['weather']): string {
  return formatMeasurements([
    ['temperature', weather.tempC, ' °C'],
    ['humidity', weather.humidity, '%'],
    ['wind', weather.windKph, ' km/h'],
    ['rain', weather.precipMm, ' mm'],
    ['storms', weather.stormProb, '%'],
    ['pressure change', weather.pressureChange24hHpa, ' hPa'],
  ]);
}

function listHealthRows({ sleepMin, hrvMs, restingHr }: HealthSummary) {
  const metrics = [
    { label: 'Sleep', unit: ' min', ...sleepMin },
    { label: 'Heart rate variability', unit: ' ms', ...hrvMs },
    { label: 'Resting heart rate', unit: ' bpm', ...restingHr },
  ];
  return metrics.map(({ label, unit, value, baseline }) => ({
    label,
    text: formatMeasurements([
      ['today', value, unit],
      ['usual', baseline, unit],
    ]),
  }));
}

/** The AI request body as labeled rows, health metrics first. */
export function listSummaryRows(summary: AiSummary): { label: string; text: string }[] {
  return [
    ...(summary.health ? listHealthRows(summary.health) : []),
    { label: 'Your allergens', text: capitalize(formatAllergens(summary.allergens)) },
    { label: 'Grade', text: summary.grade ?? 'No grade' },
    {
      label: 'Pollen',
      text: formatMeasurements(
        summary.pollen.map(({ allergen, upi }) => [ALLERGEN_LABELS[allergen].toLowerCase(), upi]),
      ),
    },
    { label: 'Air', text: formatAir(summary.aqi) },
    { label: 'Weather', text: formatWeather(summary.weather) },
  ];
}
