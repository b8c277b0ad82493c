import '../../i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { SimulatedSafeAreaProvider } from '../../../dev/fakes/SimulatedSafeAreaProvider';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

function renderPicker(
  value = new Date('2030-06-02T12:00'),
  mode: 'date' | 'datetime' = 'datetime',
) {
  const props = {
    mode,
    title: 'Start',
    value,
    minimumDate: new Date('2030-06-01T10:00'),
    maximumDate: new Date('2030-06-30T10:00'),
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  render(<IosDateTimePicker {...props} />, { wrapper: SimulatedSafeAreaProvider });
  return props;
}

test("confirms only the spinner's last value", () => {
  const { onConfirm } = renderPicker();
  fireEvent(screen.getByLabelText('Start'), 'valueChange', {}, new Date('2030-06-03T12:00'));
  fireEvent(screen.getByLabelText('Start'), 'valueChange', {}, new Date('2030-06-03T15:30'));

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[new Date('2030-06-03T15:30')]]);
});

test('shows no time in date mode', () => {
  renderPicker(new Date('2030-06-02T12:00'), 'date');

  expect(screen.getByLabelText('Start')).toHaveProp('mode', 'date');
});

test('confirms minimumDate when the value is before it', () => {
  const { onConfirm, minimumDate } = renderPicker(new Date('2030-06-01T09:59'));

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(minimumDate);
});

test('cancels when the dialog is closed', () => {
  const { onCancel } = renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
