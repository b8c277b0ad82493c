import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, type PropsWithChildren } from 'react';
import { Platform, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { MapHandle, MapMarker, MapViewProps } from '../../map';
import { DeviceMapView } from './DeviceMapView';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const SAFE_AREA_INSETS = { top: 50, right: 0, bottom: 30, left: 0 };
const MAP_WIDTH_PX = 400;

// One pixel is 0.001° of longitude and, at 60° north, 0.0005° of latitude.
const nativeMap = {
  fitToCoordinates: jest.fn(),
  getMapBoundaries: async () => ({
    southWest: { latitude: 59.9, longitude: 10 },
    northEast: { latitude: 60.1, longitude: 10.4 },
  }),
};

const MARKER: MapMarker = {
  key: 'corner',
  position: [10.2, 60],
  content: <View />,
  accessibilityLabel: 'Corner',
  zIndex: 1,
};

const mapRef = createRef<MapHandle>();
const props: MapViewProps = {
  ref: mapRef,
  accessibilityLabel: 'Map',
  initialBounds: [10, 59, 12, 60],
  mapStyle: 'dark',
  polygons: [],
  polylines: [],
  markers: [],
  attributionOffsetPx: 200,
  onPress: jest.fn(),
  onLongPress: jest.fn(),
  onViewportChange: jest.fn(),
};

function SafeAreaWrapper({ children }: PropsWithChildren) {
  return <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>{children}</SafeAreaInsetsContext>;
}

function renderMap(overrides: Partial<MapViewProps> = {}) {
  render(<DeviceMapView {...props} {...overrides} />, {
    wrapper: SafeAreaWrapper,
    createNodeMock: () => nativeMap,
  });
}

async function fireMapEvent(eventName: string, nativeEvent?: object) {
  await act(async () => fireEvent(screen.getByLabelText('Map'), eventName, { nativeEvent }));
  jest.runOnlyPendingTimers();
}

async function finishLoading() {
  await fireMapEvent('layout', { layout: { width: MAP_WIDTH_PX } });
  await fireMapEvent('mapReady');
}

function fitBounds() {
  act(() =>
    mapRef.current?.fitBounds([6, 49, 7, 50], { top: 100, right: 20, bottom: 300, left: 20 }),
  );
  jest.runOnlyPendingTimers();
}

function setAttributionOffset(attributionOffsetPx: number) {
  screen.rerender(<DeviceMapView {...props} attributionOffsetPx={attributionOffsetPx} />);
  jest.runOnlyPendingTimers();
}

function getMapPadding() {
  return screen.getByLabelText('Map').props.mapPadding;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test('starts at initialBounds', () => {
  renderMap();

  expect(screen.getByLabelText('Map')).toHaveProp('initialRegion', {
    latitude: 59.5,
    longitude: 11,
    latitudeDelta: 1,
    longitudeDelta: 2,
  });
});

test.each([
  ['ios', 'dark', 'mutedStandard'],
  ['android', 'dark', 'standard'],
  ['android', 'satellite', 'hybrid'],
] as const)('on %s, shows the %s style as the %s map type', (platform, mapStyle, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  renderMap({ mapStyle });

  expect(screen.getByLabelText('Map')).toHaveProp('mapType', expected);
});

describe('mapPadding', () => {
  test.each([
    { platform: 'android', attributionOffsetPx: 200, isInteractive: true, expectedPx: 200 },
    { platform: 'ios', attributionOffsetPx: 200, isInteractive: true, expectedPx: 170 },
    { platform: 'ios', attributionOffsetPx: 10, isInteractive: true, expectedPx: 0 },
    { platform: 'ios', attributionOffsetPx: 10, isInteractive: false, expectedPx: 10 },
  ] as const)(
    'is $expectedPx on $platform with attributionOffsetPx=$attributionOffsetPx and isInteractive=$isInteractive',
    async ({ platform, expectedPx, ...overrides }) => {
      jest.replaceProperty(Platform, 'OS', platform);
      renderMap(overrides);

      await finishLoading();

      expect(getMapPadding()).toEqual({ top: 0, right: 0, bottom: expectedPx, left: 0 });
    },
  );

  test.each([
    { eventName: 'mapReady', nativeEvent: undefined },
    { eventName: 'layout', nativeEvent: { layout: { width: MAP_WIDTH_PX } } },
  ])('is not set on Android after only $eventName', async ({ eventName, nativeEvent }) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    renderMap();

    await fireMapEvent(eventName, nativeEvent);

    expect(getMapPadding()).toBeUndefined();
  });

  test('is set on iOS from the first render', () => {
    renderMap();

    expect(getMapPadding().bottom).toBe(170);
  });

  test('follows attributionOffsetPx', async () => {
    renderMap();
    await finishLoading();

    setAttributionOffset(280);

    expect(getMapPadding().bottom).toBe(250);
  });
});

describe('onViewportChange', () => {
  test.each([
    { platform: 'ios', expectedNorth: 60.125 },
    { platform: 'android', expectedNorth: 60.1 },
  ] as const)('includes the padded edges on $platform', async ({ platform, expectedNorth }) => {
    jest.replaceProperty(Platform, 'OS', platform);
    renderMap();

    await finishLoading();

    expect(props.onViewportChange).toHaveBeenCalledWith({
      bounds: [10, expect.closeTo(59.8, 6), 10.4, expect.closeTo(expectedNorth, 6)],
      widthPx: MAP_WIDTH_PX,
    });
  });

  test('is called again after a camera movement', async () => {
    renderMap();
    await finishLoading();

    await fireMapEvent('regionChangeComplete');

    expect(props.onViewportChange).toHaveBeenCalledTimes(2);
  });
});

describe('fitBounds', () => {
  test.each([
    { platform: 'ios', expectedTopPx: 50 },
    { platform: 'android', expectedTopPx: 100 },
  ] as const)('subtracts the native insets on $platform', async ({ platform, expectedTopPx }) => {
    jest.replaceProperty(Platform, 'OS', platform);
    renderMap();
    await finishLoading();

    fitBounds();

    expect(nativeMap.fitToCoordinates).toHaveBeenCalledWith(
      [
        { latitude: 49, longitude: 6 },
        { latitude: 50, longitude: 7 },
      ],
      { edgePadding: { top: expectedTopPx, right: 20, bottom: 100, left: 20 }, animated: true },
    );
  });

  test('passes no negative edgePadding when mapPadding exceeds the requested padding', async () => {
    renderMap({ attributionOffsetPx: 400 });
    await finishLoading();

    fitBounds();

    expect(nativeMap.fitToCoordinates.mock.lastCall[1].edgePadding.bottom).toBe(0);
  });

  test('clamps bounds to the range of the native map', async () => {
    renderMap();
    await finishLoading();

    act(() => mapRef.current?.fitBounds([-900, 84, 900, 91], SAFE_AREA_INSETS));
    jest.runOnlyPendingTimers();

    expect(nativeMap.fitToCoordinates.mock.lastCall[0]).toEqual([
      { latitude: 84, longitude: -180 },
      { latitude: 85, longitude: 180 },
    ]);
  });

  test('does not reach a native map that has no layout', async () => {
    renderMap();
    await fireMapEvent('mapReady');

    fitBounds();

    expect(nativeMap.fitToCoordinates).not.toHaveBeenCalled();
  });

  test('takes effect once the map is ready', async () => {
    renderMap();
    fitBounds();

    await finishLoading();

    expect(nativeMap.fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  test('is repeated when attributionOffsetPx changes', async () => {
    renderMap();
    await finishLoading();
    fitBounds();

    setAttributionOffset(280);

    expect(nativeMap.fitToCoordinates.mock.lastCall[1].edgePadding.bottom).toBe(20);
  });

  test('is not repeated after the user has touched the map', async () => {
    renderMap();
    await finishLoading();
    fitBounds();
    await fireMapEvent('touchStart');

    setAttributionOffset(280);

    expect(nativeMap.fitToCoordinates).toHaveBeenCalledTimes(1);
  });
});

describe('gestures', () => {
  test('reports a press 23 px from the centre of a marker', async () => {
    renderMap({ markers: [MARKER] });
    await finishLoading();

    await fireMapEvent('press', { coordinate: { latitude: 60.0115, longitude: 10.2 } });

    expect(props.onPress).toHaveBeenCalledWith([10.2, 60.0115]);
  });

  test("ignores the map's duplicate of a press on a marker", async () => {
    renderMap({ markers: [MARKER] });
    await finishLoading();

    await fireMapEvent('press', { coordinate: { latitude: 60.01, longitude: 10.22 } });

    expect(props.onPress).not.toHaveBeenCalled();
  });

  test('reports a long press on a marker that is not draggable', async () => {
    renderMap({ markers: [MARKER] });
    await finishLoading();

    await fireMapEvent('longPress', { coordinate: { latitude: 60, longitude: 10.2 } });

    expect(props.onLongPress).toHaveBeenCalledWith([10.2, 60]);
  });

  test('ignores the long press that starts a drag', async () => {
    renderMap({ markers: [{ ...MARKER, onDrag: jest.fn() }] });
    await finishLoading();

    await fireMapEvent('longPress', { coordinate: { latitude: 60, longitude: 10.2 } });

    expect(props.onLongPress).not.toHaveBeenCalled();
  });
});
