import type { Feeling } from '@catkin/core/journal';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import { MOUTH_PATHS } from '../../constants/feeling-faces';
import { BUTTON_HEIGHT, RADII, SPACING } from '../../constants/layout';
import { WidgetText, type AndroidWidgetProps } from './widget-parts';

export const CHECK_IN_ACTION = 'CHECK_IN';

function buildFaceSvg(feeling: Feeling, color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="${color}" stroke-width="1.8" stroke-linecap="round"><circle cx="12" cy="12" r="10"/><path d="M9 9v1M15 9v1${MOUTH_PATHS[feeling]}"/></svg>`;
}

function getPrompt(isCheckedIn: boolean, hasSaveFailed: boolean): string {
  if (hasSaveFailed) return "Couldn't save. Tap to try again.";
  return isCheckedIn ? '✓ Checked in · tap to change' : 'How do you feel?';
}

export function CheckInButtons({
  content,
  colors,
  hasSaveFailed,
}: AndroidWidgetProps & { hasSaveFailed: boolean }) {
  return (
    <FlexWidget style={{ width: 'match_parent', flexGap: SPACING.sm }}>
      <WidgetText
        text={getPrompt(content.feeling !== '', hasSaveFailed)}
        variant="bodyStrong"
        color={hasSaveFailed ? colors.rough : colors.text}
      />
      <FlexWidget style={{ flexDirection: 'row', flexGap: SPACING.sm, width: 'match_parent' }}>
        {content.checkInOptions.map(({ feeling, label }) => (
          <FlexWidget
            key={feeling}
            clickAction={CHECK_IN_ACTION}
            clickActionData={{ feeling }}
            accessibilityLabel={`Check in as ${label}`}
            style={{
              flex: 1,
              width: 0,
              height: BUTTON_HEIGHT,
              flexDirection: 'row',
              alignItems: 'center',
              justifyContent: 'center',
              flexGap: SPACING.xs,
              borderRadius: RADII.control,
              backgroundColor: colors.card,
            }}
          >
            <SvgWidget
              svg={buildFaceSvg(feeling, colors[feeling])}
              style={{ width: 18, height: 18 }}
            />
            <WidgetText text={label} variant="secondaryStrong" color={colors.text} />
          </FlexWidget>
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}
