import { createBoundsRing } from '../../src/domain/geometry/bounds';
import type { Country, NotamDetail, PublishedLimit, Volume, Zone } from '../../src/types/api';
import type { Bounds } from '../../src/types/geometry';

/** About 1.4 km by 2.2 km, centered on the default country's capital. */
const DEFAULT_VOLUME_BOUNDS: Bounds = [6.12, 49.6, 6.14, 49.62];
const DEFAULT_COVERAGE_BOUNDS: Bounds = [5.7, 49.4, 6.6, 50.2];

let zoneCount = 0;

/** A rectangle with optional rectangular holes. */
export function buildRectangle(bounds: Bounds, ...holes: Bounds[]): Volume['geometry'] {
  return { type: 'Polygon', coordinates: [bounds, ...holes].map(createBoundsRing) };
}

function buildGroundLimit(heightM: number): PublishedLimit {
  return { value: heightM, unit: 'm', reference: 'ground' };
}

/** 0–120 m around the capital. The published limits default to `lowerM` and `upperM`. */
export function buildVolume(overrides: Partial<Volume> = {}): Volume {
  const { lowerM = 0, upperM = 120 } = overrides;
  return {
    geometry: buildRectangle(DEFAULT_VOLUME_BOUNDS),
    lowerM,
    upperM,
    publishedLower: buildGroundLimit(lowerM),
    publishedUpper: upperM === null ? null : buildGroundLimit(upperM),
    ...overrides,
  };
}

/** An always active, prohibited zone with a unique `id` and one default volume. */
export function buildZone(overrides: Partial<Zone> = {}): Zone {
  zoneCount += 1;
  return {
    id: `00000000-0000-4000-8000-${String(zoneCount).padStart(12, '0')}`,
    revision: 1,
    sourceId: 'SAMPLE-1',
    kind: 'geozone',
    name: 'Sample zone',
    restriction: 'prohibited',
    ruleText: 'Sample rule.',
    atsCoordination: false,
    heliportClearance: false,
    critical: true,
    volumes: [buildVolume()],
    validFrom: null,
    validTo: null,
    schedule: null,
    inactiveIntervals: [],
    contacts: [],
    translations: {},
    notam: null,
    updatedAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildNotamDetail(overrides: Partial<NotamDetail> = {}): NotamDetail {
  return {
    number: 'S0001/27',
    subject: 'restrictedArea',
    originalText: 'S0001/27 NOTAMN\nE) SAMPLE RESTRICTED AREA',
    isApproximate: false,
    isEndEstimated: false,
    estimatedEnd: null,
    isScheduleUnderstood: true,
    supplementReference: null,
    ...overrides,
  };
}

/** Luxembourg with a rectangular coverage. */
export function buildCountry(overrides: Partial<Country> = {}): Country {
  return {
    code: 'LU',
    name: 'Luxembourg',
    capital: { name: 'Luxembourg', position: [6.13, 49.61] },
    timeZone: 'Europe/Luxembourg',
    coverage: {
      type: 'MultiPolygon',
      coordinates: [[createBoundsRing(DEFAULT_COVERAGE_BOUNDS)]],
    },
    authority: { name: 'Sample Authority', phone: '+352 000 000', email: 'authority@example.org' },
    generalRules: [{ en: 'Keep the drone in sight.' }],
    isSampleData: false,
    ...overrides,
  };
}
