import { applyOpacity, PALETTES, type Palette, type Tone } from '../constants/colors';
import { FEELING_TONES } from '../constants/tones';
import type { WidgetColors, WidgetContent } from '../platform/widget-host';

function pickColors(palette: Palette, tone: Tone, pollenTone: Tone): WidgetColors {
  const { tones, card, text, secondaryText } = palette;
  return {
    background: tones[tone].tint,
    card,
    text,
    secondaryText,
    letter: tones[tone].text,
    fill: tones[pollenTone].fill,
    track: applyOpacity(text, 0.12),
    good: tones[FEELING_TONES.good].text,
    okay: tones[FEELING_TONES.okay].text,
    rough: tones[FEELING_TONES.rough].text,
  };
}

export function getWidgetColors(tone: Tone, pollenTone: Tone): WidgetContent['colors'] {
  const dark = pickColors(PALETTES.dark, tone, pollenTone);
  return {
    light: pickColors(PALETTES.light, tone, pollenTone),
    dark,
    // An opaque card would get the same color as the text on it.
    monochrome: { ...dark, card: dark.track },
  };
}
