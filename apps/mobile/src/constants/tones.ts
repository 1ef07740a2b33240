import { getAqiCategory, isUnhealthyAqi, type AqiCategory } from '@catkin/core/air';
import type { ConditionsSnapshot } from '@catkin/core/conditions';
import type { Grade } from '@catkin/core/grade';
import type { Feeling } from '@catkin/core/journal';

import type { Tone } from './colors';

/** Mildest first. The first six are indexed by UPI. */
const SEVERITY_ORDER: Tone[] = [
  'none',
  'veryLow',
  'low',
  'moderate',
  'high',
  'veryHigh',
  'veryUnhealthy',
  'hazardous',
];

const GRADE_TONES: Record<Grade, Tone> = {
  'A+': 'veryLow',
  A: 'veryLow',
  B: 'low',
  C: 'moderate',
  D: 'high',
  F: 'veryHigh',
};

export const AQI_TONES: Record<AqiCategory, Tone> = {
  good: 'veryLow',
  moderate: 'moderate',
  unhealthyForSensitive: 'high',
  unhealthy: 'veryHigh',
  veryUnhealthy: 'veryUnhealthy',
  hazardous: 'hazardous',
};

export const FEELING_TONES: Record<Feeling, Tone> = {
  good: 'veryLow',
  okay: 'moderate',
  rough: 'veryHigh',
};

export function getUpiTone(upi: number | null): Tone {
  return SEVERITY_ORDER[upi ?? 0] ?? 'none';
}

export function getGradeTone(grade: Grade | null): Tone {
  return grade ? GRADE_TONES[grade] : 'none';
}

export function getAqiTone(aqi: number | null): Tone {
  return aqi === null ? 'none' : AQI_TONES[getAqiCategory(aqi)];
}

/** The grade's tone, or the AQI's when the air is unhealthy and worse. Gray when stale. */
export function getSnapshotTone({ stale, grade, aqi }: ConditionsSnapshot): Tone {
  if (stale) return 'none';
  const gradeTone = getGradeTone(grade);
  if (!isUnhealthyAqi(aqi.overall)) return gradeTone;
  const aqiTone = getAqiTone(aqi.overall);
  return SEVERITY_ORDER.indexOf(aqiTone) > SEVERITY_ORDER.indexOf(gradeTone) ? aqiTone : gradeTone;
}
