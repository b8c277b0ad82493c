import sharedCases from '../../../server/tests/checks/airspace_cases.json';
import type { Position } from '../../types/geometry';
import { getDestination } from './distance';
import { findPolygonError } from './polygonValidation';

describe('cases shared with the server', () => {
  test.each(sharedCases.polygonValidationCases)(
    '$name gives $appError',
    ({ vertices, appError }) => {
      expect(findPolygonError(vertices as Position[])).toBe(appError);
    },
  );
});

test.each([
  [100, null],
  [101, 'tooManyVertices'],
])('a polygon of %i vertices gives %s', (vertexCount, expectedError) => {
  const vertices = Array.from({ length: vertexCount }, (_, index) =>
    getDestination([6.13, 49.61], 500, (360 * index) / vertexCount),
  );

  expect(findPolygonError(vertices)).toBe(expectedError);
});
