import { buildRectangle, buildVolume, buildZone } from '../../../dev/fakes/zoneFactory';
import type { Zone } from '../../types/api';
import type { Bounds, Viewport } from '../../types/geometry';
import { createAirspace } from '../airspace/airspace';
import { intersectsBounds } from '../geometry/bounds';
import { getDestination } from '../geometry/distance';
import { getViewportShapes, type ViewportShapes } from './viewportShapes';
import { createZoneScene } from './zoneScene';

const NOW_MS = Date.parse('2026-06-15T10:00:00Z');
const COUNTRY_VIEWPORT: Viewport = { bounds: [4, 47, 8, 52], widthPx: 390 };
const CITY_VIEWPORT: Viewport = { bounds: [6.06, 49.52, 6.2, 49.7], widthPx: 390 };
const STREET_VIEWPORT: Viewport = { bounds: [6.128, 49.607, 6.132, 49.613], widthPx: 390 };

function getShapes(zones: Zone[], viewport = CITY_VIEWPORT, selectedZone?: Zone) {
  const scene = createZoneScene(createAirspace({ zones, coverage: null, hasZoneData: true }), {
    visibleLayers: { prohibited: true, approvalRequired: true, notice: false },
    maxHeightM: 50,
    startMs: NOW_MS,
    endMs: NOW_MS + 1,
  });
  return getViewportShapes(scene, viewport, selectedZone?.id ?? null);
}

function buildRectangleZone(...boundsList: Bounds[]) {
  return buildZone({
    volumes: boundsList.map((bounds) => buildVolume({ geometry: buildRectangle(bounds) })),
  });
}

/** A ring whose radius alternates between 1,000 m and 1,000 m plus `amplitudeM`. */
function buildStarZone(vertexCount: number, amplitudeM: number) {
  const ring = Array.from({ length: vertexCount + 1 }, (_, index) =>
    getDestination([6.13, 49.61], 1000 + (index % 2) * amplitudeM, (360 * index) / vertexCount),
  );
  return buildZone({
    volumes: [buildVolume({ geometry: { type: 'Polygon', coordinates: [ring] } })],
  });
}

function buildZones(count: number, build: () => Zone = () => buildZone()) {
  return Array.from({ length: count }, build);
}

const getZoneIds = ({ polygons }: ViewportShapes) => polygons.map(({ zoneId }) => zoneId);
const countVertices = ({ polygons }: ViewportShapes) =>
  polygons.flatMap(({ rings }) => rings.flat()).length;
const countClusteredZones = ({ clusters }: ViewportShapes) =>
  clusters.reduce((count, { zoneCount }) => count + zoneCount, 0);

describe('polygons', () => {
  test.each([
    ['outside the viewport', buildRectangleZone([7, 49.6, 7.1, 49.7])],
    ['in a hidden layer', buildZone({ restriction: 'info' })],
    ['expired', buildZone({ validTo: '2026-06-14T00:00:00Z' })],
  ])('a zone that is %s has no shape', (_, zone) => {
    expect(getShapes([zone])).toEqual({ polygons: [], clusters: [] });
  });

  test('a zone in the margin is drawn', () => {
    expect(getShapes([buildRectangleZone([6.21, 49.6, 6.23, 49.62])]).polygons).toHaveLength(1);
  });

  test('a viewport across the antimeridian draws the zones beyond it', () => {
    const zone = buildRectangleZone([-179.9, -17, -179.8, -16.9]);

    const shapes = getShapes([zone], { bounds: [179.5, -18, 180.5, -16], widthPx: 390 });

    expect(getZoneIds(shapes)).toEqual([zone.id]);
  });

  test.each([
    ['active below the height filter', true, buildZone()],
    ['above the height filter', false, buildZone({ volumes: [buildVolume({ lowerM: 50 })] })],
    ['not yet active', false, buildZone({ validFrom: '2026-07-01T00:00:00Z' })],
  ])('a zone that is %s has isApplicable=%s', (_, isApplicable, zone) => {
    expect(getShapes([zone]).polygons).toMatchObject([{ isApplicable }]);
  });

  test('volumes with the same footprint are one polygon, applicable if any of them is', () => {
    const zone = buildZone({ volumes: [buildVolume({ lowerM: 60 }), buildVolume({ upperM: 60 })] });

    expect(getShapes([zone]).polygons).toMatchObject([{ isApplicable: true }]);
  });

  test('the strictest layer is drawn last', () => {
    const { polygons } = getShapes([buildZone(), buildZone({ restriction: 'conditional' })]);

    expect(polygons).toMatchObject([{ layer: 'approvalRequired' }, { layer: 'prohibited' }]);
  });

  test('rings keep their identity in a new scene and a panned viewport', () => {
    const zones = [buildZone()];
    const [polygon] = getShapes(zones).polygons;

    const { polygons } = getShapes(zones, { bounds: [6.07, 49.53, 6.21, 49.71], widthPx: 390 });

    expect(polygons[0]!.rings).toBe(polygon!.rings);
  });

  test('a key has the zone id, revision, volume index and zoom level', () => {
    const { polygons } = getShapes([buildZone({ id: 'zone', revision: 7 })]);

    expect(polygons).toMatchObject([{ key: 'zone:7:0:12' }]);
  });
});

