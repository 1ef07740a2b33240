import { getAqiCategory } from '@catkin/core/air';
import type { ConditionsSnapshot } from '@catkin/core/conditions';
import { StyleSheet } from 'react-native';

import { AQI_TONES } from '../../constants/tones';
import { formatWeekday } from '../../format/dates';
import { AQI_GUIDANCE, describeAqiSource } from '../../format/forecast/air-text';
import { AQI_LABELS } from '../../format/labels';
import { useIsStacked } from '../../hooks/use-layout';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { AqiScale } from './AqiScale';

export function AqiHero({ aqi, snapshot }: { aqi: number; snapshot: ConditionsSnapshot }) {
  const isStacked = useIsStacked();
  const { stale, localDate } = snapshot;
  const category = getAqiCategory(aqi);
  const tone = stale ? 'none' : AQI_TONES[category];
  return (
    <Card tone={tone} accessible testID="aqi-hero">
      <Row gap="md" style={isStacked && styles.stacked}>
        <AppText variant="hero" color={tone} testID="aqi-value">
          {aqi}
        </AppText>
        <Column gap="xxs" isFlexible={!isStacked}>
          <AppText variant="heading">{AQI_LABELS[category]}</AppText>
          <AppText variant="secondary" color={tone}>
            {describeAqiSource(snapshot.aqi)}
          </AppText>
        </Column>
      </Row>
      <AqiScale aqi={aqi} isStale={stale} />
      <AppText variant="secondary" color="text">
        {stale ? `This reading is from ${formatWeekday(localDate)}.` : AQI_GUIDANCE[category]}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ stacked: { flexDirection: 'column', alignItems: 'stretch' } });
