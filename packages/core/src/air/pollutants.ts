import { POLLUTANTS, type AirQuality, type Pollutant } from './air-quality';

export interface Concentration {
  value: number;
  unit: 'microgramsPerCubicMeter' | 'ppb' | 'ppm';
  decimalCount: number;
}

type UnitConversion = Omit<Concentration, 'value'> & { microgramsPerUnit: number };

/** The units and precision of EPA's breakpoint table. The server uses the same factors. */
const CONVERSIONS: Record<Pollutant, UnitConversion> = {
  pm25: { unit: 'microgramsPerCubicMeter', microgramsPerUnit: 1, decimalCount: 1 },
  o3: { unit: 'ppb', microgramsPerUnit: 1.96, decimalCount: 0 },
  no2: { unit: 'ppb', microgramsPerUnit: 1.88, decimalCount: 0 },
  so2: { unit: 'ppb', microgramsPerUnit: 2.62, decimalCount: 0 },
  co: { unit: 'ppm', microgramsPerUnit: 1146, decimalCount: 1 },
};

/** Keeps floating-point error from truncating a value on a breakpoint to the step below. */
const EPSILON = 1e-6;

/** Converts from µg/m³ and truncates as the AQI does, so that value and sub-index agree. */
export function convertConcentration(pollutant: Pollutant, micrograms: number): Concentration {
  const { unit, microgramsPerUnit, decimalCount } = CONVERSIONS[pollutant];
  const stepsPerUnit = 10 ** decimalCount;
  const stepCount = Math.floor((micrograms / microgramsPerUnit) * stepsPerUnit + EPSILON);
  return { value: stepCount / stepsPerUnit, unit, decimalCount };
}

/** The pollutant whose sub-index is the overall AQI. Null when the AQI is missing or 0. */
export function findLeadingPollutant({ overall, subAqi }: AirQuality): Pollutant | null {
  if (!overall) return null;
  return POLLUTANTS.find((pollutant) => subAqi[pollutant] === overall) ?? null;
}
