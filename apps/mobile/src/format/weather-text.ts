import type { WeatherFactorKind } from '@catkin/core/grade';

import type { FormatPreferences } from './format-preferences';
import { formatPercent, formatPressureChange, formatWind } from './units';

export const WEATHER_FACTOR_LABELS: Record<WeatherFactorKind, string> = {
  wind: 'Wind',
  humidity: 'Humidity',
  storm: 'Storms',
  pressure: 'Pressure',
};

const MAX_CALM_WIND_KPH = 12;
const MIN_MILD_HUMIDITY = 30;

export function formatWeatherValue(
  kind: WeatherFactorKind,
  value: number,
  preferences: FormatPreferences,
): string {
  if (kind === 'wind') return formatWind(value, preferences);
  return kind === 'pressure' ? formatPressureChange(value) : formatPercent(value);
}

/** One word for `value`. `isPenalized` tells whether it costs points. */
export function getWeatherWord(
  kind: WeatherFactorKind,
  value: number,
  isPenalized: boolean,
): string {
  switch (kind) {
    case 'wind':
      if (isPenalized) return 'Windy';
      return value <= MAX_CALM_WIND_KPH ? 'Calm' : 'Breezy';
    case 'humidity':
      if (isPenalized) return 'Humid';
      return value < MIN_MILD_HUMIDITY ? 'Dry' : 'Mild';
    case 'storm':
      return isPenalized ? 'Possible' : 'Unlikely';
    case 'pressure':
      if (!isPenalized) return 'Steady';
      return value < 0 ? 'Falling' : 'Rising';
  }
}
