import type { ComponentType } from 'react';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { EdgePadding, MapViewProps } from '../../src/platform/map';
import type { Bounds } from '../../src/types/geometry';

export interface FakeMap {
  MapView: ComponentType<MapViewProps>;
  /** The props of the latest render. Tests read the shapes and call the gesture handlers. */
  getProps(): MapViewProps;
  fitBoundsCalls: { bounds: Bounds; paddingPx: EdgePadding }[];
}

/** The viewport is `initialBounds`, then the bounds of each `fitBounds` call. */
export function createFakeMap(widthPx: number): FakeMap {
  const fitBoundsCalls: FakeMap['fitBoundsCalls'] = [];
  let latestProps: MapViewProps | null = null;

  function FakeMapView(props: MapViewProps) {
    const { ref, accessibilityLabel, initialBounds, markers, onPress, onViewportChange } = props;
    const [visibleBounds, setVisibleBounds] = useState(initialBounds);
    const reportViewport = useEffectEvent(onViewportChange);

    useEffect(() => {
      latestProps = props;
    });
    useEffect(() => {
      reportViewport({ bounds: visibleBounds, widthPx });
    }, [visibleBounds]);
    useImperativeHandle(
      ref,
      () => ({
        fitBounds(bounds, paddingPx) {
          fitBoundsCalls.push({ bounds, paddingPx });
          setVisibleBounds(bounds);
        },
      }),
      [],
    );

    return (
      <View accessibilityLabel={accessibilityLabel}>
        {markers.map((marker) => (
          <Pressable
            key={marker.key}
            accessibilityLabel={marker.accessibilityLabel}
            accessibilityRole={marker.onPress || marker.onDrag ? 'button' : 'image'}
            onPress={marker.onPress ?? (marker.onDrag ? undefined : () => onPress(marker.position))}
          >
            {marker.content}
          </Pressable>
        ))}
      </View>
    );
  }

  return {
    MapView: FakeMapView,
    getProps() {
      if (latestProps === null) throw new Error('getProps was called before MapView rendered');
      return latestProps;
    },
    fitBoundsCalls,
  };
}
