import { useHealthConnection } from '../../hooks/insights/use-health';
import { useApp } from '../../hooks/use-app';
import { useIsPremium } from '../../hooks/use-premium';
import { disconnectHealth } from '../../services/health/health-connection';
import { Column } from '../ui/Column';
import { ListGroup } from '../ui/lists/ListGroup';
import { SwitchRow } from '../ui/lists/SwitchRow';
import { HealthProblemBanner } from './health/HealthProblemBanner';

function getHint(isPremium: boolean, isConnected: boolean): string {
  if (isPremium) return 'Sleep, heart rate variability and resting heart rate';
  return isConnected ? 'Paused without Premium' : 'Compare sleep and heart rate with Premium';
}

export function HealthSettingsGroup() {
  const app = useApp();
  const isPremium = useIsPremium();
  const { isConnected, isReading, problem, connectSource } = useHealthConnection();

  function handleChange(isOn: boolean) {
    if (isReading) return;
    if (isOn) connectSource();
    else void disconnectHealth(app);
  }

  return (
    <Column gap="sm">
      <ListGroup
        title="Health"
        footer={
          isConnected ? "Turning this off deletes Catkin's copy of your health data." : undefined
        }
      >
        <SwitchRow
          icon="heart-outline"
          title={app.health.name}
          hint={getHint(isPremium, isConnected)}
          value={isConnected || isReading}
          onChange={handleChange}
          testID="health-switch"
        />
      </ListGroup>
      {problem && !isConnected && <HealthProblemBanner problem={problem} />}
    </Column>
  );
}
