import type { Airspace } from '../airspace/airspace';
import { checkAirspace, type CheckResult, type Flight } from '../airspace/check';
import type { PolygonError } from '../geometry/polygonValidation';
import { type AreaDraft, validateAreaDraft } from './areaDraft';

export type QuickCheck =
  | { areaDraft: AreaDraft; flight: Flight; result: CheckResult; areaError: null }
  | { areaDraft: AreaDraft; flight: null; result: null; areaError: PolygonError };

export function checkAreaDraft(
  airspace: Airspace,
  areaDraft: AreaDraft,
  limits: Omit<Flight, 'area'>,
): QuickCheck {
  const { area, error } = validateAreaDraft(areaDraft);
  if (error !== null) return { areaDraft, flight: null, result: null, areaError: error };
  const flight = { ...limits, area };
  return { areaDraft, flight, result: checkAirspace(airspace, flight), areaError: null };
}
