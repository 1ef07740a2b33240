import type { Clock } from '@catkin/mobile/src/platform/device';

export function createFakeBilling(_clock: Clock) {
  return {};
}
