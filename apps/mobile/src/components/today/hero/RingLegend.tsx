import { getScoreInputs, type ConditionsSnapshot } from '@catkin/core/conditions';
import { listScoreParts } from '@catkin/core/grade';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../../constants/layout';
import { NO_VALUE, SCORE_PART_LABELS } from '../../../format/labels';
import { useColors } from '../../../hooks/use-theme';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { getPartTone } from './part-tones';

export function RingLegend({
  snapshot,
  isCompact,
}: {
  snapshot: ConditionsSnapshot;
  isCompact: boolean;
}) {
  const { tones } = useColors();
  return (
    <Column gap="xxs">
      {listScoreParts(getScoreInputs(snapshot)).map((part) => (
        <Row key={part.kind} accessible canWrap>
          <View
            style={[styles.dot, { backgroundColor: tones[getPartTone(part, snapshot)].fill }]}
          />
          <AppText variant="secondary" style={styles.label}>
            {SCORE_PART_LABELS[part.kind]}
          </AppText>
          <AppText variant="secondaryStrong">
            {part.score ?? NO_VALUE}
            {part.score !== null && !isCompact && <AppText variant="secondary">/100</AppText>}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
  label: { flexGrow: 1 },
});
