import { listDaysByRelation } from '@catkin/core/insights';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import {
  describeEstimates,
  joinDayNames,
  RELATION_LABELS,
} from '../../../format/insights/outlook-text';
import { formatUpi } from '../../../format/labels';
import { useToday } from '../../../hooks/use-time';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import type { OutlookProps } from './outlook-props';
import { LevelShape, LimitFlag, LimitLine, MissingMark } from './OutlookMarks';

const KEY_SIZE = 18;
const KEY_CENTER = KEY_SIZE / 2;

function LegendRow({ text, children }: { text: string; children: ReactNode }) {
  return (
    <Row>
      <Svg aria-hidden width={KEY_SIZE} height={KEY_SIZE}>
        {children}
      </Svg>
      <AppText variant="secondary" style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

/** Names the days behind each mark that the chart draws. */
export function OutlookLegend({ days, limitUpi }: OutlookProps) {
  const today = useToday();
  const estimatedDays = days.filter(({ estimated }) => estimated);
  const missingDays = days.filter(({ upi }) => upi === null);
  return (
    <Column gap="xs">
      {limitUpi !== null && (
        <LegendRow text={`Your limit: ${formatUpi(limitUpi)}`}>
          <LimitLine startX={0} endX={KEY_SIZE} y={KEY_CENTER} />
        </LegendRow>
      )}
      {(['above', 'at'] as const).map((relation) => {
        const flaggedDays = listDaysByRelation(days, limitUpi, relation);
        const text = `${RELATION_LABELS[relation]}: ${joinDayNames(flaggedDays, today)}`;
        return (
          flaggedDays.length > 0 && (
            <LegendRow key={relation} text={text}>
              <LimitFlag relation={relation} x={KEY_CENTER} y={KEY_CENTER} />
            </LegendRow>
          )
        );
      })}
      {estimatedDays.length > 0 && (
        <LegendRow text={describeEstimates(estimatedDays, today)}>
          <LevelShape
            x={2}
            y={2}
            width={KEY_SIZE - 4}
            height={KEY_SIZE - 4}
            tone="none"
            isEstimated
          />
        </LegendRow>
      )}
      {missingDays.length > 0 && (
        <LegendRow text={`No pollen data for ${joinDayNames(missingDays, today)}.`}>
          <MissingMark x={KEY_CENTER} y={KEY_CENTER} />
        </LegendRow>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
