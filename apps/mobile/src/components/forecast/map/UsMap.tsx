import { getMapValue, type MapLayer } from '@catkin/core/forecast';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import usStates from '../../../data/us-states.json';
import { useColors } from '../../../hooks/use-theme';
import { getMapColor } from './map-colors';

/** In the units of the outline's viewport. */
const BORDER_WIDTH = 2;
const MARKER_RADIUS = 12;
const MARKER_BORDER_WIDTH = 6;

interface UsMapProps {
  /** Null draws the empty outline. */
  layer: MapLayer | null;
  markedState?: { centerX: number; centerY: number };
  /** The spoken summary. */
  label: string;
}

export function UsMap({ layer, markedState, label }: UsMapProps) {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={label} style={styles.map} testID="us-map">
      <Svg width="100%" height="100%" viewBox={`0 0 ${usStates.width} ${usStates.height}`}>
        {usStates.states.map(({ code, path }) => {
          const value = layer && getMapValue(layer, code);
          return (
            <Path
              key={code}
              d={path}
              fill={layer ? getMapColor(value, layer.kind, colors) : colors.track}
              stroke={layer && value === null ? colors.tones.none.fill : colors.card}
              strokeWidth={BORDER_WIDTH}
              strokeLinejoin="round"
            />
          );
        })}
        {markedState && (
          <Circle
            cx={markedState.centerX}
            cy={markedState.centerY}
            r={MARKER_RADIUS}
            fill={colors.text}
            stroke={colors.card}
            strokeWidth={MARKER_BORDER_WIDTH}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ map: { aspectRatio: usStates.width / usStates.height } });
