import type { LimitRelation } from '@catkin/core/insights';
import { Circle, Line, Path, Rect, Text } from 'react-native-svg';

import type { Tone } from '../../../constants/colors';
import { RADII } from '../../../constants/layout';
import { TYPOGRAPHY } from '../../../constants/typography';
import { useColors } from '../../../hooks/use-theme';
import { useTextColor, type TextColor } from '../../ui/AppText';

// The SVG marks that the chart and its legend share.

const STROKE_WIDTH = 1.5;
/** From the middle of a caption digit to its baseline. */
const BASELINE_OFFSET = 4;

/** The center of a mark. */
interface Point {
  x: number;
  y: number;
}

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The full range behind a bar. */
export function ColumnTrack(box: Box) {
  return <Rect {...box} rx={RADII.badge} fill={useColors().track} fillOpacity={0.4} />;
}

interface LevelShapeProps extends Box {
  tone: Tone;
  isEstimated: boolean;
}

export function LevelShape({ tone, isEstimated, ...box }: LevelShapeProps) {
  const { fill, tint } = useColors().tones[tone];
  const radius = Math.min(RADII.badge, box.height / 4);
  const paint = isEstimated
    ? { fill: tint, stroke: fill, strokeWidth: STROKE_WIDTH, strokeDasharray: '3 3' }
    : { fill };
  return <Rect {...box} {...paint} rx={radius} />;
}

export function LimitLine({
  startX,
  endX,
  y,
  testID,
}: {
  startX: number;
  endX: number;
  y: number;
  testID?: string;
}) {
  const { text } = useColors();
  return (
    <Line
      x1={startX}
      x2={endX}
      y1={y}
      y2={y}
      stroke={text}
      strokeWidth={STROKE_WIDTH}
      strokeDasharray="4 3"
      testID={testID}
    />
  );
}

/** A triangle above the limit and a dot at it, so that the flag does not rely on color. */
export function LimitFlag({
  relation,
  x,
  y,
}: Point & { relation: Exclude<LimitRelation, 'below'> }) {
  const { tones } = useColors();
  if (relation === 'at') return <Circle cx={x} cy={y} r={3.5} fill={tones.moderate.text} />;
  return <Path d={`M${x} ${y - 4}l4.5 8h-9z`} fill={tones.veryHigh.text} />;
}

export function ValueLabel({
  text,
  color = 'text',
  x,
  y,
}: Point & { text: string; color?: TextColor }) {
  const { fontFamily, fontSize } = TYPOGRAPHY.captionStrong;
  return (
    <Text
      x={x}
      y={y + BASELINE_OFFSET}
      fill={useTextColor(color)}
      fontFamily={fontFamily}
      fontSize={fontSize}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}

export function MissingMark(point: Point) {
  return <ValueLabel text="?" color="secondaryText" {...point} />;
}
