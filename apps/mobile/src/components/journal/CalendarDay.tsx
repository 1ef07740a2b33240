import { formatLocalDate, type LocalDate } from '@catkin/core/dates';
import type { Feeling } from '@catkin/core/journal';
import { memo } from 'react';
import { View } from 'react-native';

import { MIN_TARGET_SIZE, RADII, SPACING } from '../../constants/layout';
import { FEELING_TONES } from '../../constants/tones';
import { formatLongDate } from '../../format/dates';
import { FEELING_LABELS } from '../../format/labels';
import { createStylesHook, useColors } from '../../hooks/use-theme';
import { FeelingIcon } from '../check-in/FeelingIcon';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/controls/Touchable';

interface CalendarDayProps {
  localDate: LocalDate;
  today: LocalDate;
  feeling: Feeling | null;
  onPress: (localDate: LocalDate) => void;
}

export const CalendarDay = memo(function CalendarDay({
  localDate,
  today,
  feeling,
  onPress,
}: CalendarDayProps) {
  const styles = useStyles();
  const { tones } = useColors();
  const tone = feeling && FEELING_TONES[feeling];
  const isToday = localDate === today;
  const label = [
    ...(isToday ? ['Today'] : []),
    formatLongDate(localDate),
    feeling ? FEELING_LABELS[feeling] : 'no check-in',
  ].join(', ');

  return (
    <Touchable
      aria-label={label}
      disabled={localDate > today && !feeling}
      onPress={() => onPress(localDate)}
      style={styles.target}
      testID={`calendar-day-${localDate}`}
    >
      <View style={[styles.tile, tone && { backgroundColor: tones[tone].tint }]}>
        <AppText variant="captionStrong" color={tone ?? 'text'}>
          {formatLocalDate(localDate, 'D')}
        </AppText>
        {feeling && <FeelingIcon feeling={feeling} size={16} />}
        {isToday && <View style={styles.todayOutline} />}
      </View>
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  // Seven 44-point columns do not fit a 320-point screen.
  target: { flexGrow: 1, minWidth: 0, padding: SPACING.xxs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  todayOutline: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: colors.text,
  },
}));
