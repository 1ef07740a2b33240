import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { PALETTES, type ColorScheme, type Palette } from '../constants/colors';

export const ColorSchemeProvider = createContext<ColorScheme>('light');

export function useColors(): Palette {
  return PALETTES[use(ColorSchemeProvider)];
}

/** Returns a hook that gives the stylesheet of the current color scheme, built once per scheme. */
export function createStylesHook<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles() {
    const scheme = use(ColorSchemeProvider);
    return (stylesByScheme[scheme] ??= StyleSheet.create(buildStyles(PALETTES[scheme])));
  };
}
