import {
  getDeviation,
  type BaselineDeviation,
  type HealthMetric,
  type MetricComparison,
} from '@catkin/core/health';
import { StyleSheet } from 'react-native';

import {
  describeBaseline,
  DEVIATION_LABELS,
  formatHealthValue,
  HEALTH_METRIC_LABELS,
} from '../../../format/insights/health-text';
import { useIsStacked } from '../../../hooks/use-layout';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Column } from '../../ui/Column';
import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';

const MIN_WIDTH_WITH_ICON = 350;

export const METRIC_ICONS: Record<HealthMetric, IconName> = {
  sleepMin: 'moon-outline',
  hrvMs: 'pulse-outline',
  restingHr: 'heart-outline',
};

const DEVIATION_ICONS: Partial<Record<BaselineDeviation, IconName>> = {
  below: 'arrow-down',
  above: 'arrow-up',
};

interface HealthMetricRowProps {
  metric: HealthMetric;
  comparison: MetricComparison;
}

export function HealthMetricRow({ metric, comparison }: HealthMetricRowProps) {
  const isIconHidden = useIsStacked(MIN_WIDTH_WITH_ICON);
  const { value } = comparison;
  const deviation = getDeviation(comparison);
  return (
    <Row accessible gap="md">
      {!isIconHidden && <IconTile name={METRIC_ICONS[metric]} />}
      <Column isFlexible>
        <AppText variant="secondaryStrong">{HEALTH_METRIC_LABELS[metric]}</AppText>
        <Row isSpread canWrap gap="xs">
          {value === null ? (
            <AppText color="secondaryText" style={styles.value}>
              No reading today
            </AppText>
          ) : (
            <AppText variant="heading" style={styles.value}>
              {formatHealthValue(metric, value)}
            </AppText>
          )}
          {deviation && (
            <Badge
              label={DEVIATION_LABELS[deviation]}
              icon={DEVIATION_ICONS[deviation]}
              tone={deviation === 'usual' ? 'none' : 'moderate'}
            />
          )}
        </Row>
        <AppText variant="secondary">{describeBaseline(metric, comparison)}</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 1 } });
