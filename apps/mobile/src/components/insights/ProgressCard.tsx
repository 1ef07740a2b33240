import { MIN_SAMPLE_DAY_COUNT, type Insights } from '@catkin/core/insights';
import { router } from 'expo-router';
import { View } from 'react-native';

import { applyOpacity } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import {
  describeExcludedCheckIns,
  describeRemainingCheckIns,
  formatSampleProgress,
  NOT_ENOUGH_DATA,
} from '../../format/insights/insights-text';
import { createStylesHook } from '../../hooks/use-theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { TextButton } from '../ui/controls/TextButton';
import { Row } from '../ui/Row';

/** Stands in for the personal limit until there are enough check-ins. */
export function ProgressCard({ insights }: { insights: Insights }) {
  const styles = useStyles();
  const excludedText = describeExcludedCheckIns(insights);
  return (
    <Card tone="accent" testID="insights-progress">
      <AppText variant="label" role="heading">
        Your pollen limit
      </AppText>
      <Column gap="xs">
        <AppText variant="heading">{NOT_ENOUGH_DATA}</AppText>
        <AppText variant="secondary">{describeRemainingCheckIns(insights)}</AppText>
      </Column>
      <Row aria-hidden gap="xs">
        {Array.from({ length: MIN_SAMPLE_DAY_COUNT }, (_, index) => (
          <View
            key={index}
            style={[styles.segment, index < insights.sample.dayCount && styles.completedSegment]}
          />
        ))}
      </Row>
      <Row isSpread canWrap gap="md">
        <AppText variant="bodyStrong">{formatSampleProgress(insights)}</AppText>
        <TextButton label="Log a day" hasChevron onPress={() => router.navigate('/journal')} />
      </Row>
      {excludedText ? <AppText variant="secondary">{excludedText}</AppText> : null}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  segment: {
    flex: 1,
    height: 10,
    borderRadius: RADII.pill,
    backgroundColor: applyOpacity(colors.accent, 0.2),
  },
  completedSegment: { backgroundColor: colors.accent },
}));
