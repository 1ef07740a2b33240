import { Column } from '@catkin/mobile/src/components/ui/Column';
import { Row } from '@catkin/mobile/src/components/ui/Row';
import { StyleSheet, View } from 'react-native';

import { PreviewLevelBar, PreviewText, WIDGET_FRAME, type PreviewProps } from './preview-parts';

export function SmallWidgetPreview({ content, scheme }: PreviewProps) {
  const colors = content.colors[scheme];
  return (
    <View style={[styles.widget, { backgroundColor: colors.background }]}>
      <PreviewText text={content.place} variant="secondary" color={colors.secondaryText} />
      <Row gap="xs" canWrap style={styles.grade}>
        <PreviewText text={content.letter} variant="hero" color={colors.letter} />
        <PreviewText text={content.airWarning} variant="bodyStrong" color={colors.letter} />
      </Row>
      <Column gap="xs">
        <PreviewText
          text={content.headline}
          variant="secondaryStrong"
          color={colors.text}
          lineCount={2}
        />
        <PreviewLevelBar content={content} scheme={scheme} />
        {content.segments.length === 0 && (
          <PreviewText
            text={content.detail}
            variant="caption"
            color={colors.secondaryText}
            lineCount={2}
          />
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  widget: { ...WIDGET_FRAME, flex: 1, minHeight: 158, justifyContent: 'space-between' },
  grade: { alignItems: 'baseline' },
});
