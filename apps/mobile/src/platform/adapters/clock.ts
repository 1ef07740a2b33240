import { getCalendars } from 'expo-localization';

import type { Clock } from '../device';

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  getTimezone: () => getCalendars()[0].timeZone ?? 'UTC',
};
