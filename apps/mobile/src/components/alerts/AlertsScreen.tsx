import { LATEST_ALERT_TIME } from '@catkin/core/alerts';

import { LIVE_STATUS_LABEL } from '../../format/alerts/alert-labels';
import { formatHour } from '../../format/dates';
import { useApp } from '../../hooks/use-app';
import { useFormatPreferences, useLocation, useSetting } from '../../hooks/use-settings';
import { setLiveStatusEnabled } from '../../services/alerts/alert-settings';
import { updateSettings } from '../../services/settings/update-settings';
import { ListGroup } from '../ui/lists/ListGroup';
import { ListRow } from '../ui/lists/ListRow';
import { SwitchRow } from '../ui/lists/SwitchRow';
import { Screen } from '../ui/screen/Screen';
import { StackHeader } from '../ui/screen/StackHeader';
import { AlertPermissionBanner } from './AlertPermissionBanner';
import { AlertSwitches } from './AlertSwitches';
import { AlertSwitchRow } from './AlertSwitchRow';

function TimingGroup() {
  const app = useApp();
  const { TimePicker } = app;
  const morningTime = useSetting('morningTime');
  const location = useLocation();
  const preferences = useFormatPreferences();
  const latestTime = formatHour(LATEST_ALERT_TIME, preferences);
  return (
    <ListGroup
      title="Timing"
      footer={`Alerts wait for your morning time and stop at ${latestTime}.`}
    >
      <ListRow
        icon="alarm-outline"
        title="Morning time"
        hint={location ? `In ${location.label}` : undefined}
      >
        <TimePicker
          accessibilityLabel="Morning time"
          value={morningTime}
          uses24HourClock={preferences.uses24HourClock}
          onChange={(value) => void updateSettings(app, { morningTime: value })}
        />
      </ListRow>
    </ListGroup>
  );
}

export function AlertsScreen() {
  const app = useApp();
  const isLiveStatusEnabled = useSetting('liveStatus');
  return (
    <Screen testID="alerts-screen">
      <StackHeader title="Alerts" subtitle="Each comes at most once a day" />
      <AlertPermissionBanner />
      <TimingGroup />
      <AlertSwitches title="Notifications" />
      <ListGroup title="Extras">
        <AlertSwitchRow type="reminder" />
        <SwitchRow
          icon="pulse-outline"
          title={LIVE_STATUS_LABEL}
          hint="Your grade on the lock screen on high-pollen days"
          value={isLiveStatusEnabled}
          onChange={(isEnabled) => void setLiveStatusEnabled(app, isEnabled)}
          testID="live-status-switch"
        />
      </ListGroup>
    </Screen>
  );
}
