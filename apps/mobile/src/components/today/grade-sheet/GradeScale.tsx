import { getGrade, GRADES, MIN_SCORE_BY_GRADE, type Grade } from '@catkin/core/grade';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../../constants/layout';
import { getGradeTone } from '../../../constants/tones';
import { useColors } from '../../../hooks/use-theme';
import { AppText } from '../../ui/AppText';
import { ScaleMarker } from '../../ui/meters/ScaleMarker';

function getScoreRange(grade: Grade): { min: number; max: number } {
  const betterGrade = GRADES[GRADES.indexOf(grade) - 1];
  return {
    min: MIN_SCORE_BY_GRADE[grade],
    max: betterGrade ? MIN_SCORE_BY_GRADE[betterGrade] - 1 : 100,
  };
}

/** The six bands from F to A+, with `score` marked inside its band. */
export function GradeScale({ score, isStale }: { score: number; isStale: boolean }) {
  const { tones } = useColors();
  const currentGrade = getGrade(score);
  const { min, max } = getScoreRange(currentGrade);

  return (
    <View
      accessible
      role="img"
      aria-label={`${score} points. Grade ${currentGrade} runs from ${min} to ${max}.`}
      style={styles.scale}
      testID="fixed-size-grade-scale"
    >
      {[...GRADES].reverse().map((grade) => {
        const range = getScoreRange(grade);
        const tone = isStale ? 'none' : getGradeTone(grade);
        const isCurrent = grade === currentGrade;
        return (
          <View key={grade} style={styles.band}>
            <AppText
              variant="bodyStrong"
              color={isCurrent ? tone : 'secondaryText'}
              allowFontScaling={false}
              isCentered
            >
              {grade}
            </AppText>
            <View style={[styles.bar, { backgroundColor: tones[tone].fill }]}>
              {isCurrent && <ScaleMarker fraction={(score - min + 0.5) / (max - min + 1)} />}
            </View>
            <AppText variant="caption" allowFontScaling={false} isCentered>
              {range.min === 0 ? `0–${range.max}` : `${range.min}+`}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: SPACING.xs },
  band: { flex: 1, gap: SPACING.sm },
  bar: { height: 8, justifyContent: 'center', borderRadius: RADII.pill },
});
