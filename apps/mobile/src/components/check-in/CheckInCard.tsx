import { addDays, type LocalDate } from '@catkin/core/dates';
import { useState } from 'react';

import { formatTimestamp } from '../../format/dates';
import { useTodayCheckIn } from '../../hooks/journal/use-today-check-in';
import { useLayoutMode } from '../../hooks/use-layout';
import { useFormatPreferences } from '../../hooks/use-settings';
import { useTimezone, useToday } from '../../hooks/use-time';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CardHeader } from '../ui/CardHeader';
import { TextButton } from '../ui/controls/TextButton';
import { Banner } from '../ui/feedback/Banner';
import { Row } from '../ui/Row';
import { CheckInSheet } from './CheckInSheet';
import { FeelingButtons } from './FeelingButtons';

export function CheckInCard() {
  const today = useToday();
  const timezone = useTimezone();
  const preferences = useFormatPreferences();
  const isGlance = useLayoutMode() === 'glance';
  const [sheetDate, setSheetDate] = useState<LocalDate | null>(null);
  const { checkIn, hasDetails, isYesterdayEmpty, hasReadFailed, retry, selectFeeling } =
    useTodayCheckIn(today);

  const title = checkIn
    ? `Checked in at ${formatTimestamp(checkIn.updatedAt, timezone, preferences)}`
    : 'How do you feel today?';
  const noteButton = (
    <TextButton
      label={hasDetails ? 'Edit note' : 'Add a note'}
      onPress={() => setSheetDate(today)}
      testID="check-in-note"
    />
  );
  const yesterdayButton = isYesterdayEmpty && !isGlance && (
    <TextButton
      label="Log yesterday"
      onPress={() => setSheetDate(addDays(today, -1))}
      testID="log-yesterday"
    />
  );

  return (
    <Card testID="check-in-card">
      <CardHeader title={title}>{checkIn ? noteButton : yesterdayButton}</CardHeader>
      <FeelingButtons selected={checkIn?.feeling ?? null} onSelect={selectFeeling} />
      {checkIn && yesterdayButton && (
        <Row isSpread canWrap>
          <AppText variant="secondary">Missed a day?</AppText>
          {yesterdayButton}
        </Row>
      )}
      {hasReadFailed && (
        <Banner
          icon="alert-circle-outline"
          text="Couldn't read your journal from this phone's storage."
          action={{ label: 'Retry', onPress: retry }}
        />
      )}
      {sheetDate && <CheckInSheet localDate={sheetDate} onClose={() => setSheetDate(null)} />}
    </Card>
  );
}
