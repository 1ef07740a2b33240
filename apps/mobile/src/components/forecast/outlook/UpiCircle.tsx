import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../../constants/colors';
import { NO_VALUE } from '../../../format/labels';
import { useColors } from '../../../hooks/use-theme';
import { AppText } from '../../ui/AppText';

export const UPI_CIRCLE_SIZE = 42;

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
    width: UPI_CIRCLE_SIZE,
    height: UPI_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: UPI_CIRCLE_SIZE / 2,
    borderWidth: 2,
  },
});
