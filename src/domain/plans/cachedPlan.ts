import type { Plan, PlanDetail } from '../../types/api';
import { isCleared } from '../clearance/clearanceState';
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

/** True if the cached `detail` shows that `plan`, which may be from an older list, has changed. */
export function isPlanOutdated(plan: Plan, detail: CachedPlan): boolean {
  if (detail.isOutdated && detail.status === plan.status) return true;
  if (!hasFlightPass(plan) || detail.version < plan.version) return false;

  const hasNewLandingOrder = detail.landingOrder !== null && plan.landingOrder === null;
  return detail.isOutdated === true || !hasFlightPass(detail) || hasNewLandingOrder;
}

/**
 * Applies a notification that the plan changed at `sentAt`, which is undefined if unknown. Returns
 * `detail` itself if it was fetched since then, or if it permits no flight anyway.
 */
export function applyChangeNotice(detail: CachedPlan, sentAt: string | undefined): CachedPlan {
  if (!hasFlightPass(detail) || !isCleared(detail)) return detail;
  // A merge with a listed plan advances only `updatedAt`.
  const currentAtMs = Math.max(Date.parse(detail.serverTime), Date.parse(detail.updatedAt));
  if (sentAt !== undefined && Date.parse(sentAt) <= currentAtMs) return detail;
  return { ...detail, isOutdated: true };
}
