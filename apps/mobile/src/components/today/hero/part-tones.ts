import type { ConditionsSnapshot } from '@catkin/core/conditions';
import type { ScorePart } from '@catkin/core/grade';

import type { Tone } from '../../../constants/colors';
import { getAqiTone, getUpiTone } from '../../../constants/tones';

function getWeatherTone(score: number): Tone {
  if (score === 100) return 'veryLow';
  if (score >= 80) return 'low';
  return score >= 60 ? 'moderate' : 'high';
}

export function getPartTone({ kind, score }: ScorePart, snapshot: ConditionsSnapshot): Tone {
  if (snapshot.stale || score === null) return 'none';
  switch (kind) {
    case 'pollen':
      // A full ring is good news, so UPI 0 is green here rather than the scale's gray.
      return getUpiTone(Math.max(snapshot.topAllergen?.upi ?? 0, 1));
    case 'air':
      return getAqiTone(snapshot.aqi.overall);
    case 'weather':
      return getWeatherTone(score);
  }
}
