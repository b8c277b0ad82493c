import type { ComponentType } from 'react';
import { useEffect, useEffectEvent, useId, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { EdgePadding, MapViewProps } from '../../src/platform/map';
import type { Bounds } from '../../src/types/geometry';

export interface FakeMap {
  MapView: ComponentType<MapViewProps>;
  /** The props of the topmost interactive map. Tests read its shapes and call its handlers. */
  getProps(): MapViewProps & Required<Pick<MapViewProps, 'onPress' | 'onLongPress'>>;
  /** The props of the topmost non-interactive map. */
  getStaticProps(): MapViewProps;
  fitBoundsCalls: { bounds: Bounds; paddingPx: EdgePadding }[];
}

/** The viewport is `initialBounds`, then the bounds of each `fitBounds` call. */
export function createFakeMap(widthPx: number): FakeMap {
  const fitBoundsCalls: FakeMap['fitBoundsCalls'] = [];
  /** In mount order. */
  const propsByMapId = new Map<string, MapViewProps>();

  function getTopmostProps(isInteractive: boolean): MapViewProps {
    const props = [...propsByMapId.values()].findLast(
      (candidate) => (candidate.isInteractive ?? true) === isInteractive,
    );
    if (!props) throw new Error(`No MapView with isInteractive=${isInteractive} is mounted`);
    return props;
  }

  function FakeMapView(props: MapViewProps) {
    const { ref, accessibilityLabel, initialBounds, markers, onPress, onViewportChange } = props;
    const [visibleBounds, setVisibleBounds] = useState(initialBounds);
    const reportViewport = useEffectEvent(onViewportChange);
    const mapId = useId();

    useEffect(() => {
      propsByMapId.set(mapId, props);
    });
    useEffect(() => () => void propsByMapId.delete(mapId), [mapId]);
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
            onPress={
              marker.onPress ?? (marker.onDrag ? undefined : () => onPress?.(marker.position))
            }
          >
            {marker.content}
          </Pressable>
        ))}
      </View>
    );
  }

  return {
    MapView: FakeMapView,
    getProps: () => ({ onPress() {}, onLongPress() {}, ...getTopmostProps(true) }),
    getStaticProps: () => getTopmostProps(false),
    fitBoundsCalls,
  };
}
