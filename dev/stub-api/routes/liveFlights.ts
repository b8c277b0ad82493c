import type { Clearance, LiveFlightPage, PlanDetail } from '../../../src/types/api';
import { buildLandingOrder } from '../../fakes/clearanceFactory';
import { getPage } from '../pagination';
import { getPlan, savePlan } from '../planRecords';
import { NotFoundError, type StubRecords } from '../records';
import type { Handlers } from '../routeTypes';

export type LiveFlightHandlers = Handlers<
  '/queue/clearances' | '/clearances' | '/live/flights' | '/plans/{id}/landing-orders'
>;

function getFlightPage(
  records: StubRecords,
  query: { cursor?: string },
  isListed: (plan: PlanDetail) => boolean,
): LiveFlightPage {
  const flights = records.planReviews
    .map(({ plan, pilot }) => ({ ...plan, pilotPhone: pilot.phone }))
    .filter(isListed);
  return { ...getPage(flights, query), serverTime: new Date().toISOString() };
}

function updateClearance(
  records: StubRecords,
  id: string,
  changes: Partial<Clearance>,
): PlanDetail {
  const plan = records.planReviews.find((review) => review.plan.clearance?.id === id)?.plan;
  if (!plan?.clearance) throw new NotFoundError(`no review has plan.clearance.id=${id}`);
  return savePlan(records, { ...plan, clearance: { ...plan.clearance, ...changes } });
}

export const liveFlightHandlers: LiveFlightHandlers = {
  'GET /queue/clearances': ({ records, query }) =>
    getFlightPage(records, query, ({ clearance }) => clearance?.status === 'pending'),
  'GET /live/flights': ({ records, query }) =>
    getFlightPage(
      records,
      query,
      ({ status, clearance, landingOrder }) =>
        landingOrder?.acknowledgedAt === null ||
        (!query.unacknowledgedOnly && (status === 'active' || clearance?.status === 'granted')),
    ),
  'POST /clearances/{id}/grant': ({ records, params }) =>
    updateClearance(records, params.id, { status: 'granted', decidedAt: new Date().toISOString() }),
  'POST /clearances/{id}/refuse': ({ records, params, body }) =>
    updateClearance(records, params.id, {
      status: 'refused',
      decidedAt: new Date().toISOString(),
      ...body,
    }),
  'POST /clearances/{id}/revoke': ({ records, params, body }) =>
    updateClearance(records, params.id, {
      status: 'revoked',
      revokedAt: new Date().toISOString(),
      ...body,
    }),
  'POST /plans/{id}/landing-orders': ({ records, params, body }) => {
    const plan = getPlan(records, params.id);
    const issuedAt = new Date().toISOString();
    const landingOrder = buildLandingOrder({ ...body, planId: plan.id, issuedAt });
    const landingOrders = [...plan.landingOrders, landingOrder];
    return savePlan(records, { ...plan, landingOrder, landingOrders });
  },
};
