import { FlexWidget } from 'react-native-android-widget';

import { SPACING } from '../../constants/layout';
import { getFrameStyle, LevelBar, WidgetText, type AndroidWidgetProps } from './widget-parts';

/** In dp. A shorter widget gets a smaller letter. */
const MIN_HERO_HEIGHT = 150;

export function SmallWidget({ content, colors, height }: AndroidWidgetProps & { height: number }) {
  const { date, letter, airWarning, headline, detail, segments, spokenText } = content;
  const letterVariant = height < MIN_HERO_HEIGHT || airWarning ? 'title' : 'hero';
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={spokenText}
      style={{ ...getFrameStyle(colors), padding: SPACING.md, justifyContent: 'space-between' }}
    >
      <WidgetText text={date} variant="secondary" color={colors.secondaryText} />
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: SPACING.xs }}>
        <WidgetText text={letter} variant={letterVariant} color={colors.letter} />
        <WidgetText text={airWarning} variant="bodyStrong" color={colors.letter} maxLines={2} />
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent', flexGap: SPACING.xs }}>
        <WidgetText text={headline} variant="secondaryStrong" color={colors.text} />
        {segments.length > 0 ? (
          <LevelBar content={content} colors={colors} />
        ) : (
          <WidgetText text={detail} variant="caption" color={colors.secondaryText} />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}
