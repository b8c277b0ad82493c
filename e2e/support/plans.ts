import type { APIRequestContext } from '@playwright/test';
import { addHours, addMinutes, startOfHour } from 'date-fns';

import { E2E_API_URL } from '../../dev/scripts/e2eEnvironment';
import type { Drone, PlanDetail, PlanRequest, Restriction } from '../../src/types/api';
import type { Position } from '../../src/types/geometry';
import { createUser, sendRequestAs, type TestUser } from './accounts';
import { POSITIONS } from './map';

interface PlanOptions extends Partial<PlanRequest> {
  /** The server approves a plan at an open site on submission. A heliport needs an approver. */
  site: 'open' | 'heliport';
  status: 'draft' | 'submitted' | 'approved' | 'rejected';
  /** Applies to an approval at a heliport. */
  conditions?: string;
  rejectReason?: string;
}

interface ZoneOptions {
  name: string;
  center: Position;
  radiusM: number;
  restriction: Restriction;
}

/** Returns a position with no zone within 500 m. No other test uses that circle. */
export async function reserveOpenPosition(): Promise<Position> {
  const response = await fetch(`${E2E_API_URL}/dev/open-positions`, { method: 'POST' });
  if (!response.ok) throw new Error(`POST ${response.url} failed: ${await response.text()}`);
  return response.json();
}

/** Resolves once the ingestion has committed the zone and re-checked the plans. */
export async function publishZone(request: APIRequestContext, zone: ZoneOptions): Promise<void> {
  await request.post(`${E2E_API_URL}/dev/zones`, { data: zone, failOnStatusCode: true });
}

async function buildPlanRequest(
  request: APIRequestContext,
  user: TestUser,
  site: PlanOptions['site'],
  overrides: Partial<PlanRequest>,
): Promise<PlanRequest> {
  const drones = await sendRequestAs<{ items: Drone[] }>(request, user, 'GET', '/drones');
  const center = site === 'open' ? await reserveOpenPosition() : POSITIONS.heliportOuterRing;
  const start = overrides.start ?? addHours(startOfHour(new Date()), 3).toISOString();
  return {
    // At the heliport, this radius reaches the inner ring, which counts at every height.
    area: { type: 'Circle', center, radiusM: 400 },
    maxHeightM: 80,
    start,
    end: addMinutes(start, 90).toISOString(),
    category: 'open',
    purpose: 'Roof inspection',
    notes: '',
    // Every active sample operator has this drone, and all of its pilots may fly it.
    droneId: drones.items.find(({ name }) => name === 'Mini')?.id,
    pilotId: user.account.pilot?.id,
    ...overrides,
  };
}

/** By default, a 90-minute "Roof inspection" that starts in two to three hours. */
export async function createPlan(
  request: APIRequestContext,
  user: TestUser,
  { site, status, conditions, rejectReason, ...overrides }: PlanOptions,
): Promise<PlanDetail> {
  const path = `/plans/${crypto.randomUUID()}`;
  const data = await buildPlanRequest(request, user, site, overrides);
  if (status === 'draft') return sendRequestAs(request, user, 'PUT', path, { data });

  const plan = await sendRequestAs<PlanDetail>(request, user, 'POST', `${path}/submit`, { data });
  if (plan.status === status) return plan;
  if (plan.status !== 'submitted') {
    throw new Error(`plan at site=${site} has status=${plan.status}, expected ${status}`);
  }

  const approver = await createUser(request, 'approver');
  const expectedVersion = plan.version;
  return status === 'approved'
    ? sendRequestAs(request, approver, 'POST', `${path}/approve`, {
        data: { expectedVersion, conditions },
      })
    : sendRequestAs(request, approver, 'POST', `${path}/reject`, {
        data: { expectedVersion, reason: rejectReason ?? 'The helipad is in use at that time.' },
      });
}
