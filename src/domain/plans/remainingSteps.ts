import type { Plan, PlanStatus } from '../../types/api';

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
export function listRemainingSteps({
  status,
  needsClearance,
}: Pick<Plan, 'status' | 'needsClearance'>): PlanStep[] {
  return REMAINING_STEPS[status].filter((step) => step !== 'clearance' || needsClearance);
}
