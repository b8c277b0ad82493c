import { buildRectangle, buildVolume, buildZone } from '../../../dev/fakes/zoneFactory';
import type { Zone } from '../../types/api';
import type { Bounds } from '../../types/geometry';
import { createAirspace } from './airspace';
import { findNearestZoneDistanceM } from './nearestZone';

const NOW_MS = Date.parse('2026-06-15T10:00:00Z');

function findDistanceM(...zones: Zone[]) {
  const airspace = createAirspace({ zones, coverage: null, hasZoneData: true });
  const flight = { maxHeightM: 100, startMs: NOW_MS, endMs: NOW_MS + 1 };
  return findNearestZoneDistanceM(airspace, [6.13, 49.61], flight);
}

function buildRectangleZone(bounds: Bounds, ...holes: Bounds[]) {
  return buildZone({ volumes: [buildVolume({ geometry: buildRectangle(bounds, ...holes) })] });
}

test('the distance is 0 inside a zone', () => {
  expect(findDistanceM(buildZone())).toBe(0);
});

test('the distance is to the nearest edge, not to the zone with the nearest center', () => {
  const smallZone = buildRectangleZone([6.12, 49.58, 6.14, 49.59]);
  const largeZone = buildRectangleZone([6, 49.62, 6.3, 49.9]);

  expect(findDistanceM(smallZone, largeZone)).toBeCloseTo(1112, 0);
});

test("the distance inside a hole is to the hole's edge", () => {
  const zone = buildRectangleZone([6, 49.5, 6.3, 49.7], [6.1, 49.6, 6.2, 49.65]);

  expect(findDistanceM(zone)).toBeCloseTo(1112, 0);
});

test.each([
  ['an information zone', buildZone({ restriction: 'info' })],
  ['an expired zone', buildZone({ validTo: '2026-06-14T00:00:00Z' })],
  ['a zone above maxHeightM', buildZone({ volumes: [buildVolume({ lowerM: 100 })] })],
  ['a zone 25 km to the northeast', buildRectangleZone([6.38, 49.77, 6.4, 49.8])],
])('%s is ignored', (_, zone) => {
  expect(findDistanceM(zone)).toBeNull();
});
