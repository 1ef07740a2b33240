import { getAqiCategory, type AirQuality, type Pollutant } from '@catkin/core/air';
import { StyleSheet } from 'react-native';

import { getAqiTone } from '../../constants/tones';
import { formatConcentration, POLLUTANT_LABELS } from '../../format/forecast/air-text';
import { AQI_LABELS, NO_VALUE } from '../../format/labels';
import { useIsStacked } from '../../hooks/use-layout';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { ProgressBar } from '../ui/meters/ProgressBar';
import { Row } from '../ui/Row';

interface PollutantRowProps {
  pollutant: Pollutant;
  airQuality: AirQuality;
  /** The sub-index that fills the bar. */
  fullBarAqi: number;
  isStale: boolean;
}

export function PollutantRow({ pollutant, airQuality, fullBarAqi, isStale }: PollutantRowProps) {
  const isStacked = useIsStacked();
  const subAqi = airQuality.subAqi[pollutant];
  const { short, long } = POLLUTANT_LABELS[pollutant];
  const concentration = formatConcentration(pollutant, airQuality[pollutant]);
  const spokenIndex =
    subAqi === null ? '' : `, AQI ${subAqi}, ${AQI_LABELS[getAqiCategory(subAqi)]}`;

  const amount = (
    <AppText variant="secondary" style={!isStacked && styles.amount}>
      {concentration}
    </AppText>
  );
  const bar = (
    <ProgressBar
      fraction={(subAqi ?? 0) / fullBarAqi}
      tone={isStale ? 'none' : getAqiTone(subAqi)}
      style={!isStacked && styles.bar}
    />
  );
  return (
    <Column
      gap="xs"
      accessible
      role="group"
      aria-label={`${long}, ${concentration}${spokenIndex}`}
      testID={`pollutant-${pollutant}`}
    >
      <Row isSpread>
        <AppText variant="bodyStrong" style={!isStacked && styles.name}>
          {short}
        </AppText>
        {!isStacked && amount}
        {!isStacked && bar}
        <AppText variant="bodyStrong" style={!isStacked && styles.subAqi}>
          {subAqi ?? NO_VALUE}
        </AppText>
      </Row>
      {isStacked && amount}
      {isStacked && bar}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexBasis: 54 },
  amount: { flexGrow: 1.5, flexBasis: 80 },
  bar: { flexGrow: 4, flexBasis: 40 },
  subAqi: { flexGrow: 0.6, flexBasis: 32, textAlign: 'right' },
});
