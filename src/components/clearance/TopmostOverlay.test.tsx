import { render, renderHook } from '@testing-library/react-native';

import { useIsModalVisible } from '../ui/modalVisibility';
import { TopmostOverlay } from './TopmostOverlay';

function requestModal() {
  return renderHook(() => useIsModalVisible(true)).result;
}

test('a modal requested after the overlay stays hidden', () => {
  render(<TopmostOverlay />);

  expect(requestModal().current).toBe(false);
});

test('a deferred modal appears when the overlay unmounts', () => {
  const overlay = render(<TopmostOverlay />);
  const visibility = requestModal();

  overlay.unmount();

  expect(visibility.current).toBe(true);
});

test('a modal requested before the overlay stays visible', () => {
  const visibility = requestModal();

  render(<TopmostOverlay />);

  expect(visibility.current).toBe(true);
});
