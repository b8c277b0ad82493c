import type { Plan, PlanStatus } from '../../types/api';
import { isCleared } from '../clearance/clearanceState';

export type PlanStep = 'submission' | 'decision' | 'clearance' | 'flight' | 'landing';

const REMAINING_STEPS: Record<PlanStatus, PlanStep[]> = {
  draft: ['submission', 'decision', 'clearance', 'flight'],
  submitted: ['decision', 'clearance', 'flight'],
  approved: ['clearance', 'flight'],
  active: ['landing'],
  rejected: [],
  cancelled: [],
  completed: [],
};

/** The steps still to come, next step first. */
export function listRemainingSteps(
  plan: Pick<Plan, 'status' | 'needsClearance' | 'clearance' | 'landingOrder'>,
): PlanStep[] {
  // After a landing order, the plan's end is no longer the landing deadline.
  if (plan.landingOrder) return [];
  return REMAINING_STEPS[plan.status].filter((step) => step !== 'clearance' || !isCleared(plan));
}
