import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { TimeButton } from '../../../components/settings/TimeButton';
import type { TimePickerProps } from '../../time-picker';
import { fromPickerDate, toPickerDate } from './picker-date';

export function TimePicker({ onChange, ...props }: TimePickerProps) {
  function openDialog() {
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: props.uses24HourClock,
      value: toPickerDate(props.value),
      onValueChange: (_event, date) => onChange(fromPickerDate(date)),
    });
  }

  return <TimeButton {...props} onPress={openDialog} />;
}
