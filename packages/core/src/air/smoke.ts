import { convertConcentration } from './pollutants';

export type SmokeLevel = 'low' | 'moderate' | 'high';

const MAX_LOW_SMOKE_PM25 = 35.4;
const MAX_MODERATE_SMOKE_PM25 = 55.4;

/** `pm25` is in µg/m³. Returns null when it is missing. */
export function estimateSmokeLevel(pm25: number | null): SmokeLevel | null {
  if (pm25 === null) return null;
  const { value } = convertConcentration('pm25', pm25);
  if (value <= MAX_LOW_SMOKE_PM25) return 'low';
  return value <= MAX_MODERATE_SMOKE_PM25 ? 'moderate' : 'high';
}
