import { AQI_BANDS } from './air-quality';

/** The position of `aqi`, in [0, 1], on a scale that gives every band the same length. */
export function getAqiScalePosition(aqi: number): number {
  let minAqi = 0;
  for (const [index, { maxAqi }] of AQI_BANDS.entries()) {
    if (aqi <= maxAqi) return (index + (aqi - minAqi) / (maxAqi - minAqi)) / AQI_BANDS.length;
    minAqi = maxAqi;
  }
  return 1;
}
