import { addDays, type LocalDate } from '@catkin/core/dates';
import { useState } from 'react';

import { formatTimestamp } from '../../format/dates';
import { useTodayCheckIn } from '../../hooks/journal/use-today-check-in';
import { useIsStacked, useLayoutMode } from '../../hooks/use-layout';
import { useFormatPreferences } from '../../hooks/use-settings';
import { useTimezone, useToday } from '../../hooks/use-time';
import { Card } from '../ui/Card';
import { CardHeader } from '../ui/CardHeader';
import { TextButton } from '../ui/controls/TextButton';
import { Banner } from '../ui/feedback/Banner';
import { Row } from '../ui/Row';
import { CheckInSheet } from './CheckInSheet';
import { FeelingButtons } from './FeelingButtons';

const MIN_HEADER_ACTION_WIDTH = 375;

export function CheckInCard() {
  const today = useToday();
  const timezone = useTimezone();
  const preferences = useFormatPreferences();
  const isGlance = useLayoutMode() === 'glance';
  const isCompact = useIsStacked(MIN_HEADER_ACTION_WIDTH);
  const [sheetDate, setSheetDate] = useState<LocalDate | null>(null);
  const { checkIn, hasDetails, isYesterdayEmpty, hasReadFailed, retry, selectFeeling } =
    useTodayCheckIn(today);

  const title = checkIn
    ? `Checked in at ${formatTimestamp(checkIn.updatedAt, timezone, preferences)}`
    : 'How do you feel today?';
  const noteButton = checkIn && (
    <TextButton
      key="note"
      label={hasDetails ? 'Edit note' : 'Add a note'}
      onPress={() => setSheetDate(today)}
      testID="check-in-note"
    />
  );
  const yesterdayButton = isYesterdayEmpty && !isGlance && (
    <TextButton
      key="yesterday"
      label="Log yesterday"
      onPress={() => setSheetDate(addDays(today, -1))}
      testID="log-yesterday"
    />
  );

  // An action that wrapped below the title would move the buttons as the journal loads.
  const actions = [noteButton, yesterdayButton].filter(Boolean);
  const [headerAction, ...footerActions] = isCompact && !isGlance ? [null, ...actions] : actions;

  return (
    <Card testID="check-in-card">
      <CardHeader title={title}>{headerAction}</CardHeader>
      <FeelingButtons selected={checkIn?.feeling ?? null} onSelect={selectFeeling} />
      {footerActions.length > 0 && (
        <Row gap="xxl" isSpread canWrap>
          {footerActions}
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
