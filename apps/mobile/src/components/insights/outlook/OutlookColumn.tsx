import { getLimitRelation, type OutlookDay } from '@catkin/core/insights';
import { MAX_UPI } from '@catkin/core/pollen';
import { G } from 'react-native-svg';

import { getUpiTone } from '../../../constants/tones';
import { ColumnTrack, LevelShape, LimitFlag, MissingMark, ValueLabel } from './OutlookMarks';

/** Keeps a level of 0 visible, unlike a missing one. */
const MIN_BAR_HEIGHT = 3;
const LABEL_OFFSET = 10;
const FLAG_OFFSET = 5;

/** The box of a bar at MAX_UPI. */
interface ColumnBox {
  x: number;
  width: number;
  height: number;
  baselineY: number;
}

interface OutlookColumnProps {
  day: OutlookDay;
  box: ColumnBox;
  limitUpi: number | null;
  isStale: boolean;
}

export function getLevelY({ baselineY, height }: ColumnBox, upi: number): number {
  return baselineY - (height * upi) / MAX_UPI;
}

/** One day's bar, value and flag. */
export function OutlookColumn({ day, box, limitUpi, isStale }: OutlookColumnProps) {
  const { x, width, baselineY } = box;
  const centerX = x + width / 2;
  if (day.upi === null) return <MissingMark x={centerX} y={baselineY - LABEL_OFFSET} />;

  const topY = Math.min(getLevelY(box, day.upi), baselineY - MIN_BAR_HEIGHT);
  const labelY = topY - LABEL_OFFSET;
  const relation = getLimitRelation(day.upi, limitUpi);
  const isFlagged = relation === 'above' || relation === 'at';
  return (
    <G testID="outlook-bar">
      <ColumnTrack x={x} y={getLevelY(box, MAX_UPI)} width={width} height={box.height} />
      <LevelShape
        x={x}
        y={topY}
        width={width}
        height={baselineY - topY}
        tone={isStale ? 'none' : getUpiTone(day.upi)}
        isEstimated={day.estimated}
      />
      {isFlagged && <LimitFlag relation={relation} x={centerX - FLAG_OFFSET} y={labelY} />}
      <ValueLabel
        text={String(day.upi)}
        x={isFlagged ? centerX + FLAG_OFFSET : centerX}
        y={labelY}
      />
    </G>
  );
}
