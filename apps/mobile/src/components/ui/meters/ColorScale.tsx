import { StyleSheet, View } from 'react-native';

import { RADII } from '../../../constants/layout';

/** One segment for each of `colors`. Decorative: labels stand beside it. */
export function ColorScale({ colors }: { colors: string[] }) {
  return (
    <View aria-hidden style={styles.bar}>
      {colors.map((backgroundColor, index) => (
        <View key={index} style={[styles.segment, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 8, borderRadius: RADII.pill },
});
