import type { StormSurge } from '@catkin/core/storm-surge';

import { ALLERGEN_LABELS, getUpiLabel } from '../labels';
import { formatPercent } from '../units';

export function formatStormChance({ stormProb }: StormSurge): string {
  return `The chance of a storm today is ${formatPercent(stormProb)}.`;
}

export function formatStormSurge(surge: StormSurge, isEstimated: boolean): string {
  const { allergen, upi } = surge.topPollen;
  const verb = isEstimated ? 'is probably' : 'is';
  return [
    formatStormChance(surge),
    `${ALLERGEN_LABELS[allergen]} pollen ${verb} ${getUpiLabel(upi).toLowerCase()}, and storms can make it easier to breathe in.`,
    'Stay in with the windows shut as one passes.',
  ].join(' ');
}
