import { NO_VALUE } from '../format/labels';
import type { WidgetContent } from '../platform/widget-host';
import { getWidgetColors } from './widget-colors';

type PlaceholderText = Pick<WidgetContent, 'headline' | 'shortHeadline' | 'detail' | 'spokenText'>;

/** Gray content without a grade, a date or check-in buttons. */
export function buildPlaceholderContent(text: PlaceholderText): WidgetContent {
  return {
    ...text,
    place: 'Catkin',
    weekday: '',
    date: '',
    updatedText: '',
    letter: NO_VALUE,
    airWarning: '',
    footnote: text.detail,
    inlineText: text.headline,
    segments: [],
    tiles: [],
    feeling: '',
    checkInOptions: [],
    colors: getWidgetColors('none', 'none'),
  };
}

/** The iOS build embeds this with packages stubbed out, so it must call nothing in @catkin/core. */
export const SETUP_CONTENT = buildPlaceholderContent({
  headline: 'Set up Catkin',
  shortHeadline: 'Set up',
  detail: 'Tap to get started',
  spokenText: 'Open Catkin and finish setting up to get your grade.',
});
