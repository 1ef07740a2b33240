import type { ConditionsSnapshot } from '@catkin/core/conditions';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/layout';
import { getSnapshotTone } from '../../../constants/tones';
import {
  formatGradeWithArticle,
  formatHeadline,
  listPollenCaveats,
} from '../../../format/snapshot-text';
import { useIsCompact, useIsStacked } from '../../../hooks/use-layout';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { TextButton } from '../../ui/controls/TextButton';
import { GradeSheet } from '../grade-sheet/GradeSheet';
import { DriverTiles } from './DriverTiles';
import { GradeRings } from './GradeRings';
import { RingLegend } from './RingLegend';

export const RING_SIZES = { regular: 148, compact: 116 };

export function GradeHero({ snapshot }: { snapshot: ConditionsSnapshot }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isStacked = useIsStacked();
  const isCompact = useIsCompact();
  const tone = getSnapshotTone(snapshot);
  const question = snapshot.grade
    ? `Why ${formatGradeWithArticle(snapshot.grade)}?`
    : 'Why no grade?';

  return (
    <Card tone={tone} testID="grade-hero">
      <View style={isStacked ? styles.stacked : styles.sideBySide}>
        <GradeRings
          snapshot={snapshot}
          size={isCompact && !isStacked ? RING_SIZES.compact : RING_SIZES.regular}
        />
        <Column gap="sm" isFlexible={!isStacked} style={isStacked && styles.fullWidth}>
          <AppText variant={isCompact ? 'cardTitle' : 'heading'} role="heading">
            {formatHeadline(snapshot)}
          </AppText>
          <RingLegend snapshot={snapshot} isCompact={isCompact} />
          <TextButton
            label={question}
            color={tone}
            hasChevron
            onPress={() => setIsSheetOpen(true)}
            testID="grade-explain"
          />
        </Column>
      </View>
      <DriverTiles snapshot={snapshot} isCompact={isCompact} />
      {listPollenCaveats(snapshot).map((caveat) => (
        <AppText key={caveat} variant="secondary">
          {caveat}
        </AppText>
      ))}
      {isSheetOpen && (
        <GradeSheet title={question} snapshot={snapshot} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  stacked: { alignItems: 'center', gap: SPACING.md },
  fullWidth: { alignSelf: 'stretch' },
});
