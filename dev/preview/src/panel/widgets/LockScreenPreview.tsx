import { Column } from '@catkin/mobile/src/components/ui/Column';
import { Row } from '@catkin/mobile/src/components/ui/Row';
import { PALETTES } from '@catkin/mobile/src/constants/colors';
import { RADII, SPACING } from '@catkin/mobile/src/constants/layout';
import type { WidgetContent } from '@catkin/mobile/src/platform/widget-host';
import { StyleSheet, View } from 'react-native';

import { PreviewText, WIDGET_FRAME } from './preview-parts';

/** The inline widget above the circular and rectangular ones. */
export function LockScreenPreview({ content }: { content: WidgetContent }) {
  const { letter, airWarning, headline, shortHeadline, footnote, inlineText } = content;
  const { card, text } = content.colors.monochrome;
  return (
    <View style={styles.screen}>
      <PreviewText text={inlineText} variant="secondaryStrong" color={text} lineCount={2} />
      <Row gap="lg" canWrap>
        <View style={[styles.circle, { backgroundColor: card }]}>
          <PreviewText text={letter} variant="title" color={text} />
          <PreviewText text={airWarning || shortHeadline} variant="captionStrong" color={text} />
        </View>
        <Row>
          <PreviewText text={letter} variant="title" color={text} />
          <Column>
            <PreviewText text={headline} variant="bodyStrong" color={text} />
            <PreviewText text={airWarning || footnote} variant="secondary" color={text} />
          </Column>
        </Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { ...WIDGET_FRAME, gap: SPACING.md, backgroundColor: PALETTES.light.text },
  circle: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
