import type { Clock } from '@catkin/mobile/src/platform/device';

export function createFakeWidgets(_clock: Clock) {
  return {};
}
