import { getScoreInputs, type ConditionsSnapshot } from '@catkin/core/conditions';
import { listScoreParts } from '@catkin/core/grade';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { useEntranceProgress } from '../../../hooks/use-entrance-progress';
import { useColors } from '../../../hooks/use-theme';
import { getPartTone } from './part-tones';

const VIEW_SIZE = 148;
const CENTER = VIEW_SIZE / 2;
const STROKE_WIDTH = 9;
const RING_STEP = 11.5;

interface RingArcsProps {
  snapshot: ConditionsSnapshot;
  isAnimated: boolean;
}

/** Pollen, air and weather from the outside in, each filled to its own score. */
export function RingArcs({ snapshot, isAnimated }: RingArcsProps) {
  const { tones } = useColors();
  const progress = useEntranceProgress(isAnimated);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}
      style={StyleSheet.absoluteFill}
    >
      {listScoreParts(getScoreInputs(snapshot)).map((part, index) => {
        const radius = CENTER - STROKE_WIDTH / 2 - index * RING_STEP;
        const circumference = 2 * Math.PI * radius;
        const stroke = tones[getPartTone(part, snapshot)].fill;
        const ring = {
          cx: CENTER,
          cy: CENTER,
          r: radius,
          fill: 'none',
          stroke,
          strokeWidth: STROKE_WIDTH,
        };
        return (
          <G key={part.kind} transform={`rotate(-90 ${CENTER} ${CENTER})`}>
            <Circle {...ring} strokeOpacity={0.22} />
            {part.score !== null && (
              <Circle
                {...ring}
                strokeLinecap="round"
                strokeDasharray={[
                  Math.max((circumference * progress * part.score) / 100, 0.01),
                  circumference,
                ]}
              />
            )}
          </G>
        );
      })}
    </Svg>
  );
}
