import { isUnhealthyAqi } from '@catkin/core/air';
import type { ConditionsSnapshot } from '@catkin/core/conditions';
import { StyleSheet, View } from 'react-native';

import { getSnapshotTone } from '../../../constants/tones';
import { TYPOGRAPHY } from '../../../constants/typography';
import { NO_VALUE } from '../../../format/labels';
import { AppText } from '../../ui/AppText';
import { Deferred } from '../../ui/screen/Deferred';
import { RingArcs } from './RingArcs';

interface GradeRingsProps {
  snapshot: ConditionsSnapshot;
  size: number;
  isAnimated?: boolean;
}

/** The ring size at which a single letter has the hero font size. */
const REFERENCE_SIZE = 148;

function describeGrade({ grade, score, stale }: ConditionsSnapshot): string {
  if (!grade) return 'No grade';
  return `Grade ${grade}, ${score} out of 100${stale ? ', out of date' : ''}`;
}

export function GradeRings({ snapshot, size, isAnimated = true }: GradeRingsProps) {
  const { grade, aqi } = snapshot;
  const tone = getSnapshotTone(snapshot);
  const showsAqi = isUnhealthyAqi(aqi.overall);
  const scale = (size / REFERENCE_SIZE) * (showsAqi || grade === 'A+' ? 0.75 : 1);
  const letterSize = {
    fontSize: TYPOGRAPHY.hero.fontSize * scale,
    lineHeight: TYPOGRAPHY.hero.lineHeight * scale,
  };
  const arcs = <RingArcs snapshot={snapshot} isAnimated={isAnimated} />;

  return (
    <View
      accessible
      role="img"
      aria-label={`${describeGrade(snapshot)}${showsAqi ? `, AQI ${aqi.overall}` : ''}`}
      style={[styles.rings, { width: size, height: size }]}
      testID="fixed-size-rings"
    >
      {isAnimated ? <Deferred>{arcs}</Deferred> : arcs}
      <AppText
        variant="hero"
        color={tone}
        allowFontScaling={false}
        style={letterSize}
        testID={grade ? 'grade-letter' : 'grade-missing'}
      >
        {grade ?? NO_VALUE}
      </AppText>
      {showsAqi && (
        <AppText variant="captionStrong" color={tone} allowFontScaling={false} style={styles.aqi}>
          AQI {aqi.overall}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rings: { alignItems: 'center', justifyContent: 'center' },
  aqi: { marginTop: -4, marginBottom: 8 },
});
