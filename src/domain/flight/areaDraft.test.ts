import type { Position } from '../../types/geometry';
import {
  addVertex,
  clearVertices,
  createAreaDraft,
  endDrag,
  moveVertex,
  undoVertexEdit,
  validateAreaDraft,
} from './areaDraft';

const SOUTH_WEST: Position = [6.1, 49.6];
const SOUTH_EAST: Position = [6.11, 49.6];
const NORTH: Position = [6.105, 49.61];
const TRIANGLE = [SOUTH_WEST, SOUTH_EAST, NORTH].reduce(
  addVertex,
  createAreaDraft('polygon', SOUTH_WEST, 100),
);

test('three vertices give a closed ring', () => {
  expect(validateAreaDraft(TRIANGLE).area).toEqual({
    type: 'Polygon',
    coordinates: [[SOUTH_WEST, SOUTH_EAST, NORTH, SOUTH_WEST]],
  });
});

test('undo removes the last vertex', () => {
  expect(undoVertexEdit(TRIANGLE).vertices).toEqual([SOUTH_WEST, SOUTH_EAST]);
});

test('a move changes only its vertex', () => {
  expect(moveVertex(TRIANGLE, 2, [6.1, 49.62]).vertices).toEqual([
    SOUTH_WEST,
    SOUTH_EAST,
    [6.1, 49.62],
  ]);
});

test('one undo reverts a whole drag', () => {
  const draggedDraft = moveVertex(moveVertex(TRIANGLE, 2, [6.1, 49.62]), 2, [6.1, 49.63]);

  expect(undoVertexEdit(draggedDraft).vertices).toEqual(TRIANGLE.vertices);
});

test('a second drag is its own step to undo', () => {
  const draggedDraft = endDrag(moveVertex(TRIANGLE, 2, [6.1, 49.62]));

  expect(undoVertexEdit(moveVertex(draggedDraft, 2, [6.1, 49.63]))).toEqual(draggedDraft);
});

test('undo restores cleared vertices', () => {
  expect(undoVertexEdit(clearVertices(TRIANGLE)).vertices).toEqual(TRIANGLE.vertices);
});
