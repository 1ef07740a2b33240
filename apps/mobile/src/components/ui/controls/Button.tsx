import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { BUTTON_HEIGHT, RADII, SPACING } from '../../../constants/layout';
import { createStylesHook } from '../../../hooks/use-theme';
import { AppText, useTextColor, type TextColor } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'onAccent',
  secondary: 'accent',
  plain: 'accent',
  destructive: 'veryHigh',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  style,
  testID,
}: ButtonProps) {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  const spinnerColor = useTextColor(color);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled === true || isBusy === true}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
      testID={testID}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={spinnerColor} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText variant="bodyStrong" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.muted },
  plain: {},
  destructive: { backgroundColor: colors.tones.veryHigh.tint },
}));
