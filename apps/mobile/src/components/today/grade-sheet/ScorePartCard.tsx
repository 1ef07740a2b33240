import type { ConditionsSnapshot } from '@catkin/core/conditions';
import { listWeatherFactors, type ScorePart, type ScorePartKind } from '@catkin/core/grade';

import type { FormatPreferences } from '../../../format/format-preferences';
import { SCORE_PART_LABELS } from '../../../format/labels';
import { formatAqi, formatTopPollen } from '../../../format/snapshot-text';
import {
  formatWeatherValue,
  getWeatherWord,
  WEATHER_FACTOR_LABELS,
} from '../../../format/weather-text';
import { useFormatPreferences } from '../../../hooks/use-settings';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { CardHeader } from '../../ui/CardHeader';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { getPartTone } from '../hero/part-tones';

interface ScoreInput {
  label: string;
  value: string;
  costsPoints: boolean;
}

function listInputs(
  kind: ScorePartKind,
  snapshot: ConditionsSnapshot,
  preferences: FormatPreferences,
): ScoreInput[] {
  const { topAllergen, aqi, weather } = snapshot;
  switch (kind) {
    case 'pollen':
      return [
        {
          label: 'Your highest',
          value: formatTopPollen(snapshot),
          costsPoints: Boolean(topAllergen?.upi),
        },
      ];
    case 'air':
      return [
        { label: 'This hour', value: formatAqi(aqi.overall), costsPoints: Boolean(aqi.overall) },
      ];
    case 'weather':
      return listWeatherFactors(weather).map(({ kind: factor, value, penalty }) => ({
        label: factor === 'pressure' ? 'Pressure over 24 h' : WEATHER_FACTOR_LABELS[factor],
        value:
          value === null
            ? 'Unavailable'
            : `${formatWeatherValue(factor, value, preferences)} · ${getWeatherWord(factor, value, penalty > 0)}`,
        costsPoints: penalty > 0,
      }));
  }
}

function formatPointsLost({ pointsLost, maxPoints }: ScorePart): string {
  if (pointsLost === null) return 'Unavailable';
  return pointsLost === 0 ? 'No points lost' : `−${pointsLost} of ${maxPoints} points`;
}

export function ScorePartCard({
  part,
  snapshot,
}: {
  part: ScorePart;
  snapshot: ConditionsSnapshot;
}) {
  const preferences = useFormatPreferences();
  return (
    <Card testID={`score-part-${part.kind}`}>
      <CardHeader title={SCORE_PART_LABELS[part.kind]}>
        <Badge label={formatPointsLost(part)} tone={getPartTone(part, snapshot)} />
      </CardHeader>
      <Column gap="xs">
        {listInputs(part.kind, snapshot, preferences).map(({ label, value, costsPoints }) => (
          <Row key={label} accessible isSpread canWrap>
            <AppText variant="secondary">{label}</AppText>
            <AppText variant={costsPoints ? 'secondaryStrong' : 'secondary'}>{value}</AppText>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
