import type { LiveStatusContent } from '../src/platform/live-status';

export const LIVE_STATUS_CONTENT: LiveStatusContent = {
  grade: 'D',
  shortTitle: 'Grass 4',
  title: 'D · Grass 4 High',
  detail: 'Best time 7–9 AM',
  caption: 'Austin · Tuesday, April 13',
  expiredText: "Tuesday's pollen status has ended",
  expiresAtMs: Date.parse('2027-04-14T05:00Z'),
  tone: 'high',
};
