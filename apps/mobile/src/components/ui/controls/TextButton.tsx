import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/layout';
import { AppText, type TextColor } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  hasChevron?: boolean;
  color?: TextColor;
  testID?: string;
}

/** An inline action. Its 44-point target overhangs the line, so it adds no height to a row. */
export function TextButton({
  label,
  onPress,
  icon,
  hasChevron,
  color = 'accent',
  testID,
}: TextButtonProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button} testID={testID}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="secondaryStrong" color={color} style={styles.label}>
        {label}
      </AppText>
      {hasChevron && <Icon name="chevron-forward" size={14} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginVertical: -SPACING.md,
    paddingVertical: SPACING.md,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
