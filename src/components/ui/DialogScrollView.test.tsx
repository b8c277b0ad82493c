import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { DialogScrollView } from './DialogScrollView';

beforeEach(() => jest.clearAllMocks());

test.each([
  { fieldTopPx: 250, expectedCalls: [[{ y: 82 }]] },
  { fieldTopPx: 100, expectedCalls: [] },
])('scrolls only to reveal a field at $fieldTopPx px', ({ fieldTopPx, expectedCalls }) => {
  const measureLayout = jest.fn((_parent, onMeasure) => onMeasure(0, fieldTopPx, 280, 100));
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout } as never);
  render(<DialogScrollView />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: 300 } } });

  DeviceEventEmitter.emit('keyboardDidShow', {});

  expect(jest.mocked(ScrollView.prototype.scrollTo).mock.calls).toEqual(expectedCalls);
});

test.each([
  { contentHeightPx: 300.5, expectedCount: 0 },
  { contentHeightPx: 400, expectedCount: 1 },
])(
  'has $expectedCount separators with $contentHeightPx px of content in 300 px',
  ({ contentHeightPx, expectedCount }) => {
    render(<DialogScrollView />);
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });

    fireEvent(scrollView, 'contentSizeChange', 320, contentHeightPx);

    expect(screen.UNSAFE_root.findAllByProps({ role: 'separator' }, { deep: false })).toHaveLength(
      expectedCount,
    );
  },
);
