import { BASELINE_DAY_COUNT, HEALTH_METRICS, type HealthComparison } from '@catkin/core/health';
import type { ReactNode } from 'react';

import { Card } from '../../ui/Card';
import { CardHeader } from '../../ui/CardHeader';
import { HealthMetricRow } from './HealthMetricRow';

interface HealthComparisonCardProps {
  comparison: HealthComparison;
  /** A notice below the metrics. */
  children?: ReactNode;
  testID?: string;
}

export function HealthComparisonCard({ comparison, children, testID }: HealthComparisonCardProps) {
  return (
    <Card testID={testID}>
      <CardHeader
        title="Your body today"
        subtitle={`Against your last ${BASELINE_DAY_COUNT} days`}
      />
      {HEALTH_METRICS.map((metric) => (
        <HealthMetricRow key={metric} metric={metric} comparison={comparison[metric]} />
      ))}
      {children}
    </Card>
  );
}
