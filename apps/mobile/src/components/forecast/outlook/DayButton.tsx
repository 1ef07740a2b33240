import type { ConditionsSnapshot, ForecastDay } from '@catkin/core/conditions';
import { getSelectedUpi } from '@catkin/core/pollen';
import { View } from 'react-native';

import { RADII, SPACING } from '../../../constants/layout';
import { getUpiTone } from '../../../constants/tones';
import {
  describeOutlookDay,
  formatDayName,
  formatShortDayName,
} from '../../../format/forecast/outlook-text';
import { getUpiLabel } from '../../../format/labels';
import { useIsStacked } from '../../../hooks/use-layout';
import { createStylesHook } from '../../../hooks/use-theme';
import { useToday } from '../../../hooks/use-time';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { UPI_CIRCLE_SIZE, UpiCircle } from './UpiCircle';

interface DayButtonProps {
  day: ForecastDay;
  snapshot: ConditionsSnapshot;
  /** A row of a list instead of a column of the strip. */
  isListRow: boolean;
  isBest: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function DayButton({
  day,
  snapshot,
  isListRow,
  isBest,
  isSelected,
  onPress,
}: DayButtonProps) {
  const styles = useStyles();
  const today = useToday();
  const hasLargeText = useIsStacked();
  const upi = getSelectedUpi(day, snapshot.allergens);
  const formatName = isListRow && !hasLargeText ? formatDayName : formatShortDayName;
  const dayName = formatName(day.localDate, today);
  const tone = snapshot.stale ? 'none' : getUpiTone(upi);

  return (
    <Touchable
      aria-label={describeOutlookDay(day, snapshot, { dayName, isBest })}
      aria-expanded={isSelected}
      onPress={onPress}
      style={[
        styles.button,
        isListRow ? styles.row : styles.column,
        isBest && styles.best,
        isSelected && styles.selected,
      ]}
      testID={`outlook-day-${day.localDate}`}
    >
      <Row gap="xxs">
        {isBest && <Icon name="star" size={12} color="accent" />}
        <AppText variant={isListRow ? 'bodyStrong' : 'secondaryStrong'}>{dayName}</AppText>
      </Row>
      <View style={isListRow && styles.leadingCircle}>
        <UpiCircle upi={upi} tone={tone} isEstimated={day.estimated} />
      </View>
      <AppText variant="caption">{getUpiLabel(upi)}</AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    alignItems: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.card,
  },
  column: { flex: 1, gap: SPACING.sm, paddingVertical: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: UPI_CIRCLE_SIZE + SPACING.md,
    paddingLeft: UPI_CIRCLE_SIZE + SPACING.xl,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  leadingCircle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: SPACING.sm,
    justifyContent: 'center',
  },
  best: { backgroundColor: colors.muted },
  selected: { borderColor: colors.accent },
}));
