import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TARGET_SIZE } from '../../../constants/layout';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a 44-point target and pressed feedback. */
export function Touchable({ role = 'button', style, disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
