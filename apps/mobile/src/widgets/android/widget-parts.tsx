import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';

import { RADII } from '../../constants/layout';
import { FONT_FAMILIES, TYPOGRAPHY, type TextVariant } from '../../constants/typography';
import type { WidgetColors, WidgetContent } from '../../platform/widget-host';

export type AndroidWidgetColors = Record<keyof WidgetColors, HexColor>;

/** Other apps can read a widget's image, so no layout draws the place or which feeling is logged. */
export interface AndroidWidgetProps {
  content: WidgetContent;
  colors: AndroidWidgetColors;
}

interface WidgetTextProps {
  text: string;
  variant: TextVariant;
  color: HexColor;
  maxLines?: number;
}

/** The launcher fixes a widget's size, so its text does not follow the system's font scale. */
export function WidgetText({ text, variant, color, maxLines = 1 }: WidgetTextProps) {
  const { fontSize, fontFamily } = TYPOGRAPHY[variant];
  const fontWeight = fontFamily === FONT_FAMILIES.regular ? 'normal' : 'bold';
  return (
    <TextWidget
      text={text}
      allowFontScaling={false}
      maxLines={maxLines}
      truncate="END"
      style={{ color, fontSize, fontWeight }}
    />
  );
}

export function LevelBar({ content, colors }: AndroidWidgetProps) {
  return (
    <FlexWidget style={{ flexDirection: 'row', flexGap: 3, width: 'match_parent' }}>
      {content.segments.map((isFilled, index) => (
        <FlexWidget
          key={index}
          style={{
            flex: 1,
            width: 0,
            height: 8,
            borderRadius: 4,
            backgroundColor: isFilled ? colors.fill : colors.track,
          }}
        />
      ))}
    </FlexWidget>
  );
}

export function getFrameStyle(colors: AndroidWidgetColors) {
  return {
    width: 'match_parent',
    height: 'match_parent',
    borderRadius: RADII.hero,
    backgroundColor: colors.background,
  } as const;
}
