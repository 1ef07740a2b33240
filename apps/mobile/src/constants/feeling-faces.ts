import type { Feeling } from '@catkin/core/journal';

/** SVG path data in a 24 × 24 view box. */
export const MOUTH_PATHS: Record<Feeling, string> = {
  good: 'M8 14.2q4 4.4 8 0',
  okay: 'M8.5 15.2h7',
  rough: 'M8.2 16.6q3.8-4.2 7.6 0',
};
