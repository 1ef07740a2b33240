import { PALETTES } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { NO_VALUE } from '../../format/labels';
import type { LiveStatusContent } from '../../platform/live-status';

export type LiveActivityProps = ReturnType<typeof buildLiveActivityProps>;

/** Adds the tokens that the layout cannot import. It is dark, as the Dynamic Island always is. */
export function buildLiveActivityProps(content: LiveStatusContent) {
  const { grade, shortTitle, title, detail, caption, expiredText, tone } = content;
  const { card, text, secondaryText, tones } = PALETTES.dark;
  return {
    current: { grade, shortTitle, title, detail, caption, tone: tones[tone] },
    expired: {
      grade: NO_VALUE,
      shortTitle: 'Ended',
      title: expiredText,
      detail: "Open Catkin for today's grade",
      caption: '',
      tone: tones.none,
    },
    colors: { background: card, text, secondaryText },
    spacing: SPACING,
  };
}
