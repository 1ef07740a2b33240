import { addDays } from '@catkin/core/dates';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatJournalDate } from '../../format/journal/journal-text';
import { useApp } from '../../hooks/use-app';
import { useFormatPreferences } from '../../hooks/use-settings';
import { useToday } from '../../hooks/use-time';
import type { EntryDateTime } from '../../services/routine/routine-entries';
import { FormField } from '../journal/FormField';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/controls/IconButton';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';

interface DateTimeFieldProps {
  value: EntryDateTime;
  error?: string;
  onChange: (value: EntryDateTime) => void;
}

export function DateTimeField({ value, error, onChange }: DateTimeFieldProps) {
  const { TimePicker } = useApp();
  const { uses24HourClock } = useFormatPreferences();
  const today = useToday();
  const moveDate = (dayCount: number) =>
    onChange({ ...value, localDate: addDays(value.localDate, dayCount) });

  return (
    <FormField label="When" error={error}>
      <Card style={styles.card}>
        <Row gap="xs">
          <AppText variant="bodyStrong" aria-live="polite" style={styles.date}>
            {formatJournalDate(value.localDate, today)}
          </AppText>
          <IconButton icon="chevron-back" label="Previous day" onPress={() => moveDate(-1)} />
          <IconButton
            icon="chevron-forward"
            label="Next day"
            isDisabled={value.localDate >= today}
            onPress={() => moveDate(1)}
          />
        </Row>
        <Divider />
        <Row isSpread canWrap>
          <AppText variant="bodyStrong">Time</AppText>
          <TimePicker
            accessibilityLabel="Time"
            value={value.localTime}
            uses24HourClock={uses24HourClock}
            onChange={(localTime) => onChange({ ...value, localTime })}
          />
        </Row>
      </Card>
    </FormField>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  date: { flex: 1 },
});
