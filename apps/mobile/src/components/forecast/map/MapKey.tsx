import type { MapLayer, MapValue } from '@catkin/core/forecast';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../../constants/layout';
import type { TextVariant } from '../../../constants/typography';
import { formatMapValue } from '../../../format/forecast/map-text';
import { useColors } from '../../../hooks/use-theme';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Row';
import { getMapColor } from './map-colors';

interface MapKeyProps {
  value: MapValue;
  kind: MapLayer['kind'];
  variant?: TextVariant;
}

/** The color of one map value, and its name. */
export function MapKey({ value, kind, variant = 'caption' }: MapKeyProps) {
  const colors = useColors();
  const backgroundColor = getMapColor(value, kind, colors);
  const outline = value === null && { borderWidth: 1, borderColor: colors.tones.none.fill };
  return (
    <Row style={styles.shrinkable}>
      <View style={[styles.swatch, { backgroundColor }, outline]} />
      <AppText variant={variant} style={styles.shrinkable}>
        {formatMapValue(value)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, borderRadius: RADII.pill },
  shrinkable: { flexShrink: 1 },
});
