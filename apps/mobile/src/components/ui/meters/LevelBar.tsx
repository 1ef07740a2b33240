import { MAX_UPI } from '@catkin/core/pollen';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '../../../constants/colors';
import { RADII } from '../../../constants/layout';
import { useColors } from '../../../hooks/use-theme';

interface LevelBarProps {
  upi: number | null;
  tone: Tone;
  style?: StyleProp<ViewStyle>;
}

/** Five segments. Decorative: the number and word stand beside it. */
export function LevelBar({ upi, tone, style }: LevelBarProps) {
  const { tones, track } = useColors();
  return (
    <View aria-hidden style={[styles.bar, style]}>
      {Array.from({ length: MAX_UPI }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < (upi ?? 0) ? tones[tone].fill : track },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 8, borderRadius: RADII.pill },
});
