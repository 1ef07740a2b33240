import { AppText } from '@catkin/mobile/src/components/ui/AppText';
import { Card } from '@catkin/mobile/src/components/ui/Card';
import { Column } from '@catkin/mobile/src/components/ui/Column';
import { Row } from '@catkin/mobile/src/components/ui/Row';
import { PALETTES } from '@catkin/mobile/src/constants/colors';
import { RADII } from '@catkin/mobile/src/constants/layout';
import { ColorSchemeProvider } from '@catkin/mobile/src/hooks/use-theme';
import type { LiveStatusContent } from '@catkin/mobile/src/platform/live-status';
import { StyleSheet, View } from 'react-native';

/** Approximates the Live Activity's lock screen banner. */
export function LiveStatusPreview({ content }: { content: LiveStatusContent }) {
  const backgroundColor = PALETTES.dark.tones[content.tone].tint;
  return (
    <ColorSchemeProvider value="dark">
      <Card testID="dev-live-status">
        <Row gap="md">
          <View style={[styles.badge, { backgroundColor }]}>
            <AppText variant="title" color={content.tone} isCentered>
              {content.grade}
            </AppText>
          </View>
          <Column isFlexible>
            <AppText variant="cardTitle">{content.title}</AppText>
            <AppText>{content.detail}</AppText>
            <AppText variant="caption">{content.caption}</AppText>
          </Column>
        </Row>
      </Card>
    </ColorSchemeProvider>
  );
}

const styles = StyleSheet.create({
  badge: { width: 56, height: 56, justifyContent: 'center', borderRadius: RADII.pill },
});
