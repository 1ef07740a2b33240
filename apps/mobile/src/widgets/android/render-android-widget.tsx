import type { WidgetInfo, WidgetRepresentation } from 'react-native-android-widget';

import type { ColorScheme } from '../../constants/colors';
import type { WidgetContent } from '../../platform/widget-host';
import { WIDGET_NAMES } from '../widget-definitions';
import { LargeWidget } from './LargeWidget';
import { SmallWidget } from './SmallWidget';
import type { AndroidWidgetColors } from './widget-parts';

/** Renders both color schemes; the launcher shows the one that matches the system. */
export function renderAndroidWidget(
  { widgetName, height }: WidgetInfo,
  content: WidgetContent,
  hasSaveFailed = false,
): WidgetRepresentation {
  function renderScheme(scheme: ColorScheme) {
    const props = { content, colors: content.colors[scheme] as AndroidWidgetColors };
    return widgetName === WIDGET_NAMES.large ? (
      <LargeWidget {...props} hasSaveFailed={hasSaveFailed} />
    ) : (
      <SmallWidget {...props} height={height} />
    );
  }

  return { light: renderScheme('light'), dark: renderScheme('dark') };
}
