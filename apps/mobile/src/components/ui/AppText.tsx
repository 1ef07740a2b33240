import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Tone } from '../../constants/colors';
import { TYPOGRAPHY, type TextVariant } from '../../constants/typography';
import { useColors } from '../../hooks/use-theme';

export type TextColor = 'text' | 'secondaryText' | 'onAccent' | 'page' | Tone;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `secondaryText` for the small regular variants and the label, else to `text`. */
  color?: TextColor;
  isCentered?: boolean;
}

const SECONDARY_VARIANTS: TextVariant[] = ['secondary', 'caption', 'label'];

/** Display sizes are already large, so they scale less than reading sizes. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { hero: 1.2, title: 1.5 };

export function useTextColor(color: TextColor): string {
  const colors = useColors();
  switch (color) {
    case 'text':
    case 'secondaryText':
    case 'onAccent':
    case 'page':
      return colors[color];
    default:
      return colors.tones[color].text;
  }
}

export function AppText({ variant = 'body', color, isCentered, style, ...props }: AppTextProps) {
  const textColor = useTextColor(
    color ?? (SECONDARY_VARIANTS.includes(variant) ? 'secondaryText' : 'text'),
  );
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[styles[variant], { color: textColor }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, centered: { textAlign: 'center' } });
