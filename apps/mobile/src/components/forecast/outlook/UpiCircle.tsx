import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../../constants/colors';
import { NO_VALUE } from '../../../format/labels';
import { useColors } from '../../../hooks/use-theme';
import { AppText } from '../../ui/AppText';

const SIZE = 42;

interface UpiCircleProps {
  upi: number | null;
  tone: Tone;
  isEstimated: boolean;
}

export function UpiCircle({ upi, tone, isEstimated }: UpiCircleProps) {
  const { fill, tint } = useColors().tones[tone];
  const borderStyle = isEstimated ? 'dashed' : 'solid';
  return (
    <View
      style={[styles.circle, { borderColor: fill, backgroundColor: tint, borderStyle }]}
      testID="fixed-size-upi"
    >
      <AppText variant="heading" color={tone} allowFontScaling={false}>
        {upi ?? NO_VALUE}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
    borderWidth: 2,
  },
});
