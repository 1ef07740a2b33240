import DateTimePicker from '@react-native-community/datetimepicker';

import { useColors } from '../../../hooks/use-theme';
import type { TimePickerProps } from '../../time-picker';
import { fromPickerDate, toPickerDate } from './picker-date';

export function TimePicker({
  accessibilityLabel,
  value,
  uses24HourClock,
  onChange,
}: TimePickerProps) {
  return (
    <DateTimePicker
      aria-label={accessibilityLabel}
      mode="time"
      display="compact"
      // The iOS picker takes its clock format only from a locale.
      locale={uses24HourClock ? 'en-GB' : 'en-US'}
      accentColor={useColors().accent}
      value={toPickerDate(value)}
      onValueChange={(_event, date) => onChange(fromPickerDate(date))}
      testID="time-picker"
    />
  );
}
