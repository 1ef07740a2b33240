import type { LevelCounts } from '@catkin/core/insights';
import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/layout';
import { getUpiTone } from '../../constants/tones';
import { describeLevels, formatRoughCounts } from '../../format/insights/insights-text';
import { NO_VALUE } from '../../format/labels';
import { createStylesHook } from '../../hooks/use-theme';
import { useIsStacked } from '../../hooks/use-layout';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';

/** The screen width that six tiles need: their padding, plus this much per character of a count. */
const BASE_WIDTH = 110;
const WIDTH_PER_CHARACTER = 39;

interface LevelTilesProps {
  levels: LevelCounts[];
  limitUpi: number | null;
}

/** The counts behind the limit: one row of six tiles, or two rows of three when they do not fit. */
export function LevelTiles({ levels, limitUpi }: LevelTilesProps) {
  const styles = useStyles();
  const characterCount = Math.max(...levels.map((level) => formatRoughCounts(level).length));
  const isWrapped = useIsStacked(BASE_WIDTH + characterCount * WIDTH_PER_CHARACTER);
  return (
    <Column accessible role="img" aria-label={describeLevels(levels)} gap="sm">
      <View style={styles.grid}>
        {levels.map((level) => (
          <View
            key={level.upi}
            style={[
              styles.tile,
              isWrapped && styles.wrappedTile,
              level.upi === limitUpi && styles.limitTile,
            ]}
          >
            <AppText variant="bodyStrong" color={getUpiTone(level.upi)}>
              {level.upi}
            </AppText>
            <AppText variant="caption" isCentered>
              {level.dayCount === 0 ? NO_VALUE : formatRoughCounts(level)}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption">Rough days at each level of your pollens</AppText>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  tile: {
    flexGrow: 1,
    flexBasis: '14%',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  wrappedTile: { flexBasis: '30%' },
  limitTile: { borderColor: colors.accent },
}));
