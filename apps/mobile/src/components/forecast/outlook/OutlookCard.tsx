import type { ConditionsSnapshot } from '@catkin/core/conditions';
import type { LocalDate } from '@catkin/core/dates';
import { findBestDay, hasPollenData, OUTLOOK_DAY_COUNT } from '@catkin/core/forecast';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/layout';
import { describeOutlook } from '../../../format/forecast/outlook-text';
import { POLLEN_CREDIT } from '../../../format/labels';
import { useMissingSourceAction } from '../../../hooks/forecast/use-missing-source-action';
import { useIsStacked } from '../../../hooks/use-layout';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { CardHeader } from '../../ui/CardHeader';
import { Column } from '../../ui/Column';
import { Button } from '../../ui/controls/Button';
import { DayButton } from './DayButton';
import { DayDetails } from './DayDetails';
import { TomorrowTrend } from './TomorrowTrend';

/** Five columns that each hold the word "Moderate" need this screen width. */
const MIN_STRIP_WIDTH = 350;

export function OutlookCard({ snapshot }: { snapshot: ConditionsSnapshot }) {
  const isList = useIsStacked(MIN_STRIP_WIDTH);
  const missingSourceAction = useMissingSourceAction(snapshot, 'pollen');
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);

  const { forecast, allergens, stale } = snapshot;
  const days = forecast.slice(0, OUTLOOK_DAY_COUNT);
  const bestDay = stale ? null : findBestDay(forecast, allergens);
  const selectedDay = days.find(({ localDate }) => localDate === selectedDate);
  const hasPollen = days.some(hasPollenData);
  const hasEstimates = days.some(({ estimated }) => estimated);

  return (
    <Card testID="outlook">
      <CardHeader {...describeOutlook(snapshot, bestDay)} />
      <View style={[styles.days, !isList && styles.strip]}>
        {days.map((day) => (
          <DayButton
            key={day.localDate}
            day={day}
            snapshot={snapshot}
            isListRow={isList}
            isBest={day === bestDay}
            isSelected={day === selectedDay}
            onPress={() => setSelectedDate(day === selectedDay ? null : day.localDate)}
          />
        ))}
      </View>
      {!stale && <TomorrowTrend snapshot={snapshot} />}
      {selectedDay && <DayDetails day={selectedDay} snapshot={snapshot} />}
      <Column gap="xxs">
        {!selectedDay && <AppText variant="caption">Tap a day for its details.</AppText>}
        {hasEstimates && <AppText variant="caption">Dashed days are estimates.</AppText>}
        {hasPollen && <AppText variant="caption">{POLLEN_CREDIT}</AppText>}
      </Column>
      {!hasPollen && <Button {...missingSourceAction} variant="secondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { marginHorizontal: -SPACING.sm },
  strip: { flexDirection: 'row' },
});
