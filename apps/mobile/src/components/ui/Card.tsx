import { View, type ViewProps } from 'react-native';

import { applyOpacity, type Tone } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';
import { createStylesHook, useColors } from '../../hooks/use-theme';

interface CardProps extends ViewProps {
  /** Makes it the screen's tinted hero card. */
  tone?: Tone;
}

export function Card({ tone, style, ...props }: CardProps) {
  const styles = useStyles();
  const { tones } = useColors();
  const heroStyle = tone && {
    backgroundColor: tones[tone].tint,
    borderColor: applyOpacity(tones[tone].fill, 0.35),
    borderRadius: RADII.hero,
  };
  return <View style={[styles.card, heroStyle, style]} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
