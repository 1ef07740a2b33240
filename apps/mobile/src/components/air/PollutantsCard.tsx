import { estimateSmokeLevel, POLLUTANTS, type AirQuality, type SmokeLevel } from '@catkin/core/air';

import type { Tone } from '../../constants/colors';
import { SMOKE_LABELS } from '../../format/forecast/air-text';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { PollutantRow } from './PollutantRow';

const SMOKE_TONES: Record<SmokeLevel, Tone> = {
  low: 'veryLow',
  moderate: 'high',
  high: 'veryHigh',
};

/** Bars are full at this sub-index, or at the overall AQI when that is larger. */
const MIN_FULL_BAR_AQI = 150;

interface PollutantsCardProps {
  airQuality: AirQuality;
  isStale: boolean;
}

export function PollutantsCard({ airQuality, isStale }: PollutantsCardProps) {
  const smokeLevel = estimateSmokeLevel(airQuality.pm25);
  const fullBarAqi = Math.max(MIN_FULL_BAR_AQI, airQuality.overall ?? 0);
  return (
    <Card testID="pollutants">
      <Row isSpread canWrap>
        <AppText variant="label" role="heading">
          Pollutants
        </AppText>
        <AppText variant="label" aria-hidden>
          AQI
        </AppText>
      </Row>
      {POLLUTANTS.map((pollutant) => (
        <PollutantRow
          key={pollutant}
          pollutant={pollutant}
          airQuality={airQuality}
          fullBarAqi={fullBarAqi}
          isStale={isStale}
        />
      ))}
      <Divider />
      <Column gap="xs" accessible testID="smoke-estimate">
        <Row isSpread canWrap>
          <AppText variant="bodyStrong">Smoke estimate</AppText>
          <Badge
            label={smokeLevel ? SMOKE_LABELS[smokeLevel] : 'No data'}
            tone={smokeLevel && !isStale ? SMOKE_TONES[smokeLevel] : 'none'}
          />
        </Row>
        <AppText variant="caption">
          Estimated from fine particles alone, so it cannot identify a fire.
        </AppText>
      </Column>
    </Card>
  );
}
