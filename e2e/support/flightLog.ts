import type { APIRequestContext, Page } from '@playwright/test';
import { addMinutes, subHours } from 'date-fns';

import type { Drone, FlightLog, FlightLogPage, FlightLogRequest } from '../../src/types/api';
import { launchAs, sendRequestAs, type TestUser } from './accounts';
import { fillField, openTab, pressButton } from './signIn';

export const LOG_URL = /\/flight-logs\/[\da-f-]{36}$/;

/** By default, a 41-minute "Facade survey" without a plan. */
export async function createFlightLog(
  request: APIRequestContext,
  user: TestUser,
  overrides: Partial<FlightLogRequest> = {},
): Promise<FlightLog> {
  const drones = await sendRequestAs<{ items: Drone[] }>(request, user, 'GET', '/drones');
  const actualStart = overrides.actualStart ?? subHours(new Date(), 1).toISOString();
  const data = {
    purpose: 'Facade survey',
    droneId: drones.items.find(({ name }) => name === 'Mini')?.id,
    pilotId: user.account.pilot?.id,
    actualStart,
    actualEnd: addMinutes(actualStart, 41).toISOString(),
    maxHeightM: 78,
    ...overrides,
  };
  return sendRequestAs(request, user, 'PUT', `/flight-logs/${crypto.randomUUID()}`, { data });
}

export async function listFlightLogs(
  request: APIRequestContext,
  user: TestUser,
): Promise<FlightLog[]> {
  return (await sendRequestAs<FlightLogPage>(request, user, 'GET', '/flight-logs')).items;
}

export async function openLogbook(page: Page, user: TestUser): Promise<void> {
  await launchAs(page, user);
  await openTab(page, 'Logbook');
}

export async function fillHeight(page: Page, height: string): Promise<void> {
  await fillField(page, 'Maximum height reached (m)', height);
}

/** Starts on the logbook. */
export async function fillNewLog(page: Page, height = '85 m'): Promise<void> {
  await pressButton(page, 'Log a flight');
  await fillField(page, 'Purpose (optional)', 'Training');
  await fillHeight(page, height);
}
