import { use } from 'react';
import { Image } from 'react-native';

import type { ColorScheme } from '../../constants/colors';
import { ColorSchemeProvider } from '../../hooks/use-theme';

const SOURCES: Record<ColorScheme, number> = {
  light: require<number>('../../../assets/splash-icon.png'),
  dark: require<number>('../../../assets/splash-icon-dark.png'),
};

export function BrandMark({ size }: { size: number }) {
  return (
    <Image
      aria-hidden
      source={SOURCES[use(ColorSchemeProvider)]}
      style={{ width: size, height: size }}
    />
  );
}
