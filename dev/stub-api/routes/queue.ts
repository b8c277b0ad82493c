import { matchesFilter, matchesSearch } from '../filters';
import { getPage } from '../pagination';
import { getPlan, savePlan, transitionPlan } from '../planRecords';
import { NotFoundError } from '../records';
import type { Handlers } from '../routeTypes';

export type QueueHandlers = Handlers<
  '/queue/plans' | `/plans/{id}/${'review' | 'approve' | 'reject'}`
>;

export const queueHandlers: QueueHandlers = {
  'GET /queue/plans': ({ records, query }) => {
    const plans = records.planReviews
      .map(({ plan, overlappingPlans }) => ({ ...plan, overlapCount: overlappingPlans.length }))
      .filter(
        (plan) =>
          plan.status === 'submitted' &&
          matchesFilter(plan.category, query.category) &&
          matchesFilter(plan.atsCoordination, query.atsCoordination) &&
          matchesFilter(plan.needsClearance, query.needsClearance) &&
          matchesSearch([plan.reference, plan.purpose, plan.operatorName], query.search),
      );
    return { ...getPage(plans, query), totalCount: plans.length };
  },
  'GET /plans/{id}/review': ({ records, params }) => {
    const review = records.planReviews.find(({ plan }) => plan.id === params.id);
    if (!review) throw new NotFoundError(`no review has plan.id=${params.id}`);
    return { ...review, plan: { ...review.plan, serverTime: new Date().toISOString() } };
  },
  'POST /plans/{id}/approve': ({ records, params, body: { conditions = null } }) => {
    const plan = transitionPlan(getPlan(records, params.id), {
      toStatus: 'approved',
      actor: 'authority',
      note: conditions,
    });
    return savePlan(records, { ...plan, conditions, availableActions: ['message'] });
  },
  'POST /plans/{id}/reject': ({ records, params, body: { reason } }) => {
    const plan = transitionPlan(getPlan(records, params.id), {
      toStatus: 'rejected',
      actor: 'authority',
      note: reason,
    });
    return savePlan(records, { ...plan, rejectReason: reason });
  },
};
