import type { Feeling } from '@catkin/core/journal';
import { FeelingIcon } from '@catkin/mobile/src/components/check-in/FeelingIcon';
import { Column } from '@catkin/mobile/src/components/ui/Column';
import { Touchable } from '@catkin/mobile/src/components/ui/controls/Touchable';
import { Row } from '@catkin/mobile/src/components/ui/Row';
import { RADII, SPACING } from '@catkin/mobile/src/constants/layout';
import { useIsCompact } from '@catkin/mobile/src/hooks/use-layout';
import { StyleSheet, View } from 'react-native';

import { PreviewLevelBar, PreviewText, WIDGET_FRAME, type PreviewProps } from './preview-parts';

type LargePreviewProps = PreviewProps & { onTap: (feeling: Feeling) => void };

function CheckInButtons({ content, scheme, onTap }: LargePreviewProps) {
  const colors = content.colors[scheme];
  const isCompact = useIsCompact();
  const prompt = content.feeling ? 'Checked in today' : 'How do you feel?';
  return (
    <Column gap="sm">
      <PreviewText text={prompt} variant="bodyStrong" color={colors.text} />
      <Row>
        {content.checkInOptions.map(({ feeling, label }) => {
          const isSelected = feeling === content.feeling;
          const borderColor = isSelected ? colors[feeling] : colors.card;
          return (
            <Touchable
              key={feeling}
              aria-label={`Check in as ${label}`}
              onPress={() => onTap(feeling)}
              style={[styles.button, { backgroundColor: colors.card, borderColor }]}
              testID={`dev-widget-${feeling}`}
            >
              {!isCompact && <FeelingIcon feeling={feeling} size={20} />}
              <PreviewText
                text={label}
                variant="bodyStrong"
                color={isSelected ? colors[feeling] : colors.text}
              />
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

export function LargeWidgetPreview(props: LargePreviewProps) {
  const { content, scheme } = props;
  const { background, card, letter, text, secondaryText } = content.colors[scheme];
  const title = [content.place, content.weekday].filter(Boolean).join(' · ');
  return (
    <View style={[styles.widget, { backgroundColor: background }]} testID="dev-widget-large">
      <Row isSpread canWrap>
        <PreviewText text={title} variant="secondary" color={secondaryText} />
        <PreviewText text={content.updatedText} variant="secondary" color={secondaryText} />
      </Row>
      <Row gap="lg">
        <View style={styles.grade}>
          <PreviewText text={content.letter} variant="hero" color={letter} />
          <PreviewText text={content.airWarning} variant="bodyStrong" color={letter} />
        </View>
        <Column gap="xs" isFlexible>
          <PreviewText text={content.headline} variant="cardTitle" color={text} lineCount={2} />
          <PreviewLevelBar content={content} scheme={scheme} />
          <PreviewText
            text={content.detail}
            variant="secondary"
            color={secondaryText}
            lineCount={2}
          />
        </Column>
      </Row>
      <Row style={styles.tiles}>
        {content.tiles.map(({ label, value, note }) => (
          <View key={label} style={[styles.tile, { backgroundColor: card }]}>
            <PreviewText text={label} variant="caption" color={secondaryText} lineCount={2} />
            <PreviewText text={value} variant="cardTitle" color={text} lineCount={2} />
            <PreviewText text={note} variant="caption" color={secondaryText} lineCount={3} />
          </View>
        ))}
      </Row>
      {content.checkInOptions.length > 0 && <CheckInButtons {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: { ...WIDGET_FRAME, gap: SPACING.md, minHeight: 320, justifyContent: 'space-between' },
  grade: { alignItems: 'center' },
  tiles: { alignItems: 'stretch' },
  tile: { flex: 1, gap: SPACING.xxs, padding: SPACING.md, borderRadius: RADII.control },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADII.control,
  },
});
