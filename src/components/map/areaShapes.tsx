import type { TFunction } from 'i18next';

import { applyOpacity, COLORS } from '../../constants/theme';
import {
  type AreaDraft,
  type AreaDraftUpdater,
  endDrag,
  moveVertex,
  validateAreaDraft,
} from '../../domain/flight/areaDraft';
import { roundUpToRadiusStep } from '../../domain/flight/radiusSteps';
import { createCircleRing } from '../../domain/geometry/circle';
import { getDestination, getDistanceM } from '../../domain/geometry/distance';
import type { MapPolygon, MapViewProps } from '../../platform/map';
import type { Position, Ring } from '../../types/geometry';
import { DragHandle } from './markerContents';
import { Z_INDEXES } from './zIndexes';

type MapShapes = Pick<MapViewProps, 'polygons' | 'polylines' | 'markers'>;

const EAST_BEARING_DEG = 90;
const OUTLINE_STYLE = { strokeColor: COLORS.accent, strokeWidthPx: 2, zIndex: Z_INDEXES.area };

function createAreaPolygon(rings: Ring[]): MapPolygon {
  return { key: 'area', rings, fillColor: applyOpacity('accent', 0.22), ...OUTLINE_STYLE };
}

function createCircleShapes(
  { center, radiusM }: AreaDraft,
  updateDraft: AreaDraftUpdater,
  t: TFunction,
): MapShapes {
  function moveCenter(position: Position): void {
    updateDraft((draft) => ({ ...draft, center: position }));
  }

  function resizeCircle(edgePosition: Position): void {
    updateDraft((draft) => ({
      ...draft,
      radiusM: roundUpToRadiusStep(getDistanceM(draft.center, edgePosition)),
    }));
  }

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

function createPolygonShapes(
  draft: AreaDraft,
  updateDraft: AreaDraftUpdater,
  t: TFunction,
): MapShapes {
  const { vertices } = draft;
  const markers = vertices.map((position, index) => ({
    key: `area-vertex-${index}`,
    position,
    content: <DragHandle />,
    accessibilityLabel: t('check.handles.corner', { number: index + 1 }),
    zIndex: Z_INDEXES.dragHandle,
    onDrag: (target: Position) => updateDraft((current) => moveVertex(current, index, target)),
    onDragEnd: () => updateDraft(endDrag),
  }));

  const { area } = validateAreaDraft(draft);
  if (area?.type === 'Polygon') {
    return { polygons: [createAreaPolygon(area.coordinates)], polylines: [], markers };
  }
  const positions = [...vertices, ...vertices.slice(0, 1)];
  const outline = { key: 'area-outline', positions, ...OUTLINE_STYLE };
  return { polygons: [], polylines: vertices.length > 1 ? [outline] : [], markers };
}

/** The outline and the drag handles of the area being edited. */
export function createAreaShapes(
  draft: AreaDraft | null,
  updateDraft: AreaDraftUpdater,
  t: TFunction,
): MapShapes {
  if (draft === null) return { polygons: [], polylines: [], markers: [] };
  return draft.shape === 'circle'
    ? createCircleShapes(draft, updateDraft, t)
    : createPolygonShapes(draft, updateDraft, t);
}