describe('simplification', () => {
  test('detail below a pixel is removed', () => {
    expect(countVertices(getShapes([buildStarZone(1000, 3)], CITY_VIEWPORT))).toBeLessThan(50);
  });

  test('the same detail is kept at street zoom', () => {
    expect(countVertices(getShapes([buildStarZone(1000, 3)], STREET_VIEWPORT))).toBe(1001);
  });

  test('a zone narrower than a pixel remains a polygon', () => {
    const zone = buildRectangleZone([6.1, 49.61, 6.16, 49.61002]);

    expect(countVertices(getShapes([zone]))).toBeGreaterThanOrEqual(4);
  });

  test.each<[string, Bounds, number]>([
    ['a visible hole is kept', [6.12, 49.6, 6.14, 49.62], 2],
    ['a hole below a pixel is removed', [6.12, 49.6, 6.12001, 49.60001], 1],
  ])('%s', (_, hole, expectedRingCount) => {
    const geometry = buildRectangle([6.1, 49.58, 6.16, 49.64], hole);

    const { polygons } = getShapes([buildZone({ volumes: [buildVolume({ geometry })] })]);

    expect(polygons[0]!.rings).toHaveLength(expectedRingCount);
  });

  test('a zone with more vertices than the budget is drawn with less detail', () => {
    const zone = buildStarZone(12_000, 3);

    expect(getZoneIds(getShapes([zone], STREET_VIEWPORT))).toEqual([zone.id]);
  });
});

describe('clusters', () => {
  test('nearby small zones form one cluster in their strictest layer', () => {
    const zones = [
      buildZone({ restriction: 'conditional' }),
      buildRectangleZone([6.2, 49.65, 6.21, 49.66]),
    ];

    expect(getShapes(zones, COUNTRY_VIEWPORT)).toMatchObject({
      polygons: [],
      clusters: [{ zoneCount: 2, layer: 'prohibited', bounds: [6.12, 49.6, 6.21, 49.66] }],
    });
  });

  test('distant small volumes of one zone each have a marker', () => {
    const zone = buildRectangleZone([5, 48, 5.01, 48.01], [7, 51, 7.01, 51.01]);

    expect(getShapes([zone], COUNTRY_VIEWPORT).clusters).toHaveLength(2);
  });

  test('a small selected zone is a polygon and leaves its cluster', () => {
    const selectedZone = buildZone();

    expect(getShapes([buildZone(), selectedZone], COUNTRY_VIEWPORT, selectedZone)).toMatchObject({
      polygons: [{ zoneId: selectedZone.id }],
      clusters: [{ zoneCount: 1 }],
    });
  });

  test('a cluster counts a small temporary zone until it expires', () => {
    const zones = [
      buildZone(),
      buildZone({ validTo: '2026-06-14T00:00:00Z' }),
      buildZone({ validTo: '2026-06-16T00:00:00Z' }),
    ];

    expect(getShapes(zones, COUNTRY_VIEWPORT).clusters).toMatchObject([{ zoneCount: 2 }]);
  });

  test.each([3, 300])('a cluster of %i zones does not count a hidden layer', (zoneCount) => {
    const zones = [...buildZones(zoneCount), buildZone({ restriction: 'info' })];

    expect(getShapes(zones, COUNTRY_VIEWPORT).clusters).toMatchObject([{ zoneCount }]);
  });
});

describe('budget', () => {
  test('zones beyond 200 polygons are clustered', () => {
    const shapes = getShapes(buildZones(450));

    expect(shapes.polygons).toHaveLength(200);
    expect(countClusteredZones(shapes)).toBe(250);
  });

  test('zones beyond 10,000 vertices are clustered', () => {
    const shapes = getShapes(
      buildZones(12, () => buildStarZone(1000, 3)),
      STREET_VIEWPORT,
    );

    expect(countVertices(shapes)).toBe(9009);
    expect(countClusteredZones(shapes)).toBe(3);
  });

  test.each([
    ['smaller', () => buildRectangleZone([6.12, 49.6, 6.13, 49.61])],
    ['in the margin', () => buildRectangleZone([6.21, 49.5, 6.4, 49.7])],
    [
      'above every flight',
      () => buildZone({ volumes: [buildVolume({ lowerM: 120, upperM: null })] }),
    ],
  ])('a zone has priority over zones that are %s', (_, buildOtherZone) => {
    const zone = buildZone();

    expect(getZoneIds(getShapes([...buildZones(200, buildOtherZone), zone]))).toContain(zone.id);
  });

  test('the selected zone has priority over larger zones', () => {
    const zone = buildRectangleZone([6.12, 49.6, 6.13, 49.61]);

    const shapes = getShapes([...buildZones(200), zone], CITY_VIEWPORT, zone);

    expect(getZoneIds(shapes)).toContain(zone.id);
  });

  test('the marker of a zone whose center is off screen is on screen', () => {
    const zones = buildZones(201, () => buildRectangleZone([6.18, 49.6, 9, 49.62]));

    const { position } = getShapes(zones).clusters[0]!;

    expect(intersectsBounds([...position, ...position], CITY_VIEWPORT.bounds)).toBe(true);
  });
});
