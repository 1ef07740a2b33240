import type { LocalTime } from '@catkin/core/dates';
import dayjs from 'dayjs';

/** The native pickers edit a `Date` in the phone's zone. No zone skips an hour on this date. */
const REFERENCE_DATE = '2001-01-10';

export function toPickerDate(localTime: LocalTime): Date {
  return dayjs(`${REFERENCE_DATE}T${localTime}`).toDate();
}

export function fromPickerDate(date: Date): LocalTime {
  return dayjs(date).format('HH:mm');
}
