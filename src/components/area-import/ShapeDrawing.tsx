import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import simplify from 'simplify-js';

import { COLORS } from '../../constants/theme';
import type { ImportedShape } from '../../domain/area-import/importedShape';
import { getBoundsCenter, getPositionsBounds } from '../../domain/geometry/bounds';
import { createRuler } from '../../domain/geometry/distance';
import type { Bounds, Position } from '../../types/geometry';

const PADDING_PX = 2;
const SIMPLIFY_TOLERANCE_PX = 0.25;

interface ShapeDrawingProps {
  shape: ImportedShape;
  /** Drawn dashed around the shape. */
  enclosingOutline?: Position[];
  sizePx: number;
}

/** Fits `bounds` into a square, north up and at one scale on both axes. */
function createPathData(rings: Position[][], bounds: Bounds, sizePx: number): string {
  const [west, south, east, north] = bounds;
  const [centerLongitude, centerLatitude] = getBoundsCenter(bounds);
  const { kx, ky } = createRuler(centerLatitude);
  const pxPerM = (sizePx - 2 * PADDING_PX) / Math.max((east - west) * kx, (north - south) * ky);

  const subpaths = rings.map((ring) => {
    const points = ring.map(([longitude, latitude]) => ({
      x: sizePx / 2 + (longitude - centerLongitude) * kx * pxPerM,
      y: sizePx / 2 - (latitude - centerLatitude) * ky * pxPerM,
    }));
    const pairs = simplify(points, SIMPLIFY_TOLERANCE_PX).map(
      ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`,
    );
    return `M${pairs.join('L')}Z`;
  });
  return subpaths.join('');
}

export function ShapeDrawing({ shape, enclosingOutline, sizePx }: ShapeDrawingProps): ReactElement {
  const bounds = getPositionsBounds(enclosingOutline ?? shape.outline);

  return (
    <View aria-hidden>
      <Svg width={sizePx} height={sizePx}>
        <Path
          d={createPathData([shape.outline, ...shape.holes], bounds, sizePx)}
          fill={COLORS.accent}
          fillOpacity={0.2}
          fillRule="evenodd"
          stroke={COLORS.accent}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        {enclosingOutline && (
          <Path
            d={createPathData([enclosingOutline], bounds, sizePx)}
            fill="none"
            stroke={COLORS.text}
            strokeWidth={2}
            strokeDasharray="5 4"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}
