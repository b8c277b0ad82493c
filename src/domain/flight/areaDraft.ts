import { MAX_POLYGON_VERTEX_COUNT } from '../../constants/limits';
import type { Area } from '../../types/api';
import type { Bounds, Position } from '../../types/geometry';
import { getAreaBounds } from '../geometry/area';
import { getBoundsCenter } from '../geometry/bounds';
import { findPolygonError, type PolygonError } from '../geometry/polygonValidation';

export const DEFAULT_RADIUS_M = 100;

/** With a wider margin, the two drag handles of the default circle would overlap. */
const CIRCLE_MARGIN_M = 100;

export type AreaShape = 'circle' | 'polygon';

/** An area being edited. Both shapes are kept, so switching between them loses neither. */
export interface AreaDraft {
  shape: AreaShape;
  center: Position;
  radiusM: number;
  vertices: Position[];
  /** The values of `vertices` before each edit, oldest first. */
  undoStack: Position[][];
  /** The moves of one drag are one step to undo. */
  isDragging: boolean;
}

export type AreaDraftUpdater = (applyEdit: (draft: AreaDraft) => AreaDraft) => void;

type AreaValidation = { area: Area; error: null } | { area: null; error: PolygonError };

export function createAreaDraft(shape: AreaShape, center: Position, radiusM: number): AreaDraft {
  return { shape, center, radiusM, vertices: [], undoStack: [], isDragging: false };
}

export function createDefaultArea(center: Position): Area {
  return { type: 'Circle', center, radiusM: DEFAULT_RADIUS_M };
}

export function convertToAreaDraft(area: Area): AreaDraft {
  if (area.type === 'Circle') return createAreaDraft('circle', area.center, area.radiusM);
  const [ring = []] = area.coordinates;
  const center = getBoundsCenter(getAreaBounds(area));
  return { ...createAreaDraft('polygon', center, DEFAULT_RADIUS_M), vertices: ring.slice(0, -1) };
}

/** The bounds that a map shows while `area` is edited. */
export function getEditingBounds(area: Area): Bounds {
  return getAreaBounds(
    area.type === 'Circle' ? { ...area, radiusM: area.radiusM + CIRCLE_MARGIN_M } : area,
  );
}

export function replaceVertices(draft: AreaDraft, vertices: Position[]): AreaDraft {
  const undoStack = [...draft.undoStack, draft.vertices];
  return { ...draft, vertices, undoStack, isDragging: false };
}

/** Accepts one vertex past the limit, so that the validation can tell the user about it. */
export function addVertex(draft: AreaDraft, position: Position): AreaDraft {
  if (draft.vertices.length > MAX_POLYGON_VERTEX_COUNT) return draft;
  return replaceVertices(draft, [...draft.vertices, position]);
}

/** A tap on the map moves a circle, and adds a vertex to a polygon. */
export function applyMapTap(draft: AreaDraft, position: Position): AreaDraft {
  return draft.shape === 'circle' ? { ...draft, center: position } : addVertex(draft, position);
}

export function moveVertex(draft: AreaDraft, vertexIndex: number, position: Position): AreaDraft {
  const vertices = draft.vertices.map((vertex, index) =>
    index === vertexIndex ? position : vertex,
  );
  if (draft.isDragging) return { ...draft, vertices };
  return { ...replaceVertices(draft, vertices), isDragging: true };
}

export function endDrag(draft: AreaDraft): AreaDraft {
  return { ...draft, isDragging: false };
}

export function clearVertices(draft: AreaDraft): AreaDraft {
  return replaceVertices(draft, []);
}

export function undoVertexEdit(draft: AreaDraft): AreaDraft {
  return {
    ...draft,
    vertices: draft.undoStack.at(-1) ?? draft.vertices,
    undoStack: draft.undoStack.slice(0, -1),
    isDragging: false,
  };
}

export function validateAreaDraft({ shape, center, radiusM, vertices }: AreaDraft): AreaValidation {
  if (shape === 'circle') return { area: { type: 'Circle', center, radiusM }, error: null };

  const error = findPolygonError(vertices);
  if (error !== null) return { area: null, error };
  const ring = [...vertices, ...vertices.slice(0, 1)];
  return { area: { type: 'Polygon', coordinates: [ring] }, error: null };
}
