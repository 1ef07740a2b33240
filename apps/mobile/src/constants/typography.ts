import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  regular: 'WorkSans_400Regular',
  semibold: 'WorkSans_600SemiBold',
  bold: 'WorkSans_700Bold',
} as const;

const { regular, semibold, bold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  hero: { fontFamily: bold, fontSize: 56, lineHeight: 60 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34 },
  value: { fontFamily: bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
