import type { ConditionsSnapshot } from '@catkin/core/conditions';
import { findAqiExtremes, listHourlyAqi } from '@catkin/core/forecast';

import { formatWeekday } from '../../format/dates';
import { describeAqiExtremes } from '../../format/forecast/air-text';
import { useFormatPreferences } from '../../hooks/use-settings';
import { Card } from '../ui/Card';
import { CardHeader } from '../ui/CardHeader';
import { AirCredit } from './AirCredit';
import { HourlyAqiChart } from './HourlyAqiChart';

export function HourlyAqiCard({ snapshot }: { snapshot: ConditionsSnapshot }) {
  const preferences = useFormatPreferences();
  const hours = listHourlyAqi(snapshot);
  const extremes = findAqiExtremes(hours);
  if (!extremes) return null;

  const { stale, localDate } = snapshot;
  const summary = describeAqiExtremes(extremes, preferences);
  return (
    <Card testID="hourly-aqi">
      <CardHeader
        title={`Through ${stale ? formatWeekday(localDate) : 'the day'}`}
        subtitle={summary}
      />
      <HourlyAqiChart
        label={`Hourly AQI. ${summary}`}
        hours={hours}
        highestAqi={extremes.highest.aqi}
        isStale={stale}
      />
      <AirCredit />
    </Card>
  );
}
