import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  background,
  clipShape,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';

import type { LiveActivityProps } from './live-activity-props';

/** The `'widget'` directive serializes this function, so it can use only its props and @expo/ui. */
export function PollenLiveActivity(
  props: LiveActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const { colors, spacing } = props;
  const status = environment.isStale ? props.expired : props.current;
  const badgeSize = 56;

  const renderLine = (
    text: string,
    textStyle: 'title' | 'headline' | 'subheadline' | 'caption',
    weight: 'regular' | 'bold',
    color: string,
  ) => (
    <Text modifiers={[font({ textStyle, weight }), foregroundStyle(color), lineLimit(1)]}>
      {text}
    </Text>
  );

  const summary = (
    <HStack spacing={spacing.md}>
      <VStack
        modifiers={[
          frame({ width: badgeSize, height: badgeSize }),
          background(status.tone.tint),
          clipShape('circle'),
        ]}
      >
        {renderLine(status.grade, 'title', 'bold', status.tone.text)}
      </VStack>
      <VStack alignment="leading" spacing={spacing.xxs}>
        {renderLine(status.title, 'headline', 'bold', colors.text)}
        {renderLine(status.detail, 'subheadline', 'regular', colors.text)}
        {status.caption
          ? renderLine(status.caption, 'caption', 'regular', colors.secondaryText)
          : null}
      </VStack>
      <Spacer />
    </HStack>
  );
  const letter = renderLine(status.grade, 'headline', 'bold', status.tone.text);

  return {
    banner: (
      <VStack modifiers={[padding({ all: spacing.lg }), activityBackgroundTint(colors.background)]}>
        {summary}
      </VStack>
    ),
    compactLeading: letter,
    compactTrailing: renderLine(status.shortTitle, 'caption', 'bold', colors.text),
    minimal: letter,
    expandedBottom: summary,
  };
}
