import type { HealthProblem } from '../../../format/insights/health-text';
import { useApp } from '../../../hooks/use-app';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { CardHeader } from '../../ui/CardHeader';
import { Button } from '../../ui/controls/Button';
import { HealthProblemBanner } from './HealthProblemBanner';

interface HealthConnectCardProps {
  problem: HealthProblem | null;
  isBusy: boolean;
  onConnect: () => void;
}

export function HealthConnectCard({ problem, isBusy, onConnect }: HealthConnectCardProps) {
  const { health } = useApp();
  return (
    <Card testID="health-prompt">
      <CardHeader title="Your body today" subtitle={`From ${health.name}`} />
      <AppText>
        Compare your sleep, heart rate variability and resting heart rate with your usual levels.
      </AppText>
      {problem && <HealthProblemBanner problem={problem} />}
      {problem !== 'unsupported' && (
        <>
          <Button
            label="Connect"
            icon="heart-outline"
            isBusy={isBusy}
            onPress={onConnect}
            testID="health-connect"
          />
          <AppText variant="caption" isCentered>
            Read only. It stays on this phone unless you allow it in AI readings.
          </AppText>
        </>
      )}
    </Card>
  );
}
