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
  clearance,
}: Pick<Plan, 'status' | 'needsClearance' | 'clearance'>): PlanStep[] {
  const awaitsClearance = needsClearance && clearance?.status !== 'granted';
  return REMAINING_STEPS[status].filter((step) => step !== 'clearance' || awaitsClearance);
}
