import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  mode: 'datetime' as const,
  title: 'Start',
  value: new Date('2030-06-02T12:00'),
  minimumDate: new Date('2030-06-01T10:00'),
  maximumDate: new Date('2030-06-30T10:00'),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function getOpenDialog() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

function selectValue(localTime: string) {
  const date = new Date(localTime);
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  act(() => getOpenDialog().onValueChange?.(event, date));
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<AndroidDateTimePicker {...props} />);
});

test('opens the date dialog when mounted', () => {
  expect(getOpenDialog()).toMatchObject({ mode: 'date', value: props.value });
});

test('opens the time dialog on the selected date', () => {
  selectValue('2030-06-05T12:00');

  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: new Date('2030-06-05T12:00') });
});

test.each([
  { selected: '2030-06-01T15:30', expected: '2030-06-01T15:30' },
  { selected: '2030-06-01T08:00', expected: '2030-06-01T10:00' },
])('confirms the time $selected as $expected, within the limits', ({ selected, expected }) => {
  selectValue('2030-06-01T12:00');
  selectValue(selected);

  expect(props.onConfirm.mock.calls).toEqual([[new Date(expected)]]);
});

test('confirms after the date dialog in date mode', () => {
  screen.rerender(<AndroidDateTimePicker {...props} mode="date" />);

  selectValue('2030-06-05T12:00');

  expect(props.onConfirm.mock.calls).toEqual([[new Date('2030-06-05T12:00')]]);
});

test('cancels when the time dialog is dismissed', () => {
  selectValue('2030-06-05T12:00');

  getOpenDialog().onDismiss?.();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test('does not reset the open dialog when its props change', () => {
  screen.rerender(<AndroidDateTimePicker {...props} value={new Date('2030-06-02T12:01')} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('closes the dialog when unmounted', () => {
  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
