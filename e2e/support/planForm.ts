import { expect, type Page } from '@playwright/test';

import type { Position } from '../../src/types/geometry';
import { createUser, launchAs, type TestUser, type UserKind } from './accounts';
import { checkPosition } from './map';
import { reserveOpenPosition } from './plans';
import { fillField, pressButton } from './signIn';

/** Continues from an open quick check. */
async function planCheckedFlight(page: Page): Promise<void> {
  await pressButton(page, 'Plan this flight');
  await expect(page.getByRole('heading', { name: 'New flight plan' })).toBeVisible();
}

/** Starts on the map, and opens the form through a quick check of `position`. */
export async function openPlanForm(page: Page, position: Position): Promise<void> {
  await checkPosition(page, position);
  await planCheckedFlight(page);
}

/** Opens the form as a new user, by default at a position without zones. */
export async function launchPlanForm(
  page: Page,
  kind: UserKind,
  position?: Position,
): Promise<TestUser> {
  const user = await createUser(page.request, kind);
  await launchAs(page, user);
  await openPlanForm(page, position ?? (await reserveOpenPosition()));
  return user;
}

/** Waits for the preselected drone and pilot, so it requires an operator that has both. */
export async function fillPurpose(page: Page, purpose: string): Promise<void> {
  await expect(page.getByRole('button', { name: /^Drone: (?!Choose)/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Pilot: (?!Choose)/ })).toBeVisible();
  await fillField(page, 'Purpose', purpose);
}

export async function submitPlanForm(page: Page, purpose: string): Promise<void> {
  await fillPurpose(page, purpose);
  await pressButton(page, 'Submit');
}
