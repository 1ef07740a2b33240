import type { LocalTime } from '@catkin/core/dates';
import type { ComponentType } from 'react';

export interface TimePickerProps {
  accessibilityLabel: string;
  value: LocalTime;
  uses24HourClock: boolean;
  onChange: (value: LocalTime) => void;
}

/** A compact control that shows `value` and opens the system's time picker. */
export type TimePickerComponent = ComponentType<TimePickerProps>;
