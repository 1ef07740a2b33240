import { AccessoryWidgetBackground, HStack, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';

import type { WidgetContent } from '../../platform/widget-host';
import { SETUP_CONTENT } from '../placeholder-content';
import { WIDGET_NAMES } from '../widget-definitions';

/** Serialized and run by the widget extension, where only the globals of @expo/ui are in scope. */
function renderLockScreenWidget(props: WidgetContent, environment: WidgetEnvironment) {
  'widget';
  const rootModifiers = [
    accessibilityElement(),
    accessibilityLabel(props.spokenText),
    containerBackground('transparent', 'widget'),
    widgetURL('catkin:///'),
  ];

  function renderText(text: string, size: number, weight: 'regular' | 'semibold' | 'bold') {
    return (
      <Text modifiers={[font({ size, weight }), lineLimit(1), minimumScaleFactor(0.6)]}>
        {text}
      </Text>
    );
  }

  if (environment.widgetFamily === 'accessoryInline') {
    return (
      <HStack modifiers={rootModifiers}>
        <Text>{props.inlineText}</Text>
      </HStack>
    );
  }

  if (environment.widgetFamily === 'accessoryCircular') {
    return (
      <ZStack modifiers={rootModifiers}>
        <AccessoryWidgetBackground />
        <VStack spacing={-2} modifiers={[padding({ horizontal: 8 })]}>
          {renderText(props.letter, 28, 'bold')}
          {renderText(props.airWarning || props.shortHeadline, 12, 'semibold')}
        </VStack>
      </ZStack>
    );
  }

  return (
    <HStack spacing={8} modifiers={rootModifiers}>
      {renderText(props.letter, 34, 'bold')}
      <VStack
        alignment="leading"
        spacing={1}
        modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}
      >
        {renderText(props.headline, 15, 'semibold')}
        {renderText(props.airWarning || props.footnote, 13, 'regular')}
      </VStack>
    </HStack>
  );
}

export const lockScreenWidget = createWidget(
  WIDGET_NAMES.lockScreen,
  renderLockScreenWidget,
  SETUP_CONTENT,
);
