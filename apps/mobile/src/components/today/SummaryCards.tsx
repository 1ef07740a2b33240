import type { ConditionsSnapshot } from '@catkin/core/conditions';
import { POLLEN_TYPES } from '@catkin/core/pollen';
import { StyleSheet } from 'react-native';

import { getAqiTone } from '../../constants/tones';
import { ALLERGEN_LABELS, formatUpi } from '../../format/labels';
import { formatAqi } from '../../format/snapshot-text';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { CardHeader } from '../ui/CardHeader';
import { Touchable } from '../ui/controls/Touchable';
import { Icon } from '../ui/Icon';
import { LevelRow } from '../ui/meters/LevelRow';
import { Row } from '../ui/Row';

interface SummaryCardProps {
  snapshot: ConditionsSnapshot;
  onPress: () => void;
}

export function PollenSummaryCard({ snapshot: { byType, stale }, onPress }: SummaryCardProps) {
  const levels = POLLEN_TYPES.map((type) => `${ALLERGEN_LABELS[type]} ${formatUpi(byType[type])}`);
  return (
    <Touchable aria-label={`Pollen: ${levels.join(', ')}`} onPress={onPress} testID="open-pollen">
      <Card>
        <CardHeader title="Pollen">
          <Icon name="chevron-forward" size={18} />
        </CardHeader>
        {POLLEN_TYPES.map((type) => (
          <LevelRow key={type} label={ALLERGEN_LABELS[type]} upi={byType[type]} isStale={stale} />
        ))}
      </Card>
    </Touchable>
  );
}

export function AirSummaryCard({ snapshot: { aqi, stale }, onPress }: SummaryCardProps) {
  const label = formatAqi(aqi.overall);
  return (
    <Touchable aria-label={`Air: ${label}`} onPress={onPress} testID="open-air">
      <Card>
        <CardHeader title="Air">
          <Row style={styles.trailing}>
            <Badge label={label} tone={stale ? 'none' : getAqiTone(aqi.overall)} />
            <Icon name="chevron-forward" size={18} />
          </Row>
        </CardHeader>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ trailing: { flexShrink: 1 } });
