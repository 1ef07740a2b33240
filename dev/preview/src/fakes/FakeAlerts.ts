import type { Clock } from '@catkin/mobile/src/platform/device';

export function createFakeAlerts(_clock: Clock) {
  return { requestPermission: async () => true, schedule: async () => {}, cancel: async () => {} };
}
