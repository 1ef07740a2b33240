import type { ConditionsSnapshot } from '@catkin/core/conditions';
import { getTomorrowTrend, type PollenTrend } from '@catkin/core/forecast';

import type { Tone } from '../../../constants/colors';
import { TREND_LABELS } from '../../../format/outdoor-text';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Divider } from '../../ui/Divider';
import type { IconName } from '../../ui/Icon';
import { Row } from '../../ui/Row';

const TREND_BADGES: Record<PollenTrend, { icon: IconName; tone: Tone }> = {
  higher: { icon: 'arrow-up', tone: 'high' },
  same: { icon: 'arrow-forward', tone: 'none' },
  lower: { icon: 'arrow-down', tone: 'veryLow' },
};

export function TomorrowTrend({ snapshot }: { snapshot: ConditionsSnapshot }) {
  const { forecast, allergens } = snapshot;
  const trend = getTomorrowTrend(forecast, allergens);
  if (!trend) return null;

  const isEstimated = forecast.slice(0, 2).some(({ estimated }) => estimated);
  const label = isEstimated ? `${TREND_LABELS[trend]} (estimate)` : TREND_LABELS[trend];
  return (
    <>
      <Divider />
      <Row isSpread canWrap accessible testID="tomorrow-trend">
        <AppText variant="bodyStrong">Pollen tomorrow</AppText>
        <Badge label={label} {...TREND_BADGES[trend]} />
      </Row>
    </>
  );
}
