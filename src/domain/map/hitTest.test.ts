import { buildRectangle, buildVolume, buildZone } from '../../../dev/fakes/zoneFactory';
import type { Zone } from '../../types/api';
import type { Position } from '../../types/geometry';
import { createAirspace } from '../airspace/airspace';
import { findZonesAtPosition } from './hitTest';
import { createZoneScene } from './zoneScene';

const NOW_MS = Date.parse('2026-06-15T10:00:00Z');

function findZones(zones: Zone[], position: Position = [6.13, 49.61], toleranceM = 0) {
  const scene = createZoneScene(createAirspace({ zones, coverage: null, hasZoneData: true }), {
    visibleLayers: { prohibited: true, approvalRequired: true, notice: false },
    maxHeightM: 50,
    startMs: NOW_MS,
    endMs: NOW_MS + 1,
  });
  return findZonesAtPosition(scene, position, toleranceM).map(({ zone }) => zone);
}

test('overlapping zones are listed strictest first', () => {
  const conditionalZone = buildZone({ restriction: 'conditional' });
  const prohibitedZone = buildZone({ restriction: 'prohibited' });

  expect(findZones([conditionalZone, prohibitedZone])).toEqual([prohibitedZone, conditionalZone]);
});

test.each([
  ['above the height filter', buildZone({ volumes: [buildVolume({ lowerM: 100 })] })],
  ['not yet active', buildZone({ validFrom: '2026-07-01T00:00:00Z' })],
])('a zone that is %s is found', (_, zone) => {
  expect(findZones([zone])).toEqual([zone]);
});

test.each([
  ['in a hidden layer', buildZone({ restriction: 'info' })],
  ['expired', buildZone({ validTo: '2026-06-15T10:00:00Z' })],
])('a zone that is %s is not found', (_, zone) => {
  expect(findZones([zone])).toEqual([]);
});

test('a hole is outside its zone', () => {
  const geometry = buildRectangle([6.1, 49.58, 6.16, 49.64], [6.12, 49.6, 6.14, 49.62]);

  expect(findZones([buildZone({ volumes: [buildVolume({ geometry })] })])).toEqual([]);
});

test.each([
  [10, 0],
  [12, 1],
])('11 m outside a zone, a tolerance of %i m finds %i', (toleranceM, expectedCount) => {
  expect(findZones([buildZone()], [6.13, 49.6201], toleranceM)).toHaveLength(expectedCount);
});
