import { FlexWidget } from 'react-native-android-widget';

import { RADII, SPACING } from '../../constants/layout';
import { CheckInButtons } from './CheckInButtons';
import { getFrameStyle, LevelBar, WidgetText, type AndroidWidgetProps } from './widget-parts';

const ROW_STYLE = { flexDirection: 'row', width: 'match_parent' } as const;

function Summary({ content, colors }: AndroidWidgetProps) {
  const { letter, airWarning, headline, detail, segments } = content;
  return (
    <FlexWidget style={{ ...ROW_STYLE, alignItems: 'center', flexGap: SPACING.lg }}>
      <FlexWidget style={{ alignItems: 'center' }}>
        <WidgetText text={letter} variant={airWarning ? 'title' : 'hero'} color={colors.letter} />
        {airWarning !== '' && (
          <WidgetText text={airWarning} variant="bodyStrong" color={colors.letter} />
        )}
      </FlexWidget>
      <FlexWidget style={{ flex: 1, width: 0, flexGap: SPACING.xs }}>
        <WidgetText text={headline} variant="cardTitle" color={colors.text} />
        {segments.length > 0 && <LevelBar content={content} colors={colors} />}
        <WidgetText text={detail} variant="secondary" color={colors.secondaryText} />
      </FlexWidget>
    </FlexWidget>
  );
}

function Tiles({ content, colors }: AndroidWidgetProps) {
  return (
    <FlexWidget style={{ ...ROW_STYLE, flex: 1, height: 0, flexGap: SPACING.sm }}>
      {content.tiles.map(({ label, value, note }) => (
        <FlexWidget
          key={label}
          style={{
            flex: 1,
            width: 0,
            height: 'match_parent',
            justifyContent: 'center',
            paddingHorizontal: SPACING.md,
            borderRadius: RADII.control,
            backgroundColor: colors.card,
          }}
        >
          <WidgetText text={label} variant="caption" color={colors.secondaryText} />
          <WidgetText text={value} variant="cardTitle" color={colors.text} />
          <WidgetText text={note} variant="caption" color={colors.secondaryText} maxLines={2} />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

export function LargeWidget(props: AndroidWidgetProps & { hasSaveFailed: boolean }) {
  const { content, colors } = props;
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={content.spokenText}
      style={{ ...getFrameStyle(colors), padding: SPACING.md, flexGap: SPACING.sm }}
    >
      <FlexWidget style={{ ...ROW_STYLE, justifyContent: 'space-between' }}>
        <WidgetText text={content.date} variant="secondary" color={colors.secondaryText} />
        <WidgetText text={content.updatedText} variant="secondary" color={colors.secondaryText} />
      </FlexWidget>
      <Summary content={content} colors={colors} />
      <Tiles content={content} colors={colors} />
      {content.checkInOptions.length > 0 && <CheckInButtons {...props} />}
    </FlexWidget>
  );
}
