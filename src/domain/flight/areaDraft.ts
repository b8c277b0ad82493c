import { MAX_POLYGON_VERTEX_COUNT } from '../../constants/limits';
import type { Area } from '../../types/api';
import type { Position } from '../../types/geometry';
import { findPolygonError, type PolygonError } from '../geometry/polygonValidation';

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

export type AreaValidation = { area: Area; error: null } | { area: null; error: PolygonError };

export function createAreaDraft(shape: AreaShape, center: Position, radiusM: number): AreaDraft {
  return { shape, center, radiusM, vertices: [], undoStack: [], isDragging: false };
}

function replaceVertices(draft: AreaDraft, vertices: Position[]): AreaDraft {
  const undoStack = [...draft.undoStack, draft.vertices];
  return { ...draft, vertices, undoStack, isDragging: false };
}

/** Accepts one vertex past the limit, so that the validation can tell the user about it. */
export function addVertex(draft: AreaDraft, position: Position): AreaDraft {
  if (draft.vertices.length > MAX_POLYGON_VERTEX_COUNT) return draft;
  return replaceVertices(draft, [...draft.vertices, position]);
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
