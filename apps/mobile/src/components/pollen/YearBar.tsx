import type { LocalDate } from '@catkin/core/dates';
import { getYearPosition, listSeasonSpans, type Season } from '@catkin/core/seasons';
import { View } from 'react-native';

import type { Tone } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';
import { createStylesHook, useColors } from '../../hooks/use-theme';
import { AppText } from '../ui/AppText';

const MONTH_INITIALS = ['J', 'F', 'M', 'A', 'M', 'J', 'J', 'A', 'S', 'O', 'N', 'D'];
const BAR_HEIGHT = 8;
const MARKER_WIDTH = 5;
const MARKER_OVERHANG = 5;

interface YearBarProps {
  season: Season;
  /** The date to mark. */
  localDate: LocalDate;
  tone: Tone;
}

/** January to December. Decorative: the status and countdown stand beside it. */
export function YearBar({ season, localDate, tone }: YearBarProps) {
  const styles = useStyles();
  const backgroundColor = useColors().tones[tone].fill;
  return (
    <View aria-hidden style={styles.track}>
      {listSeasonSpans(season).map(({ start, end }) => (
        <View
          key={start}
          style={[
            styles.span,
            { left: `${start * 100}%`, width: `${(end - start) * 100}%`, backgroundColor },
          ]}
        />
      ))}
      <View style={[styles.marker, { left: `${getYearPosition(localDate) * 100}%` }]} />
    </View>
  );
}

export function MonthAxis() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.axis} testID="fixed-size-month-axis">
      {MONTH_INITIALS.map((initial, index) => (
        <AppText
          key={index}
          variant="caption"
          allowFontScaling={false}
          isCentered
          style={styles.month}
        >
          {initial}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    height: BAR_HEIGHT,
    marginTop: SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: colors.track,
  },
  span: { position: 'absolute', height: BAR_HEIGHT, borderRadius: RADII.pill },
  marker: {
    position: 'absolute',
    top: -MARKER_OVERHANG,
    bottom: -MARKER_OVERHANG,
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
  axis: { flexDirection: 'row' },
  month: { flex: 1 },
}));
