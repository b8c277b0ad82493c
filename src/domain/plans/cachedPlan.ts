import type { Plan, PlanDetail } from '../../types/api';
import { hasFlightPass } from './passStatus';

export interface CachedPlan extends PlanDetail {
  /** The plan has changed on the server, and its new state is unknown until the next response. */
  isOutdated?: boolean;
}

/** A clearance or a landing order changes without a new `version`, and a restore reuses one. */
function getRevisionKey({ version, updatedAt, clearance, landingOrder }: Plan): string {
  return [version, updatedAt, clearance?.id, clearance?.status, landingOrder?.id].join();
}

/**
 * Applies what the lists of unfinished plans say to a cached `detail`, and returns `detail` itself
 * if they add nothing. `listedPlan` is undefined for a plan that they do not contain.
 */
export function reconcilePlanDetail(detail: CachedPlan, listedPlan: Plan | undefined): CachedPlan {
  if (listedPlan && listedPlan.version > detail.version) {
    return { ...detail, ...listedPlan, isOutdated: false };
  }
  if (detail.isOutdated || !hasFlightPass(detail)) return detail;

  // Either copy can be the current one: a server that is restored from a backup lowers `version`.
  const hasChanged = !listedPlan || getRevisionKey(listedPlan) !== getRevisionKey(detail);
  return hasChanged ? { ...detail, isOutdated: true } : detail;
}
