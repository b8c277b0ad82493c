// The server repeats this check in server/clearway/checks/airspace.py. Both implementations run
// the cases in server/tests/checks/airspace_cases.json.
import type { Area, Category, Restriction, UnavailableReason, Verdict } from '../../types/api';
import { createBoundsRing } from '../geometry/bounds';
import { isPolygonCorrupt } from '../geometry/lazyPolygon';
import { createShape, isShapeInsidePolygon } from '../geometry/shape';
import { isZoneActive, type TimeWindow } from './activity';
import type { Airspace } from './airspace';
import { overlapsHeightBand } from './heightBand';
import { findZoneMatches, type ZoneMatch } from './zoneMatch';

export type { ZoneMatch };

export interface Flight extends TimeWindow {
  area: Area;
  maxHeightM: number;
  category?: Category;
}

/** Exactly one of `verdict` and `unavailableReason` is set. */
export interface CheckResult {
  verdict: Verdict | null;
  unavailableReason: UnavailableReason | null;
  /** The zones that count, strictest first. Also listed without a verdict. */
  matches: ZoneMatch[];
  atsCoordination: boolean;
  needsClearance: boolean;
}

const VERDICT_BY_RESTRICTION: Record<Restriction, Verdict> = {
  prohibited: 'prohibited',
  approvalRequired: 'approvalRequired',
  conditional: 'approvalRequired',
  info: 'allowed',
};

/** Planar geometry does not wrap, so an area across the antimeridian or a pole is never covered. */
const WORLD_RING = createBoundsRing([-180, -90, 180, 90]);

export function checkAirspace(airspace: Airspace, flight: Flight): CheckResult {
  const { area, maxHeightM, category } = flight;
  const matches = findZoneMatches(
    airspace,
    area,
    (zone, volume) => overlapsHeightBand(volume, maxHeightM) && isZoneActive(zone, flight),
  );
  const unavailableReason = findUnavailableReason(airspace, area, matches);
  return {
    verdict: unavailableReason === null ? getVerdict(matches) : null,
    unavailableReason,
    matches,
    atsCoordination: matches.some(({ zone }) => zone.atsCoordination),
    needsClearance:
      category === 'specific' ||
      category === 'certified' ||
      matches.some(({ zone }) => zone.heliportClearance),
  };
}

export function getVerdict([strictestMatch]: ZoneMatch[]): Verdict {
  return strictestMatch ? VERDICT_BY_RESTRICTION[strictestMatch.zone.restriction] : 'allowed';
}

function hasCorruptVolume({ volumes }: ZoneMatch): boolean {
  return volumes.some(({ geometry }) => isPolygonCorrupt(geometry));
}

function findUnavailableReason(
  airspace: Airspace,
  area: Area,
  matches: ZoneMatch[],
): UnavailableReason | null {
  if (!airspace.hasZoneData || matches.some(hasCorruptVolume)) return 'noZoneData';
  const shape = createShape(area);
  const coveragePolygons = airspace.coverage?.coordinates ?? [[WORLD_RING]];
  const isCovered = coveragePolygons.some((rings) => isShapeInsidePolygon(shape, rings));
  return isCovered ? null : 'outsideCoverage';
}
