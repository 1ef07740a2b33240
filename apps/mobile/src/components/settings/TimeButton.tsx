import { RADII, SPACING } from '../../constants/layout';
import { formatTime } from '../../format/dates';
import { createStylesHook } from '../../hooks/use-theme';
import type { TimePickerProps } from '../../platform/time-picker';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/controls/Touchable';

interface TimeButtonProps extends Omit<TimePickerProps, 'onChange'> {
  onPress: () => void;
}

/** The closed state of a time picker that opens as a dialog. */
export function TimeButton({
  accessibilityLabel,
  value,
  uses24HourClock,
  onPress,
}: TimeButtonProps) {
  const styles = useStyles();
  const time = formatTime(value, { uses24HourClock });
  return (
    <Touchable
      aria-label={`${accessibilityLabel}, ${time}`}
      onPress={() => onPress()}
      style={styles.button}
      testID="time-picker"
    >
      <AppText variant="bodyStrong" color="accent" isCentered>
        {time}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.muted,
  },
}));
