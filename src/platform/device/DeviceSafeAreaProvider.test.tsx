import { renderHook } from '@testing-library/react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DeviceSafeAreaProvider } from './DeviceSafeAreaProvider';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual<object>('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}));

test('supplies the insets on the first render', () => {
  const { result } = renderHook(useSafeAreaInsets, { wrapper: DeviceSafeAreaProvider });

  expect(result.current).toEqual({ top: 47, right: 0, bottom: 34, left: 0 });
});
