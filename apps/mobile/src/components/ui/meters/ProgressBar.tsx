import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '../../../constants/colors';
import { RADII } from '../../../constants/layout';
import { useColors } from '../../../hooks/use-theme';

interface ProgressBarProps {
  /** In [0, 1]; larger values fill the bar. */
  fraction: number;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the value stands beside it as text. */
export function ProgressBar({ fraction, tone = 'accent', style }: ProgressBarProps) {
  const { tones, track } = useColors();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: track }, style]}>
      {fraction > 0 && (
        <View
          style={[
            styles.fill,
            { width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: tones[tone].fill },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADII.pill },
  fill: { height: 8, minWidth: 8, borderRadius: RADII.pill },
});
