import type { Clock } from '@catkin/mobile/src/platform/device';

export function createFakeVoice(_clock: Clock) {
  return {};
}
