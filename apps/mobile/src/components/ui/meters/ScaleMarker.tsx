import { View } from 'react-native';

import { RADII } from '../../../constants/layout';
import { createStylesHook } from '../../../hooks/use-theme';

export const MARKER_SIZE = 18;

/** A ring at `fraction` of its parent's width. The parent centers it with `justifyContent`. */
export function ScaleMarker({ fraction }: { fraction: number }) {
  return <View style={[useStyles().marker, { left: `${fraction * 100}%` }]} />;
}

const useStyles = createStylesHook((colors) => ({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
}));
