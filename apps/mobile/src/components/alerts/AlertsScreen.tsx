import { LATEST_ALERT_TIME } from '@catkin/core/alerts';

import { LIVE_STATUS_LABEL } from '../../format/alerts/alert-labels';
import { formatHour } from '../../format/dates';
import { useApp } from '../../hooks/use-app';
import { useFormatPreferences, useSetting } from '../../hooks/use-settings';
import { setLiveStatusEnabled } from '../../services/alerts/alert-settings';
import { ListGroup } from '../ui/lists/ListGroup';
import { SwitchRow } from '../ui/lists/SwitchRow';
import { Screen } from '../ui/screen/Screen';
import { StackHeader } from '../ui/screen/StackHeader';
import { AlertPermissionBanner } from './AlertPermissionBanner';
import { AlertSwitches } from './AlertSwitches';
import { AlertSwitchRow } from './AlertSwitchRow';
import { MorningTimeRow } from './MorningTimeRow';

export function AlertsScreen() {
  const app = useApp();
  const isLiveStatusEnabled = useSetting('liveStatus');
  const latestTime = formatHour(LATEST_ALERT_TIME, useFormatPreferences());
  return (
    <Screen testID="alerts-screen">
      <StackHeader title="Alerts" subtitle="Each comes at most once a day" />
      <AlertPermissionBanner />
      <ListGroup
        title="Timing"
        footer={`Alerts wait for your morning time and stop at ${latestTime}.`}
      >
        <MorningTimeRow />
      </ListGroup>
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
