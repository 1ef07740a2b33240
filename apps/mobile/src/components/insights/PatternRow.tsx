import { getRoughShare, type AllergenPattern } from '@catkin/core/insights';
import { StyleSheet } from 'react-native';

import { formatRoughCounts, formatShare } from '../../format/insights/insights-text';
import { ALLERGEN_LABELS } from '../../format/labels';
import { useIsStacked } from '../../hooks/use-layout';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { ProgressBar } from '../ui/meters/ProgressBar';
import { Row } from '../ui/Row';

const MIN_INLINE_BAR_WIDTH = 360;

export function PatternRow({ pattern }: { pattern: AllergenPattern }) {
  const isStacked = useIsStacked(MIN_INLINE_BAR_WIDTH);
  const share = getRoughShare(pattern);
  const meter =
    share === null ? (
      <AppText variant="caption">Too few days</AppText>
    ) : (
      <ProgressBar fraction={share} />
    );
  return (
    <Column accessible gap="xs">
      <Row isSpread canWrap={isStacked}>
        <AppText variant="bodyStrong" style={!isStacked && styles.label}>
          {ALLERGEN_LABELS[pattern.allergen]}
        </AppText>
        {!isStacked && <Column isFlexible>{meter}</Column>}
        <Row gap="xs" canWrap style={isStacked ? styles.stackedCounts : styles.counts}>
          {share !== null && <AppText variant="secondaryStrong">{formatShare(share)} ·</AppText>}
          <AppText variant="secondary">{formatRoughCounts(pattern)}</AppText>
        </Row>
      </Row>
      {isStacked && meter}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { width: 96 },
  stackedCounts: { flexShrink: 1 },
  counts: { minWidth: 108, justifyContent: 'flex-end' },
});
