import type { AlertType } from '@catkin/core/settings';

/** The names of the switches, and of the notification channels on Android. */
export const ALERT_LABELS: Record<AlertType, string> = {
  briefing: 'Morning briefing',
  pollen: 'High pollen',
  air: 'Unhealthy air',
  pressure: 'Pressure drop',
  storm: 'Thunderstorms',
  weekly: 'Weekly summary',
  reminder: 'Check-in reminder',
};

export const LIVE_STATUS_LABEL = 'Live status';
