import { buildRectangle, buildVolume, buildZone } from '../../../dev/fakes/zoneFactory';
import sharedCases from '../../../server/tests/checks/airspace_cases.json';
import type { Volume, Zone } from '../../types/api';
import type { Ring } from '../../types/geometry';
import { deserializePolygon } from '../geometry/lazyPolygon';
import { createAirspace } from './airspace';
import { checkAirspace, type Flight } from './check';

type PolygonName = keyof typeof sharedCases.polygons;
type CaseVolume = Pick<Volume, 'lowerM' | 'upperM'> & { polygon: PolygonName };
type CaseZone = Partial<Omit<Zone, 'volumes'>> & { volumes?: Partial<CaseVolume>[] };
type CaseFlight = Omit<Flight, 'startMs' | 'endMs'> & { start: string; end: string };

interface CheckCase {
  name: string;
  zones: CaseZone[];
  coverage?: PolygonName[];
  hasZoneData?: boolean;
  flight?: Partial<CaseFlight>;
  expected: object;
}

const { polygons, defaults, checkCases } = sharedCases as unknown as {
  polygons: Record<PolygonName, Ring[]>;
  defaults: { zone: Partial<Zone>; volume: CaseVolume; flight: CaseFlight; expected: object };
  checkCases: CheckCase[];
};

function buildCaseVolume(overrides: Partial<CaseVolume>) {
  const { polygon, ...limits } = { ...defaults.volume, ...overrides };
  return buildVolume({ ...limits, geometry: { type: 'Polygon', coordinates: polygons[polygon] } });
}

function buildCaseAirspace({ zones, coverage, hasZoneData = true }: CheckCase) {
  return createAirspace({
    zones: zones.map(({ volumes = [{}], ...overrides }) =>
      buildZone({ ...defaults.zone, ...overrides, volumes: volumes.map(buildCaseVolume) }),
    ),
    coverage: coverage
      ? { type: 'MultiPolygon', coordinates: coverage.map((name) => polygons[name]) }
      : null,
    hasZoneData,
  });
}

function buildFlight(overrides?: Partial<CaseFlight>) {
  const { start, end, ...flight } = { ...defaults.flight, ...overrides };
  return { ...flight, startMs: Date.parse(start), endMs: Date.parse(end) };
}

describe('cases shared with the server', () => {
  test.each(checkCases)('$name', (checkCase) => {
    const { matches, ...result } = checkAirspace(
      buildCaseAirspace(checkCase),
      buildFlight(checkCase.flight),
    );

    expect({ ...result, zoneNames: matches.map(({ zone }) => zone.name) }).toEqual({
      ...defaults.expected,
      ...checkCase.expected,
    });
  });
});

test('a match has only the volumes that count', () => {
  const lowVolume = buildVolume({ upperM: 60 });
  const highVolume = buildVolume({ lowerM: 60 });
  const distantVolume = buildVolume({ geometry: buildRectangle([6.3, 49.8, 6.32, 49.82]) });
  const zone = buildZone({ volumes: [highVolume, lowVolume, distantVolume] });
  const airspace = createAirspace({ zones: [zone], coverage: null, hasZoneData: true });

  const { matches } = checkAirspace(airspace, buildFlight({ maxHeightM: 50 }));

  expect(matches).toEqual([{ zone, volumes: [lowVolume] }]);
});

test('a corrupt polygon under the area gives no verdict', () => {
  const geometry = deserializePolygon(
    { bounds: [6, 49, 7, 50], coordinatesJson: '[]', checksum: 1 },
    jest.fn(),
  );
  const zones = [buildZone({ volumes: [buildVolume({ geometry })] })];
  const airspace = createAirspace({ zones, coverage: null, hasZoneData: true });

  expect(checkAirspace(airspace, buildFlight())).toMatchObject({
    verdict: null,
    unavailableReason: 'noZoneData',
  });
});
