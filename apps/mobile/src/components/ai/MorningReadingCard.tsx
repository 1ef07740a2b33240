import type { ConditionsSnapshot } from '@catkin/core/conditions';

import { formatStandardReading } from '../../format/standard-reading';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CardHeader } from '../ui/CardHeader';

export function MorningReadingCard({ snapshot }: { snapshot: ConditionsSnapshot }) {
  return (
    <Card testID="morning-reading">
      <CardHeader title="Morning reading" />
      <AppText testID="morning-reading-text">{formatStandardReading(snapshot)}</AppText>
    </Card>
  );
}
