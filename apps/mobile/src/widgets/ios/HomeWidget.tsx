import type { Feeling } from '@catkin/core/journal';
import { Button, Capsule, HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityAddTraits,
  accessibilityElement,
  accessibilityLabel,
  background,
  buttonStyle,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  privacySensitive,
  shapes,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';

import type { QueuedCheckIn } from '../../platform/check-in-queue';
import type { WidgetContent, WidgetTile } from '../../platform/widget-host';
import { SETUP_CONTENT } from '../placeholder-content';
import { WIDGET_NAMES } from '../widget-definitions';

interface HomeWidgetProps extends WidgetContent {
  taps: QueuedCheckIn[];
}

/** expo-widgets passes `showsContainerBackground` without declaring it. It is false in StandBy. */
type Environment = WidgetEnvironment & { showsContainerBackground?: boolean };

/** Serialized and run by the widget extension, where only the globals of @expo/ui are in scope. */
function renderHomeWidget(props: HomeWidgetProps, environment: Environment) {
  'widget';
  const isStandBy = environment.showsContainerBackground === false;
  const scheme = isStandBy || environment.colorScheme === 'dark' ? 'dark' : 'light';
  const colors =
    props.colors[environment.widgetRenderingMode === 'fullColor' ? scheme : 'monochrome'];
  const cardShape = shapes.roundedRectangle({ cornerRadius: 12 });
  const symbols = {
    good: 'hand.thumbsup',
    okay: 'minus.circle',
    rough: 'hand.thumbsdown',
  } as const;
  const summaryModifiers = [accessibilityElement(), accessibilityLabel(props.spokenText)];

  function renderText(
    text: string,
    size: number,
    color: string,
    weight: 'regular' | 'semibold' | 'bold' = 'regular',
    lineCount = 1,
  ) {
    const modifiers = [
      font({ size, weight }),
      foregroundStyle(color),
      lineLimit(lineCount),
      minimumScaleFactor(0.7),
    ];
    return text ? <Text modifiers={modifiers}>{text}</Text> : null;
  }

  function renderTile({ label, value, note }: WidgetTile) {
    const modifiers = [
      padding({ all: 12 }),
      frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
      background(colors.card, cardShape),
      accessibilityElement('combine'),
    ];
    return (
      <VStack key={label} alignment="leading" spacing={2} modifiers={modifiers}>
        {renderText(label, 12, colors.secondaryText)}
        {renderText(value, 17, colors.text, 'bold')}
        {renderText(note, 12, colors.secondaryText, 'regular', 2)}
      </VStack>
    );
  }

  /** The result is merged into this timeline entry, where the app finds the tap later. */
  function queueTap(feeling: Feeling): Partial<HomeWidgetProps> {
    const tappedAtMs = Date.now();
    return { feeling, taps: props.taps.concat({ id: String(tappedAtMs), feeling, tappedAtMs }) };
  }

  function renderButton({ feeling, label }: WidgetContent['checkInOptions'][number]) {
    const isSelected = feeling === props.feeling;
    const isFilled = isSelected && environment.widgetRenderingMode === 'fullColor';
    const labelModifiers = [
      frame({ maxWidth: Infinity, minHeight: 44 }),
      background(isFilled ? colors[feeling] : colors.card, cardShape),
    ];
    return (
      <Button
        key={feeling}
        target={feeling}
        onPress={() => queueTap(feeling)}
        modifiers={[
          buttonStyle('plain'),
          accessibilityLabel(`Check in as ${label}`),
          accessibilityAddTraits(isSelected ? ['isSelected'] : []),
        ]}
      >
        <HStack spacing={6} modifiers={labelModifiers}>
          <Image
            systemName={isSelected ? 'checkmark' : symbols[feeling]}
            size={15}
            color={isFilled ? colors.card : colors[feeling]}
          />
          {renderText(label, 15, isFilled ? colors.card : colors.text, 'semibold')}
        </HStack>
      </Button>
    );
  }

  const levelBar = props.segments.length > 0 && (
    <HStack spacing={3} modifiers={[frame({ height: 8 })]}>
      {props.segments.map((isFilled, index) => (
        <Capsule key={index} modifiers={[foregroundStyle(isFilled ? colors.fill : colors.track)]} />
      ))}
    </HStack>
  );
  const airWarning = renderText(props.airWarning, 15, colors.letter, 'bold');
  const rootModifiers = [
    frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' }),
    containerBackground(colors.background, 'widget'),
    widgetURL('catkin:///'),
  ];

  if (environment.widgetFamily !== 'systemLarge') {
    return (
      <VStack alignment="leading" spacing={4} modifiers={summaryModifiers.concat(rootModifiers)}>
        {renderText(props.place, 13, colors.secondaryText)}
        <Spacer minLength={0} />
        <HStack alignment="firstTextBaseline" spacing={6}>
          {renderText(props.letter, isStandBy ? 72 : 56, colors.letter, 'bold')}
          {airWarning}
        </HStack>
        <Spacer minLength={0} />
        {renderText(props.headline, isStandBy ? 17 : 14, colors.text, 'semibold')}
        {levelBar || renderText(props.detail, 12, colors.secondaryText)}
      </VStack>
    );
  }

  const title = [props.place, props.weekday].filter(Boolean).join(' · ');
  const prompt = props.feeling ? 'Checked in today' : 'How do you feel?';
  return (
    <VStack alignment="leading" spacing={12} modifiers={rootModifiers}>
      <HStack>
        {renderText(title, 13, colors.secondaryText)}
        <Spacer />
        {renderText(props.updatedText, 13, colors.secondaryText)}
      </HStack>
      {props.tiles.length === 0 && <Spacer minLength={0} />}
      <HStack spacing={16} modifiers={summaryModifiers}>
        <VStack spacing={0}>
          {renderText(props.letter, 64, colors.letter, 'bold')}
          {airWarning}
        </VStack>
        <VStack alignment="leading" spacing={6}>
          {renderText(props.headline, 19, colors.text, 'bold')}
          {levelBar}
          {renderText(props.detail, 13, colors.secondaryText)}
        </VStack>
      </HStack>
      {props.tiles.length === 0 ? (
        <Spacer minLength={0} />
      ) : (
        <HStack spacing={8}>{props.tiles.map(renderTile)}</HStack>
      )}
      {props.checkInOptions.length > 0 && (
        <VStack alignment="leading" spacing={8} modifiers={[privacySensitive()]}>
          {renderText(prompt, 15, colors.text, 'semibold')}
          <HStack spacing={8}>{props.checkInOptions.map(renderButton)}</HStack>
        </VStack>
      )}
    </VStack>
  );
}

export const homeWidget = createWidget<HomeWidgetProps>(WIDGET_NAMES.home, renderHomeWidget, {
  ...SETUP_CONTENT,
  taps: [],
});
