import type { AqiCategory } from '@catkin/core/air';

export type ColorScheme = 'light' | 'dark';

/** `fill` is for shapes. `text` reaches 4.5:1 on `tint`, on cards and on the page. */
interface ToneColors {
  fill: string;
  tint: string;
  text: string;
}

/** One severity scale serves pollen, grades, feelings and AQI. `accent` carries no severity. */
export type Tone =
  | 'accent'
  | 'none'
  | 'veryLow'
  | 'low'
  | 'moderate'
  | 'high'
  | 'veryHigh'
  | Extract<AqiCategory, 'veryUnhealthy' | 'hazardous'>;

export interface Palette {
  page: string;
  card: string;
  muted: string;
  border: string;
  track: string;
  text: string;
  secondaryText: string;
  accent: string;
  onAccent: string;
  switchThumb: string;
  shadow: string;
  scrim: string;
  tones: Record<Tone, ToneColors>;
}

const LIGHT: Palette = {
  page: '#FDFBF9',
  card: '#FFFFFF',
  muted: '#EAF2EA',
  border: '#E2E6E1',
  track: '#E6EAE5',
  text: '#2C3531',
  secondaryText: '#5A6B64',
  accent: '#467563',
  onAccent: '#FFFFFF',
  switchThumb: '#FFFFFF',
  shadow: '#2C35310F',
  scrim: '#0F1613',
  tones: {
    accent: { fill: '#467563', tint: '#EAF2EA', text: '#467563' },
    none: { fill: '#A9B7B0', tint: '#EEF1EE', text: '#5A6B64' },
    veryLow: { fill: '#3FA277', tint: '#E1F3E9', text: '#1C6B48' },
    low: { fill: '#8DB843', tint: '#EDF5DC', text: '#4A6614' },
    moderate: { fill: '#E5A823', tint: '#FDF2D3', text: '#805600' },
    high: { fill: '#E8742C', tint: '#FFE9D8', text: '#9A3412' },
    veryHigh: { fill: '#D23F3F', tint: '#FDE0DE', text: '#991B1B' },
    veryUnhealthy: { fill: '#8F3F97', tint: '#F4E4F6', text: '#722A7A' },
    hazardous: { fill: '#7E0023', tint: '#F7E2E7', text: '#7E0023' },
  },
};

const DARK: Palette = {
  page: '#0F1613',
  card: '#18211D',
  muted: '#1A2E28',
  border: '#2C3A35',
  track: '#2A3530',
  text: '#F4F7F5',
  secondaryText: '#A8B5AF',
  accent: '#7BAF9A',
  onAccent: '#0F1613',
  switchThumb: '#F4F7F5',
  shadow: '#00000033',
  scrim: '#000000',
  tones: {
    accent: { fill: '#7BAF9A', tint: '#1A2E28', text: '#7BAF9A' },
    none: { fill: '#6C7B74', tint: '#202925', text: '#A8B5AF' },
    veryLow: { fill: '#4CC38F', tint: '#14301F', text: '#7FDDB2' },
    low: { fill: '#A5CF58', tint: '#232E13', text: '#C3E282' },
    moderate: { fill: '#F2BC3F', tint: '#352A0E', text: '#F7D47C' },
    high: { fill: '#FB923C', tint: '#38200F', text: '#FDBA85' },
    veryHigh: { fill: '#F87171', tint: '#3B1717', text: '#FCA5A5' },
    veryUnhealthy: { fill: '#B968C2', tint: '#2F1733', text: '#E3B2E8' },
    hazardous: { fill: '#C2415F', tint: '#35101A', text: '#F4A6B8' },
  },
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT, dark: DARK };

/** Adds an alpha channel to a `#RRGGBB` color. `opacity` is in [0, 1]. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
