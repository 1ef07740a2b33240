import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useIsCompact } from '../../hooks/use-layout';
import { useColors } from '../../hooks/use-theme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

const STREETS = 'M-40 62 390 18M-40 150 390 206M62-20 96 260M268-20 236 260M-40 104 390 112';
const RIVER = 'M-40 216C50 170 110 250 190 196S330 120 390 146';

/** A pin inside the wide circle that a rounded position stands for. */
export function LocationIllustration() {
  const colors = useColors();
  return (
    <Card tone="accent" aria-hidden style={[styles.card, useIsCompact() && styles.compactCard]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 350 240"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path d={RIVER} fill="none" stroke={colors.accent} strokeOpacity={0.16} strokeWidth={20} />
        <Path d={STREETS} fill="none" stroke={colors.card} strokeWidth={7} />
        <Circle
          cx={175}
          cy={120}
          r={62}
          fill={colors.accent}
          fillOpacity={0.14}
          stroke={colors.accent}
          strokeWidth={1.5}
          strokeDasharray={[5, 6]}
        />
      </Svg>
      <View>
        <Icon name="location" size={52} color="accent" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    height: 240,
    padding: 0,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  compactCard: { height: 140 },
});
