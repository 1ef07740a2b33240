import type { FormatPreferences } from './format-preferences';

const KM_PER_MILE = 1.609344;

export function formatWind(windKph: number, { usesUsUnits }: FormatPreferences): string {
  return usesUsUnits ? `${Math.round(windKph / KM_PER_MILE)} mph` : `${Math.round(windKph)} km/h`;
}

export function formatPercent(percent: number): string {
  return `${Math.round(percent)}%`;
}

/** "+7.0 hPa", "−0.4 hPa". */
export function formatPressureChange(changeHpa: number): string {
  const magnitude = Math.abs(changeHpa).toFixed(1);
  if (magnitude === '0.0') return '0 hPa';
  return `${changeHpa < 0 ? '−' : '+'}${magnitude} hPa`;
}
