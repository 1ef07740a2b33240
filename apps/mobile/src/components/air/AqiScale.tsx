import { AQI_BANDS, getAqiScalePosition } from '@catkin/core/air';
import { StyleSheet, View } from 'react-native';

import { AQI_TONES } from '../../constants/tones';
import { useColors } from '../../hooks/use-theme';
import { ColorScale } from '../ui/meters/ColorScale';
import { MARKER_SIZE, ScaleMarker } from '../ui/meters/ScaleMarker';

/** The six categories with `aqi` marked. Decorative: the number and category stand beside it. */
export function AqiScale({ aqi, isStale }: { aqi: number; isStale: boolean }) {
  const { tones } = useColors();
  const colors = AQI_BANDS.map(
    ({ category }) => tones[isStale ? 'none' : AQI_TONES[category]].fill,
  );
  return (
    <View aria-hidden style={styles.scale}>
      <ColorScale colors={colors} />
      <ScaleMarker fraction={getAqiScalePosition(aqi)} />
    </View>
  );
}

const styles = StyleSheet.create({ scale: { height: MARKER_SIZE, justifyContent: 'center' } });
