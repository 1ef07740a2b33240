import { AppText } from '@catkin/mobile/src/components/ui/AppText';
import { Column } from '@catkin/mobile/src/components/ui/Column';
import { Button } from '@catkin/mobile/src/components/ui/controls/Button';
import { SegmentedControl } from '@catkin/mobile/src/components/ui/controls/SegmentedControl';
import { Row } from '@catkin/mobile/src/components/ui/Row';
import { applyOpacity } from '@catkin/mobile/src/constants/colors';
import { RADII, SPACING } from '@catkin/mobile/src/constants/layout';
import { formatTime } from '@catkin/mobile/src/format/dates';
import { createStylesHook } from '@catkin/mobile/src/hooks/use-theme';
import type { TimePickerProps } from '@catkin/mobile/src/platform/time-picker';
import { useState } from 'react';
import { Modal, ScrollView } from 'react-native';

import { NumberGrid } from './NumberGrid';

const PERIODS = [
  { value: 'am', label: 'AM' },
  { value: 'pm', label: 'PM' },
] as const;
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Stands in for the system's time dialog. */
export function TimeDialog({
  accessibilityLabel,
  value,
  uses24HourClock,
  onChange,
  onClose,
}: TimePickerProps & { onClose: () => void }) {
  const styles = useStyles();
  const [hour, setHour] = useState(Number(value.slice(0, 2)));
  const [minute, setMinute] = useState(Number(value.slice(3)));
  const time = `${padNumber(hour)}:${padNumber(minute)}`;
  const firstHour = uses24HourClock || hour < 12 ? 0 : 12;
  const hours = Array.from({ length: uses24HourClock ? 24 : 12 }, (_, index) => firstHour + index);

  function confirmTime() {
    onChange(time);
    onClose();
  }

  return (
    <Modal aria-label={accessibilityLabel} transparent onRequestClose={onClose}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centered}>
        <Column gap="lg" style={styles.dialog} testID="time-picker-dialog">
          <Column>
            <AppText variant="secondary" isCentered>
              {accessibilityLabel}
            </AppText>
            <AppText variant="title" role="heading" isCentered>
              {formatTime(time, { uses24HourClock })}
            </AppText>
          </Column>
          {!uses24HourClock && (
            <SegmentedControl
              label="AM or PM"
              options={PERIODS}
              value={hour < 12 ? 'am' : 'pm'}
              onChange={(period) => setHour((hour % 12) + (period === 'pm' ? 12 : 0))}
              testID="time-picker-period"
            />
          )}
          <NumberGrid
            title="Hour"
            values={hours}
            selectedValue={hour}
            formatValue={uses24HourClock ? padNumber : (option) => String(option % 12 || 12)}
            onSelect={setHour}
            testID="time-picker-hour"
          />
          <NumberGrid
            title="Minute"
            values={MINUTES}
            selectedValue={minute}
            formatValue={padNumber}
            onSelect={setMinute}
            testID="time-picker-minute"
          />
          <Row canWrap>
            <Button label="Cancel" variant="secondary" onPress={onClose} style={styles.action} />
            <Button
              label="Done"
              onPress={confirmTime}
              style={styles.action}
              testID="time-picker-done"
            />
          </Row>
        </Column>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { backgroundColor: applyOpacity(colors.scrim, 0.5) },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.sm },
  dialog: {
    width: '100%',
    maxWidth: 340,
    padding: SPACING.lg,
    borderRadius: RADII.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  action: { flexGrow: 1 },
}));
