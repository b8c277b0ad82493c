import { type ReactElement, useMemo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polygon, Polyline } from 'react-native-maps';

import type { MapPolygon, MapPolyline } from '../../map';
import { convertToLatLng } from './coordinates';

const DASH_LENGTH_PX = 5;

/** Android scales `strokeWidth` by the screen density, but not `lineDashPattern`. */
function getDashPattern(): number[] {
  const length = Platform.OS === 'android' ? DASH_LENGTH_PX * PixelRatio.get() : DASH_LENGTH_PX;
  return [length, length];
}

/** `zIndex` orders the polygons of one commit. Both native maps draw a later addition on top. */
export function PolygonShape({ shape }: { shape: MapPolygon }): ReactElement {
  const { rings, strokeColor, strokeWidthPx, fillColor, zIndex } = shape;
  const coordinateRings = useMemo(() => rings.map((ring) => ring.map(convertToLatLng)), [rings]);
  const outlineProps = { strokeColor, strokeWidth: strokeWidthPx, zIndex, tappable: false };

  // On Android, Polygon ignores `lineDashPattern`, and a round cap turns dashes into dots.
  if (fillColor === null) {
    return (
      <>
        {coordinateRings.map((coordinates, ringIndex) => (
          <Polyline
            key={ringIndex}
            coordinates={coordinates}
            lineCap="butt"
            lineDashPattern={getDashPattern()}
            {...outlineProps}
          />
        ))}
      </>
    );
  }

  const [exterior = [], ...holes] = coordinateRings;
  return <Polygon coordinates={exterior} holes={holes} fillColor={fillColor} {...outlineProps} />;
}

export function PolylineShape({ shape }: { shape: MapPolyline }): ReactElement {
  const { positions, strokeColor, strokeWidthPx, zIndex } = shape;
  const coordinates = useMemo(() => positions.map(convertToLatLng), [positions]);

  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={strokeColor}
      strokeWidth={strokeWidthPx}
      zIndex={zIndex}
      tappable={false}
    />
  );
}
