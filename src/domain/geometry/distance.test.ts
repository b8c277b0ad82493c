import { getDestination, getDistanceM } from './distance';

// The expected values are WGS 84 geodesics from pyproj.

test('getDistanceM matches the geodesic distance', () => {
  expect(getDistanceM([6.13, 49.61], [6.2, 49.63])).toBeCloseTo(5525.67, 1);
});

test.each([
  [0, 6.13, 49.618991],
  [90, 6.143836, 49.609999],
  [225, 6.120218, 49.603642],
])('getDestination matches the geodesic at a bearing of %i°', (bearingDeg, longitude, latitude) => {
  expect(getDestination([6.13, 49.61], 1000, bearingDeg)).toEqual([
    expect.closeTo(longitude, 5),
    expect.closeTo(latitude, 5),
  ]);
});
