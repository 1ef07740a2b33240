import { HEALTH_METRICS } from '@catkin/core/health';

import { HEALTH_METRIC_LABELS, type HealthProblem } from '../../../format/insights/health-text';
import { useApp } from '../../../hooks/use-app';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { CardHeader } from '../../ui/CardHeader';
import { Column } from '../../ui/Column';
import { Button } from '../../ui/controls/Button';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { METRIC_ICONS } from './HealthMetricRow';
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
      <AppText>See how today compares with your own usual levels.</AppText>
      <Column gap="sm">
        {HEALTH_METRICS.map((metric) => (
          <Row key={metric} gap="md">
            <IconTile name={METRIC_ICONS[metric]} size={32} />
            <Column isFlexible>
              <AppText variant="bodyStrong">{HEALTH_METRIC_LABELS[metric]}</AppText>
            </Column>
          </Row>
        ))}
      </Column>
      {problem && <HealthProblemBanner problem={problem} />}
      {problem !== 'unsupported' && (
        <>
          <Button label="Connect" isBusy={isBusy} onPress={onConnect} testID="health-connect" />
          <AppText variant="caption" isCentered>
            Catkin only reads this data. It stays on this phone unless you allow it in AI readings.
          </AppText>
        </>
      )}
    </Card>
  );
}
