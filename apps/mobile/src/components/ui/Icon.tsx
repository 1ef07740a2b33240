import Ionicons from '@expo/vector-icons/Ionicons';

import { useTextColor, type TextColor } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'secondaryText' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useTextColor(color)} />;
}
