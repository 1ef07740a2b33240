import type { ConditionsSnapshot } from '@catkin/core/conditions';
import { POLLEN_TYPES } from '@catkin/core/pollen';
import { getSeasonStatus, listPlantsInSeason } from '@catkin/core/seasons';

import { describeSeasonStatus } from '../../format/forecast/season-text';
import { ALLERGEN_LABELS } from '../../format/labels';
import { formatAllergens } from '../../format/snapshot-text';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CardHeader } from '../ui/CardHeader';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { MonthAxis, YearBar } from './YearBar';

export function SeasonsCard({ snapshot }: { snapshot: ConditionsSnapshot }) {
  const statuses = POLLEN_TYPES.map((type) => getSeasonStatus(snapshot, type));
  const hasCalendar = statuses.some(({ typicalSeason }) => typicalSeason !== null);
  if (!hasCalendar && statuses.every(({ inSeason }) => inSeason === null)) return null;

  const plants = listPlantsInSeason(snapshot);
  return (
    <Card testID="seasons">
      <CardHeader
        title="Seasons"
        subtitle={plants.length > 0 ? `Plants in season: ${formatAllergens(plants)}` : undefined}
      />
      {statuses.map((status) => (
        <Column key={status.type} gap="xs" accessible testID={`season-${status.type}`}>
          <Row gap="xs" isSpread canWrap>
            <AppText variant="bodyStrong">{ALLERGEN_LABELS[status.type]}</AppText>
            <AppText variant="secondary">{describeSeasonStatus(status)}</AppText>
          </Row>
          {status.typicalSeason && (
            <YearBar
              season={status.typicalSeason}
              localDate={snapshot.localDate}
              tone={snapshot.stale ? 'none' : 'accent'}
            />
          )}
        </Column>
      ))}
      {hasCalendar && <MonthAxis />}
      <AppText variant="caption">
        {hasCalendar
          ? 'Bars show a typical year in your region. This one may run early or late.'
          : 'Typical season dates are available only for the contiguous US.'}
      </AppText>
    </Card>
  );
}
