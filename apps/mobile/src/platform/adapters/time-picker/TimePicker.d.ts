import type { TimePickerComponent } from '../../time-picker';

export declare const TimePicker: TimePickerComponent;
