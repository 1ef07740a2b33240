import { AQI_BANDS, getAqiScalePosition } from '@catkin/core/air';
import { View } from 'react-native';

import { RADII } from '../../constants/layout';
import { AQI_TONES } from '../../constants/tones';
import { createStylesHook, useColors } from '../../hooks/use-theme';
import { ColorScale } from '../ui/meters/ColorScale';

const MARKER_SIZE = 18;

/** The six categories with `aqi` marked. Decorative: the number and category stand beside it. */
export function AqiScale({ aqi, isStale }: { aqi: number; isStale: boolean }) {
  const styles = useStyles();
  const { tones } = useColors();
  const colors = AQI_BANDS.map(
    ({ category }) => tones[isStale ? 'none' : AQI_TONES[category]].fill,
  );
  return (
    <View aria-hidden style={styles.scale}>
      <ColorScale colors={colors} />
      <View style={[styles.marker, { left: `${getAqiScalePosition(aqi) * 100}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  scale: { height: MARKER_SIZE, justifyContent: 'center' },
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
