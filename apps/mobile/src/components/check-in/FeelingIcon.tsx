import type { Feeling } from '@catkin/core/journal';
import Svg, { Circle, Path } from 'react-native-svg';

import { MOUTH_PATHS } from '../../constants/feeling-faces';
import { FEELING_TONES } from '../../constants/tones';
import { useColors } from '../../hooks/use-theme';

/** Decorative. Drawn here because Ionicons has no neutral face. */
export function FeelingIcon({ feeling, size = 22 }: { feeling: Feeling; size?: number }) {
  const color = useColors().tones[FEELING_TONES[feeling]].text;
  const outline = { fill: 'none', stroke: color, strokeWidth: 1.8 };
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Circle cx={12} cy={12} r={10} {...outline} />
      <Circle cx={8.7} cy={9.8} r={1.3} fill={color} />
      <Circle cx={15.3} cy={9.8} r={1.3} fill={color} />
      <Path d={MOUTH_PATHS[feeling]} strokeLinecap="round" {...outline} />
    </Svg>
  );
}
