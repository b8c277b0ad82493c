import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { MapMarker } from '../../map';
import { DeviceMarker } from './DeviceMarker';

jest.mock('react-native-maps', () => ({ Marker: 'Marker' }));

const onMapPress = jest.fn();
const DRAG_EVENT = { nativeEvent: { coordinate: { latitude: 49.7, longitude: 6.2 } } };

function createMarkerElement(overrides: Partial<MapMarker> = {}) {
  const marker: MapMarker = {
    key: 'corner',
    position: [6.1, 49.6],
    content: <View />,
    accessibilityLabel: 'Corner',
    zIndex: 1,
    ...overrides,
  };
  return <DeviceMarker marker={marker} onMapPress={onMapPress} />;
}

beforeEach(() => jest.clearAllMocks());

test('captures the content after its layout instead of tracking view changes', () => {
  const redraw = jest.fn();
  render(createMarkerElement(), { createNodeMock: () => ({ redraw }) });

  fireEvent(screen.getByLabelText('Corner'), 'layout');

  expect(screen.root).toHaveProp('tracksViewChanges', false);
  expect(redraw).toHaveBeenCalledTimes(1);
});

test("reports a press only to the marker's onPress", () => {
  const onPress = jest.fn();
  render(createMarkerElement({ onPress }));

  fireEvent.press(screen.root);

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(onMapPress).not.toHaveBeenCalled();
});

test('reports a press on a marker without handlers as a press on the map', () => {
  render(createMarkerElement());

  fireEvent.press(screen.root);

  expect(onMapPress).toHaveBeenCalledWith([6.1, 49.6]);
});

test('ignores a press on a draggable marker', () => {
  render(createMarkerElement({ onDrag: jest.fn() }));

  fireEvent.press(screen.root);

  expect(onMapPress).not.toHaveBeenCalled();
});

test.each(['drag', 'dragEnd'])('reports the position of a %s event', (eventName) => {
  const onDrag = jest.fn();
  render(createMarkerElement({ onDrag }));

  fireEvent(screen.root, eventName, DRAG_EVENT);

  expect(onDrag).toHaveBeenCalledWith([6.2, 49.7]);
});

describe('when the position changes during a drag', () => {
  beforeEach(() => {
    render(createMarkerElement({ onDrag: jest.fn() }));
    fireEvent(screen.root, 'dragStart');
    screen.rerender(createMarkerElement({ onDrag: jest.fn(), position: [6.2, 49.7] }));
  });

  test('does not move the native marker', () => {
    expect(screen.root).toHaveProp('coordinate', { latitude: 49.6, longitude: 6.1 });
  });

  test('applies the position once the drag ends', () => {
    fireEvent(screen.root, 'dragEnd', DRAG_EVENT);

    expect(screen.root).toHaveProp('coordinate', { latitude: 49.7, longitude: 6.2 });
  });
});

test('returns to its position after a drag that did not change it', () => {
  const setCoordinates = jest.fn();
  render(createMarkerElement({ onDrag: jest.fn() }), {
    createNodeMock: () => ({ setCoordinates }),
  });

  fireEvent(screen.root, 'dragStart');
  fireEvent(screen.root, 'dragEnd', DRAG_EVENT);

  expect(setCoordinates).toHaveBeenCalledWith({ latitude: 49.6, longitude: 6.1 });
});
