import type { APIRequestContext, Page } from '@playwright/test';
import { addMinutes, differenceInSeconds } from 'date-fns';

import type { DeviceState } from '../../dev/fakes/simulatedDevice';
import { E2E_API_URL } from '../../dev/scripts/e2eEnvironment';
import { getAreaBounds } from '../../src/domain/geometry/area';
import { getBoundsCenter } from '../../src/domain/geometry/bounds';
import type { Plan, PlanDetail } from '../../src/types/api';
import type { Position } from '../../src/types/geometry';
import { createUser, launchAs, sendRequestAs, type TestUser } from './accounts';
import { createPlan } from './plans';
import { openTab, pressButton } from './signIn';

interface ClearancePlanOptions extends Partial<Parameters<typeof createPlan>[2]> {
  /** Negative for a plan that has started. */
  startsInMinutes?: number;
}

export function getPlanCenter({ area }: Plan): Position {
  return getBoundsCenter(getAreaBounds(area));
}

/** Moves a plan and its clearances in time. A negative `offsetS` moves them into the past. */
export async function shiftPlan(
  request: APIRequestContext,
  plan: Plan,
  offsetS: number,
): Promise<void> {
  await request.post(`${E2E_API_URL}/dev/plans/${plan.id}/shift`, {
    data: { offsetS },
    failOnStatusCode: true,
  });
}

/** By default, an approved plan at the heliport that needs a clearance and starts in 10 min. */
export async function createClearancePlan(
  request: APIRequestContext,
  pilot: TestUser,
  { startsInMinutes = 10, ...options }: ClearancePlanOptions = {},
): Promise<PlanDetail> {
  const plan = await createPlan(request, pilot, {
    site: 'heliport',
    status: 'approved',
    ...options,
  });
  const start = addMinutes(plan.serverTime, startsInMinutes);
  await shiftPlan(request, plan, differenceInSeconds(start, plan.start));
  return sendRequestAs(request, pilot, 'GET', `/plans/${plan.id}`);
}

/** Requests a clearance from the centre of the area. */
export function requestClearance(
  request: APIRequestContext,
  pilot: TestUser,
  plan: Plan,
): Promise<PlanDetail> {
  const [lng, lat] = getPlanCenter(plan);
  return sendRequestAs(request, pilot, 'POST', `/plans/${plan.id}/clearance`, {
    data: { id: crypto.randomUUID(), lat, lng, accuracyM: 8, positionAgeS: 1 },
  });
}

/** A new approver decides the plan's latest clearance. */
export async function decideClearance(
  request: APIRequestContext,
  plan: Plan,
  decision: 'grant' | 'refuse' | 'revoke',
  reason = 'A rescue helicopter is on its way.',
): Promise<void> {
  const approver = await createUser(request, 'approver');
  const { clearance } = await sendRequestAs<Plan>(request, approver, 'GET', `/plans/${plan.id}`);
  await sendRequestAs(request, approver, 'POST', `/clearances/${clearance!.id}/${decision}`, {
    data: decision === 'grant' ? undefined : { reason },
  });
}

/** A flight that started 5 min ago with a granted clearance. */
export async function createActiveFlight(
  request: APIRequestContext,
  pilot: TestUser,
  options: ClearancePlanOptions = {},
): Promise<PlanDetail> {
  const plan = await createClearancePlan(request, pilot, { startsInMinutes: -5, ...options });
  await requestClearance(request, pilot, plan);
  await decideClearance(request, plan, 'grant');
  return sendRequestAs(request, pilot, 'GET', `/plans/${plan.id}`);
}

/** Launches the app and opens the clearance of the pilot's next flight. */
export async function openClearance(
  page: Page,
  pilot: TestUser,
  deviceState: Partial<DeviceState>,
): Promise<void> {
  await launchAs(page, pilot, deviceState);
  await openTab(page, 'Plans');
  await pressButton(page, /^(Request|Show) take-off clearance$/);
}
