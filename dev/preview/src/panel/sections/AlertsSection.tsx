import { getLocalDate, getLocalTime } from '@catkin/core/dates';
import { AppText } from '@catkin/mobile/src/components/ui/AppText';
import { Column } from '@catkin/mobile/src/components/ui/Column';
import { Button } from '@catkin/mobile/src/components/ui/controls/Button';
import { ListRow } from '@catkin/mobile/src/components/ui/lists/ListRow';
import { formatCount } from '@catkin/mobile/src/format/text';
import { useApp } from '@catkin/mobile/src/hooks/use-app';
import { useNowMs, useTimezone } from '@catkin/mobile/src/hooks/use-time';
import { updateSurfaces } from '@catkin/mobile/src/services/lifecycle/synchronize-app';
import { useStore } from 'zustand';

import type { FakeAlert } from '../../fakes/FakeAlerts';
import { LiveStatusPreview } from '../LiveStatusPreview';
import { ModePicker, PanelSection, type SectionProps } from '../PanelSection';

interface AlertListProps {
  status: 'delivered' | 'scheduled';
  alerts: FakeAlert[];
  onPress: (alert: FakeAlert) => void;
}

function AlertList({ status, alerts, onPress }: AlertListProps) {
  const timezone = useTimezone();
  const formatInstant = (atMs: number) =>
    `${getLocalDate(atMs, timezone)} ${getLocalTime(atMs, timezone)}`;
  return (
    <Column>
      <AppText variant="label">
        {alerts.length} {status}
      </AppText>
      {[...alerts]
        .sort((first, second) => first.atMs - second.atMs)
        .map((alert) => (
          <ListRow
            key={`${alert.type}:${alert.atMs}`}
            title={alert.title}
            hint={`${formatInstant(alert.atMs)} · ${alert.body}`}
            onPress={() => onPress(alert)}
            testID={`dev-alert-${status}-${alert.type}`}
          />
        ))}
    </Column>
  );
}

export function AlertsSection({ fakes: { alerts, backgroundTask, liveStatus } }: SectionProps) {
  const app = useApp();
  const { permission } = useStore(alerts.state);
  const { completedRunCount } = useStore(backgroundTask.state);
  const { content } = useStore(liveStatus.state);
  // An alert moves from one list to the other as time passes.
  useNowMs();

  function setPermission(selected: typeof permission) {
    alerts.state.setState({ permission: selected });
    void updateSurfaces(app);
  }

  const tapAlert = ({ type }: FakeAlert) => alerts.tapAlert(type);
  return (
    <PanelSection title="Alerts" subtitle="Tap an alert, then close the panel to see its screen.">
      <ModePicker
        name="alert-permission"
        modes={['granted', 'requestable', 'denied']}
        value={permission}
        onChange={setPermission}
      />
      <Button
        label="Run the background task"
        variant="secondary"
        onPress={() => void backgroundTask.runTask()}
        testID="dev-background-run"
      />
      <AppText variant="secondary" testID="dev-background-count">
        {formatCount(completedRunCount, 'run')} completed
      </AppText>
      <AppText variant="label">Live status {content ? 'running' : 'not running'}</AppText>
      {content && <LiveStatusPreview content={content} />}
      <AlertList status="delivered" alerts={alerts.listDelivered()} onPress={tapAlert} />
      <AlertList status="scheduled" alerts={alerts.listPending()} onPress={tapAlert} />
    </PanelSection>
  );
}
