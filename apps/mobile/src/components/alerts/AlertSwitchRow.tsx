import { MIN_ALERT_UPI, REMINDER_TIME, WEEKLY_SUMMARY_TIME } from '@catkin/core/alerts';
import { MIN_UNHEALTHY_AQI } from '@catkin/core/air';
import type { AlertType } from '@catkin/core/settings';

import { ALERT_LABELS } from '../../format/alerts/alert-labels';
import { formatHour } from '../../format/dates';
import { useApp } from '../../hooks/use-app';
import { useFormatPreferences, useSetting } from '../../hooks/use-settings';
import { setAlertEnabled } from '../../services/alerts/alert-settings';
import type { IconName } from '../ui/Icon';
import { SwitchRow } from '../ui/lists/SwitchRow';

const ICONS: Record<AlertType, IconName> = {
  briefing: 'sunny-outline',
  pollen: 'flower-outline',
  air: 'cloud-outline',
  pressure: 'speedometer-outline',
  storm: 'thunderstorm-outline',
  weekly: 'calendar-outline',
  reminder: 'moon-outline',
};

export function AlertSwitchRow({ type }: { type: AlertType }) {
  const app = useApp();
  const alerts = useSetting('alerts');
  const morningTime = useSetting('morningTime');
  const preferences = useFormatPreferences();
  const hints: Record<AlertType, string> = {
    briefing: `Your grade at ${formatHour(morningTime, preferences)}`,
    pollen: `Yours reaches ${MIN_ALERT_UPI} of 5`,
    air: `The AQI reaches ${MIN_UNHEALTHY_AQI}`,
    pressure: 'A sharp fall in 12 hours',
    storm: 'An hour ahead of time',
    weekly: `Sundays at ${formatHour(WEEKLY_SUMMARY_TIME, preferences)}`,
    reminder: `At ${formatHour(REMINDER_TIME, preferences)}, unless you've checked in`,
  };
  return (
    <SwitchRow
      icon={ICONS[type]}
      title={ALERT_LABELS[type]}
      hint={hints[type]}
      value={alerts[type]}
      onChange={(isEnabled) => void setAlertEnabled(app, type, isEnabled)}
      testID={`alert-switch-${type}`}
    />
  );
}
