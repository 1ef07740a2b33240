import { RADII, SPACING } from '../../../constants/layout';
import { createStylesHook } from '../../../hooks/use-theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  testID?: string;
}

export function Chip({ label, isSelected, onPress, testID }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
      testID={testID}
    >
      {isSelected && <Icon name="checkmark" size={16} color="accent" />}
      <AppText variant="bodyStrong" color={isSelected ? 'accent' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.muted },
  label: { flexShrink: 1 },
}));
