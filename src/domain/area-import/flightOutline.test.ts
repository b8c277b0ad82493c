import { buildCurvedOutline } from '../../../dev/fakes/areaFileFactory';
import type { Position } from '../../types/geometry';
import { getOrientation } from '../geometry/edge';
import { createFlightOutline } from './flightOutline';
import { createImportedShape, getAreaM2 } from './importedShape';
import { MAX_SHAPE_VERTEX_COUNT } from './importLimits';

const TRIANGLE: Position[] = [
  [6.1, 49.6],
  [6.2, 49.6],
  [6.2, 49.7],
];
const HOLE: Position[] = [
  [6.17, 49.62],
  [6.18, 49.62],
  [6.18, 49.63],
];

function convertRings(...rings: Position[][]) {
  return createFlightOutline(createImportedShape({ name: null, partNumber: null, rings }, 0));
}

function isOutsideConvexRing(position: Position, ring: Position[]) {
  return ring.some(
    (start, index) => getOrientation(start, ring[(index + 1) % ring.length]!, position) < 0,
  );
}

test('keeps an outline of 100 vertices unchanged', () => {
  const vertices = buildCurvedOutline(100, 0.3);

  expect(convertRings(vertices)).toEqual({ vertices, enlargement: null });
});

test.each<[string, Position[]]>([
  ['inside the outline', HOLE],
  ['that touches the outline', [...HOLE, [6.15, 49.65]]],
])('fills a hole %s', (_, hole) => {
  expect(convertRings(TRIANGLE, hole)).toEqual({ vertices: TRIANGLE, enlargement: 'holesFilled' });
});

test.each([
  ['an ellipse of 101 vertices', buildCurvedOutline(101)],
  ['an ellipse at the vertex limit', buildCurvedOutline(MAX_SHAPE_VERTEX_COUNT)],
  ['a clockwise ellipse', buildCurvedOutline(500).reverse()],
  ['a thin segment with two sharp vertices', buildCurvedOutline(3000).slice(100, 400)],
  ['a concave outline of 150 vertices', buildCurvedOutline(150, 0.3)],
  ['a concave outline of 3,000 vertices', buildCurvedOutline(3000, 0.3)],
])('the simplified outline contains %s', (_, outline) => {
  const { vertices, enlargement } = convertRings(outline);

  expect(enlargement).toBe('simplified');
  expect(outline.filter((vertex) => isOutsideConvexRing(vertex, vertices))).toEqual([]);
});

test('enlarges an ellipse by less than 1%', () => {
  const outline = buildCurvedOutline(360);

  expect(getAreaM2(convertRings(outline).vertices) / getAreaM2(outline)).toBeLessThan(1.01);
});

test.each<[string, string, Position[][]]>([
  ['two vertices', 'tooFewVertices', [TRIANGLE.slice(1)]],
  ['an extent above 20 km', 'tooLarge', [[...TRIANGLE, [6.1, 49.9]]]],
  ['a self-intersection', 'selfIntersecting', [[...TRIANGLE, [6.15, 49.55]]]],
  [
    'a self-intersection among 301 vertices',
    'selfIntersecting',
    [[...buildCurvedOutline(300), [6.08, 49.648]]],
  ],
  ['a hole outside the outline', 'holeOutsideOutline', [TRIANGLE, [...HOLE, [6.1, 49.7]]]],
  ['too many vertices', 'tooManyVertices', [buildCurvedOutline(MAX_SHAPE_VERTEX_COUNT + 1)]],
])('rejects %s with code=%s', (_, code, rings) => {
  expect(() => convertRings(...rings)).toThrow(expect.objectContaining({ code }));
});
