import { useIsFocused } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text } from 'react-native';

import { ScreenModal } from './ScreenModal';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('./ToastHost', () => ({ ToastHost: () => null }));

function NestedModals({ onClose = () => {} }) {
  return (
    <ScreenModal onClose={onClose}>
      <Text>Outer</Text>
      <ScreenModal onClose={() => {}} />
    </ScreenModal>
  );
}

function renderAndBlur(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  render(<NestedModals />);
  jest.mocked(useIsFocused).mockReturnValue(false);
  screen.rerender(<NestedModals />);
}

beforeEach(() => jest.mocked(useIsFocused).mockReturnValue(true));

test('the back button calls onClose', () => {
  const onClose = jest.fn();
  render(<NestedModals onClose={onClose} />);

  fireEvent(screen.getByText('Outer'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('on Android, it hides as soon as its screen loses focus', () => {
  renderAndBlur('android');

  expect(screen.queryByText('Outer')).toBeNull();
});

test('on iOS, it stays while a nested modal is being dismissed', () => {
  renderAndBlur('ios');

  expect(screen.getByText('Outer')).toBeOnTheScreen();
});

test('on iOS, it hides once the nested modal is dismissed', () => {
  renderAndBlur('ios');

  fireEvent(screen.UNSAFE_getAllByType(Modal).at(-1)!, 'dismiss');

  expect(screen.queryByText('Outer')).toBeNull();
});
