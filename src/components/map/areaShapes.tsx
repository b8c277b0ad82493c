import type { TFunction } from 'i18next';

import { applyOpacity, COLORS } from '../../constants/theme';
import {
  type AreaDraft,
  endDrag,
  moveVertex,
  validateAreaDraft,
} from '../../domain/flight/areaDraft';
import { roundUpToRadiusStep } from '../../domain/flight/radiusSteps';
import { createCircleRing } from '../../domain/geometry/circle';
import { getDestination, getDistanceM } from '../../domain/geometry/distance';
import type { MapPolygon, MapViewProps } from '../../platform/map';
import { updateAreaDraft } from '../../store/flightStore';
import type { Position, Ring } from '../../types/geometry';
import { DragHandle } from './markerContents';
import { Z_INDEXES } from './zIndexes';

type MapShapes = Pick<MapViewProps, 'polygons' | 'polylines' | 'markers'>;

const EAST_BEARING_DEG = 90;
const OUTLINE_STYLE = { strokeColor: COLORS.accent, strokeWidthPx: 2, zIndex: Z_INDEXES.area };

function createAreaPolygon(rings: Ring[]): MapPolygon {
  return { key: 'area', rings, fillColor: applyOpacity('accent', 0.22), ...OUTLINE_STYLE };
}

function moveCenter(center: Position): void {
  updateAreaDraft((draft) => ({ ...draft, center }));
}

function resizeCircle(edgePosition: Position): void {
  updateAreaDraft((draft) => ({
    ...draft,
    radiusM: roundUpToRadiusStep(getDistanceM(draft.center, edgePosition)),
  }));
}

function createCircleShapes({ center, radiusM }: AreaDraft, t: TFunction): MapShapes {
  return {
    polygons: [createAreaPolygon([createCircleRing(center, radiusM)])],
    polylines: [],
    markers: [
      {
        key: 'area-center',
        position: center,
        content: <DragHandle isSmall />,
        accessibilityLabel: t('check.handles.center'),
        zIndex: Z_INDEXES.dragHandle,
        onDrag: moveCenter,
      },
      {
        key: 'area-radius',
        position: getDestination(center, radiusM, EAST_BEARING_DEG),
        content: <DragHandle />,
        accessibilityLabel: t('check.handles.edge'),
        zIndex: Z_INDEXES.dragHandle,
        onDrag: resizeCircle,
      },
    ],
  };
}

function createPolygonShapes(draft: AreaDraft, t: TFunction): MapShapes {
  const { vertices } = draft;
  const markers = vertices.map((position, index) => ({
    key: `area-vertex-${index}`,
    position,
    content: <DragHandle />,
    accessibilityLabel: t('check.handles.corner', { number: index + 1 }),
    zIndex: Z_INDEXES.dragHandle,
    onDrag: (target: Position) => updateAreaDraft((current) => moveVertex(current, index, target)),
    onDragEnd: () => updateAreaDraft(endDrag),
  }));

  const { area } = validateAreaDraft(draft);
  if (area?.type === 'Polygon') {
    return { polygons: [createAreaPolygon(area.coordinates)], polylines: [], markers };
  }
  const positions = [...vertices, ...vertices.slice(0, 1)];
  const outline = { key: 'area-outline', positions, ...OUTLINE_STYLE };
  return { polygons: [], polylines: vertices.length > 1 ? [outline] : [], markers };
}

/** The outline and the drag handles of the area being checked. */
export function createAreaShapes(draft: AreaDraft | null, t: TFunction): MapShapes {
  if (draft === null) return { polygons: [], polylines: [], markers: [] };
  return draft.shape === 'circle' ? createCircleShapes(draft, t) : createPolygonShapes(draft, t);
}
