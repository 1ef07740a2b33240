import type { MapLayer, MapValue } from '@catkin/core/forecast';

import { applyOpacity, type Palette } from '../../../constants/colors';
import { getUpiTone } from '../../../constants/tones';

const MIN_STALE_OPACITY = 0.25;
const STALE_OPACITY_PER_UPI = 0.15;
const OUT_OF_SEASON_OPACITY = 0.35;

/** Stale values are shades of gray. Typical seasons use the accent, which has no severity. */
export function getMapColor(value: MapValue, kind: MapLayer['kind'], colors: Palette): string {
  if (value === null) return colors.track;
  if (value === 'inSeason') return colors.accent;
  if (value === 'outOfSeason') return applyOpacity(colors.accent, OUT_OF_SEASON_OPACITY);
  return kind === 'stale'
    ? applyOpacity(colors.secondaryText, MIN_STALE_OPACITY + value * STALE_OPACITY_PER_UPI)
    : colors.tones[getUpiTone(value)].fill;
}
