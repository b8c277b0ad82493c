import { addMinutes } from 'date-fns';

import type { LandingOrder } from '../../../src/types/api';
import { buildClearance } from '../../fakes/clearanceFactory';
import { getPage } from '../pagination';
import { getPlan, savePlan } from '../planRecords';
import { getRecord, type StubRecords, upsertRecord } from '../records';
import type { Handlers } from '../routeTypes';

export type ClearanceRequestHandlers = Handlers<'/plans/{id}/clearance' | '/landing-orders'>;

const REQUEST_LIFETIME_MINUTES = 10;

function listLandingOrders(records: StubRecords): LandingOrder[] {
  return records.plans.flatMap(({ landingOrder }) => landingOrder ?? []);
}

export const clearanceRequestHandlers: ClearanceRequestHandlers = {
  'POST /plans/{id}/clearance': ({ records, params, body: { id, lat, lng } }) => {
    const serverTime = new Date().toISOString();
    const clearance = buildClearance({
      id,
      planId: params.id,
      lat,
      lng,
      requestedAt: serverTime,
      expiresAt: addMinutes(serverTime, REQUEST_LIFETIME_MINUTES).toISOString(),
    });
    return savePlan(records, { ...getPlan(records, params.id), clearance, serverTime });
  },
  'GET /landing-orders': ({ records, query }) =>
    getPage(
      listLandingOrders(records).filter(({ acknowledgedAt }) => acknowledgedAt === null),
      query,
    ),
  'POST /landing-orders/{id}/acknowledge': ({ records, params }) => {
    const order = getRecord(listLandingOrders(records), params.id);
    const landingOrder = { ...order, acknowledgedAt: new Date().toISOString() };
    const plan = getPlan(records, order.planId);
    const landingOrders = upsertRecord(plan.landingOrders, landingOrder);
    savePlan(records, { ...plan, landingOrder, landingOrders });
    return landingOrder;
  },
};
