import { buildRectangle, buildVolume, buildZone } from '../../../dev/fakes/zoneFactory';
import { createAirspace, getZoneBounds } from './airspace';

test('createAirspace indexes the zones by id', () => {
  const zone = buildZone();

  const airspace = createAirspace({
    zones: [buildZone(), zone],
    coverage: null,
    hasZoneData: true,
  });

  expect(airspace.zonesById.get(zone.id)).toBe(zone);
});

test('getZoneBounds encloses every volume', () => {
  const zone = buildZone({
    volumes: [
      buildVolume({ geometry: buildRectangle([6, 49, 6.1, 49.1]) }),
      buildVolume({ geometry: buildRectangle([-61.6, -16.3, -61.5, -16.2]) }),
    ],
  });

  expect(getZoneBounds(zone)).toEqual([-61.6, -16.3, 6.1, 49.1]);
});
