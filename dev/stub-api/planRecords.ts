import type { PlanDetail, PlanEvent } from '../../src/types/api';
import { buildPlanEvent, OWNER_ACTIONS_BY_STATUS } from '../fakes/planFactory';
import { getRecord, type StubRecords, upsertRecord } from './records';

export function getPlan(records: StubRecords, id: string): PlanDetail {
  return getRecord([...records.planReviews.map(({ plan }) => plan), ...records.plans], id);
}

/** Writes `plan` to its review if it has one, and otherwise to `records.plans`. */
export function savePlan(records: StubRecords, plan: PlanDetail): PlanDetail {
  if (records.planReviews.some((review) => review.plan.id === plan.id)) {
    records.planReviews = records.planReviews.map((review) =>
      review.plan.id === plan.id ? { ...review, plan } : review,
    );
  } else {
    records.plans = upsertRecord(records.plans, plan);
  }
  return plan;
}

export function transitionPlan(
  plan: PlanDetail,
  change: Pick<PlanEvent, 'toStatus'> & Partial<PlanEvent>,
): PlanDetail {
  const event = buildPlanEvent({
    version: plan.version + 1,
    fromStatus: plan.status,
    occurredAt: new Date().toISOString(),
    ...change,
  });
  return {
    ...plan,
    status: event.toStatus,
    version: event.version,
    updatedAt: event.occurredAt,
    events: [...plan.events, event],
    availableActions: OWNER_ACTIONS_BY_STATUS[event.toStatus],
  };
}
