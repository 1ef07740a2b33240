import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { TimePicker as AndroidTimePicker } from './TimePicker.android';
import { TimePicker as IosTimePicker } from './TimePicker.ios';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PROPS = { accessibilityLabel: 'Morning time', value: '07:05', uses24HourClock: true };
const SHOWN_DATE = new Date(2001, 0, 10, 7, 5);
const PICKED_DATE = new Date(2027, 3, 13, 0, 30);

test('the iOS picker shows and reports a wall-clock time', async () => {
  const onChange = jest.fn();
  await render(<IosTimePicker {...PROPS} onChange={onChange} />);
  const picker = screen.getByTestId('time-picker');

  await fireEvent(picker, 'valueChange', {}, PICKED_DATE);

  expect(picker.props).toMatchObject({ value: SHOWN_DATE, locale: 'en-GB' });
  expect(onChange).toHaveBeenCalledWith('00:30');
});

test('the Android dialog shows and reports a wall-clock time', async () => {
  const onChange = jest.fn();
  await render(<AndroidTimePicker {...PROPS} onChange={onChange} />);

  await fireEvent.press(screen.getByRole('button', { name: 'Morning time, 07:05' }));
  const options = jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
  options?.onValueChange?.({ nativeEvent: { timestamp: 0, utcOffset: 0 } }, PICKED_DATE);

  expect(options).toMatchObject({ value: SHOWN_DATE, is24Hour: true });
  expect(onChange).toHaveBeenCalledWith('00:30');
});
