import type { MapLayer, MapValue } from '@catkin/core/forecast';
import { StyleSheet } from 'react-native';

import { getUpiTone } from '../../../constants/tones';
import { formatMapValue } from '../../../format/forecast/map-text';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';

interface UserStateRowProps {
  name: string;
  value: MapValue;
  kind: MapLayer['kind'];
}

/** The value of the state that the map marks. */
export function UserStateRow({ name, value, kind }: UserStateRowProps) {
  const tone = kind === 'current' && typeof value === 'number' ? getUpiTone(value) : 'none';
  return (
    <>
      <Divider />
      <Row isSpread canWrap accessible testID="map-user-state">
        <Row gap="xs" style={styles.shrinkable}>
          <Icon name="radio-button-on" size={16} color="text" />
          <AppText variant="bodyStrong" style={styles.shrinkable}>
            {name}
          </AppText>
        </Row>
        <Badge label={formatMapValue(value)} tone={value === 'inSeason' ? 'accent' : tone} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
