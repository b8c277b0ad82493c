import { compareAsc, isAfter, isBefore } from 'date-fns';

import type { PlanDetail, PlanRequest, PlanStatus, PlanTab } from '../../../src/types/api';
import { buildPlan } from '../../fakes/planFactory';
import { getPage } from '../pagination';
import { getPlan, savePlan, transitionPlan } from '../planRecords';
import type { StubRecords } from '../records';
import type { Handlers } from '../routeTypes';
import type { ClearanceRequestHandlers } from './clearanceRequests';
import type { LiveFlightHandlers } from './liveFlights';
import type { MessageHandlers } from './messages';
import type { QueueHandlers } from './queue';

type PlanHandlers = Omit<
  Handlers<'/plans'>,
  | keyof LiveFlightHandlers
  | keyof ClearanceRequestHandlers
  | keyof MessageHandlers
  | keyof QueueHandlers
>;

const TAB_BY_STATUS: Record<PlanStatus, PlanTab> = {
  draft: 'pending',
  submitted: 'pending',
  approved: 'upcoming',
  active: 'upcoming',
  rejected: 'past',
  cancelled: 'past',
  completed: 'past',
};

function saveDraft(records: StubRecords, id: string, request: PlanRequest): PlanDetail {
  const plan =
    records.plans.find((candidate) => candidate.id === id) ?? buildPlan({ id, status: 'draft' });
  return savePlan(records, { ...plan, ...request });
}

export const planHandlers: PlanHandlers = {
  'GET /plans': ({ records, query }) => {
    const plans = records.plans
      .filter(({ end }) => !query.from || isAfter(end, query.from))
      .filter(({ start }) => !query.to || isBefore(start, query.to))
      .sort((first, second) => compareAsc(first.start, second.start));
    if (query.tab === 'past') plans.reverse();
    const listTab = (tab?: string) => plans.filter(({ status }) => TAB_BY_STATUS[status] === tab);
    return {
      ...getPage(listTab(query.tab), query),
      pendingCount: listTab('pending').length,
    };
  },
  'POST /plans/preflight': ({ records }) => records.preflight,
  'GET /plans/{id}': ({ records, params }) => ({
    ...getPlan(records, params.id),
    serverTime: new Date().toISOString(),
  }),
  'PUT /plans/{id}': ({ records, params, body }) => saveDraft(records, params.id, body),
  'POST /plans/{id}/submit': ({ records, params, body }) => {
    const draft = body ? saveDraft(records, params.id, body) : getPlan(records, params.id);
    const plan = transitionPlan(draft, { toStatus: 'submitted' });
    return savePlan(records, { ...plan, submittedAt: plan.updatedAt });
  },
  'POST /plans/{id}/cancel': ({ records, params }) =>
    savePlan(records, transitionPlan(getPlan(records, params.id), { toStatus: 'cancelled' })),
};
