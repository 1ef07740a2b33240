import type { ColorScheme } from '@catkin/mobile/src/constants/colors';
import { RADII, SPACING } from '@catkin/mobile/src/constants/layout';
import { TYPOGRAPHY, type TextVariant } from '@catkin/mobile/src/constants/typography';
import type { WidgetContent } from '@catkin/mobile/src/platform/widget-host';
import { StyleSheet, Text, View } from 'react-native';

export interface PreviewProps {
  content: WidgetContent;
  scheme: ColorScheme;
}

interface PreviewTextProps {
  text: string;
  variant: TextVariant;
  color: string;
  lineCount?: number;
}

export function PreviewText({ text, variant, color, lineCount = 1 }: PreviewTextProps) {
  if (!text) return null;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={lineCount}
      style={[TYPOGRAPHY[variant], { color }]}
    >
      {text}
    </Text>
  );
}

export function PreviewLevelBar({ content, scheme }: PreviewProps) {
  const { fill, track } = content.colors[scheme];
  if (content.segments.length === 0) return null;
  return (
    <View style={styles.bar}>
      {content.segments.map((isFilled, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: isFilled ? fill : track }]} />
      ))}
    </View>
  );
}

export const WIDGET_FRAME = { padding: SPACING.lg, borderRadius: RADII.hero };

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 8, borderRadius: RADII.pill },
});
