import type { ConditionsSnapshot } from '@catkin/core/conditions';
import type { PollenTrend } from '@catkin/core/forecast';
import type {
  OutdoorCaution,
  OutdoorWindow,
  WindowsFactor,
  WindowsVerdict,
} from '@catkin/core/outdoors';

import { ALLERGEN_LABELS, getUpiLabel } from './labels';
import { capitalize, joinWords } from './text';

const NEEDS_FRESH_READING = 'Needs a fresh reading';

export const WINDOWS_ANSWER_LABELS: Record<WindowsVerdict['answer'], string> = {
  yes: 'Yes',
  no: 'No',
  unknown: "Can't tell",
};

export const TREND_LABELS: Record<PollenTrend, string> = {
  higher: 'Higher',
  same: 'The same',
  lower: 'Lower',
};

const CAUTION_LABELS: Record<OutdoorCaution, string> = {
  air: 'unhealthy air',
  storm: 'storms',
  rain: 'rain',
};

function describeBlocker(factor: WindowsFactor, { topAllergen, aqi }: ConditionsSnapshot): string {
  switch (factor) {
    case 'pollen':
      return topAllergen
        ? `${ALLERGEN_LABELS[topAllergen.allergen].toLowerCase()} is ${getUpiLabel(topAllergen.upi).toLowerCase()}`
        : 'pollen is up';
    case 'air':
      return `AQI is ${aqi.overall}`;
    case 'rain':
      return "it's raining";
  }
}

export function describeWindowsVerdict(
  verdict: WindowsVerdict,
  snapshot: ConditionsSnapshot,
): string {
  switch (verdict.answer) {
    case 'yes':
      return 'Your pollen is low and the air is clean';
    case 'no':
      return capitalize(
        joinWords(verdict.blockers.map((factor) => describeBlocker(factor, snapshot))),
      );
    case 'unknown':
      return snapshot.stale ? NEEDS_FRESH_READING : `Missing ${joinWords(verdict.missing)} data`;
  }
}

export function describeOutdoorWindow(
  window: OutdoorWindow | null,
  snapshot: ConditionsSnapshot,
): string {
  if (!window) return snapshot.stale ? NEEDS_FRESH_READING : 'Needs pollen and air data';
  if (window.cautions.length === 0) {
    return window.isTomorrow ? "Tomorrow's cleanest air" : 'Cleanest air left today';
  }
  const cautions = joinWords(window.cautions.map((caution) => CAUTION_LABELS[caution]));
  return `${window.isTomorrow ? 'Tomorrow, but' : 'Still'} watch for ${cautions}`;
}
