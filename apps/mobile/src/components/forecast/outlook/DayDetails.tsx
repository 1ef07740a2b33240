import type { ConditionsSnapshot, ForecastDay } from '@catkin/core/conditions';
import { hasPollenData } from '@catkin/core/forecast';
import { isStormLikely } from '@catkin/core/weather';

import { formatLongDate } from '../../../format/dates';
import { AIR_AND_WEATHER_CREDIT } from '../../../format/labels';
import { formatPercent } from '../../../format/units';
import { PollenBreakdown } from '../../pollen/PollenBreakdown';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { CardHeader } from '../../ui/CardHeader';
import { Column } from '../../ui/Column';
import { Divider } from '../../ui/Divider';
import { Row } from '../../ui/Row';

export function DayDetails({ day, snapshot }: { day: ForecastDay; snapshot: ConditionsSnapshot }) {
  const { allergens, stale } = snapshot;
  const { localDate, stormProb } = day;
  return (
    <Column gap="md" testID="day-details">
      <Divider />
      <CardHeader title={formatLongDate(localDate)} />
      {hasPollenData(day) ? (
        <PollenBreakdown levels={day} allergens={allergens} isStale={stale} />
      ) : (
        <AppText color="secondaryText">No pollen data for this day.</AppText>
      )}
      <Divider />
      <Row isSpread canWrap accessible testID="storm-chance">
        <AppText variant="bodyStrong">Storm chance</AppText>
        <Badge
          label={stormProb === null ? 'No data' : formatPercent(stormProb)}
          icon="thunderstorm-outline"
          tone={isStormLikely(stormProb) && !stale ? 'high' : 'none'}
        />
      </Row>
      <AppText variant="caption">{AIR_AND_WEATHER_CREDIT}</AppText>
    </Column>
  );
}
