import { RADII } from '../../../constants/layout';
import { createStylesHook } from '../../../hooks/use-theme';
import { Icon, type IconName } from '../Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Leaves out the round background. */
  isPlain?: boolean;
  isDisabled?: boolean;
  testID?: string;
}

export function IconButton({ icon, label, onPress, isPlain, isDisabled, testID }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, !isPlain && styles.filled]}
      testID={testID}
    >
      <Icon name={icon} color={isPlain ? 'secondaryText' : 'accent'} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  filled: { backgroundColor: colors.muted },
}));
