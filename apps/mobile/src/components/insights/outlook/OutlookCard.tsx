import { listDaysByRelation } from '@catkin/core/insights';
import type { ReactNode } from 'react';

import { formatCount } from '../../../format/text';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { CardHeader } from '../../ui/CardHeader';
import type { OutlookProps } from './outlook-props';
import { OutlookChart } from './OutlookChart';
import { OutlookLegend } from './OutlookLegend';

interface OutlookCardProps extends OutlookProps {
  /** A notice below the legend. */
  children?: ReactNode;
  testID?: string;
}

/** An all-clear needs a current value for every day. */
function OutlookBadge({ days, limitUpi, isStale }: OutlookProps) {
  if (isStale) return <Badge tone="none" label="Out of date" />;
  const aboveCount = listDaysByRelation(days, limitUpi, 'above').length;
  const atCount = listDaysByRelation(days, limitUpi, 'at').length;
  if (aboveCount > 0) {
    return <Badge tone="veryHigh" label={`${formatCount(aboveCount, 'day')} above your limit`} />;
  }
  if (atCount > 0) {
    return <Badge tone="moderate" label={`${formatCount(atCount, 'day')} at your limit`} />;
  }
  const isAllBelow = listDaysByRelation(days, limitUpi, 'below').length === days.length;
  return isAllBelow && <Badge tone="veryLow" label="Below your limit all week" />;
}

export function OutlookCard({ children, testID, ...outlook }: OutlookCardProps) {
  const hasValues = outlook.days.some(({ upi }) => upi !== null);
  return (
    <Card testID={testID}>
      <CardHeader title="Your week">
        <OutlookBadge {...outlook} />
      </CardHeader>
      {hasValues ? (
        <>
          <OutlookChart {...outlook} />
          <OutlookLegend {...outlook} />
          {children}
        </>
      ) : (
        <AppText color="secondaryText">
          There is no pollen forecast for the next 7 days to compare with your limit.
        </AppText>
      )}
    </Card>
  );
}
