import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { showErrorToast, showIncompleteLoadToast, showSuccessToast } from '../../services/toasts';
import { ScreenModal } from './ScreenModal';
import { RootToastHost } from './ToastHost';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('./Icon', () => ({ Icon: () => null }));

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function Root({ hasModal = false }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      {hasModal && <ScreenModal onClose={() => {}} />}
      <RootToastHost />
    </SafeAreaInsetsContext>
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  render(<Root />);
  screen.rerender(<Root hasModal />);
});

test('a toast shows inside the open modal', () => {
  act(() => showErrorToast('Not saved'));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Not saved')).toBeOnTheScreen();
});

test('a toast shows inside the open modal after the app has rendered again', () => {
  screen.rerender(<Root hasModal />);

  act(() => showErrorToast('Not saved'));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Not saved')).toBeOnTheScreen();
});

test('a toast outlives the modal that closes with it', () => {
  act(() => {
    showSuccessToast('Saved');
    screen.rerender(<Root />);
  });

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('an expired toast stays hidden when its modal closes', () => {
  act(() => showSuccessToast('Saved'));
  act(() => jest.advanceTimersByTime(3000));

  screen.rerender(<Root />);

  expect(screen.queryByText('Saved')).toBeNull();
});

test('a toast that expired in a modal calls onHide once', () => {
  const onHide = jest.fn();
  act(() => showIncompleteLoadToast(onHide));
  act(() => jest.advanceTimersByTime(16_000));

  screen.rerender(<Root />);
  act(() => jest.advanceTimersByTime(16_000));

  expect(onHide).toHaveBeenCalledTimes(1);
});

test('a tap dismisses an error toast', () => {
  act(() => showErrorToast('Not saved'));

  fireEvent.press(screen.getByText('Not saved'));

  expect(screen.queryByText('Not saved')).toBeNull();
});
