import type { Page } from '@playwright/test';

import { launchAs, type TestUser } from './accounts';
import { fillField, openTab, pressButton } from './signIn';

export async function openDrones(page: Page, user: TestUser): Promise<void> {
  await launchAs(page, user);
  await openTab(page, 'Profile');
  await pressButton(page, 'Drones');
}

export async function openPilots(page: Page, user: TestUser): Promise<void> {
  await launchAs(page, user);
  await openTab(page, 'Profile');
  await pressButton(page, /^Pilots/);
}

/** Fills the form of a new C1 drone, starting from the drone list. */
export async function fillNewDrone(page: Page, name: string, massText: string): Promise<void> {
  await pressButton(page, 'Add a drone');
  await fillField(page, 'Name', name);
  await fillField(page, 'Manufacturer', 'DJI');
  await fillField(page, 'Model', 'Mavic 3 Classic');
  await pressButton(page, /^Class mark/);
  await page.getByRole('radio', { name: /^C1/ }).click();
  await fillField(page, 'Take-off mass', massText);
  await fillField(page, 'Serial number', 'SAMPLE0M3C00417');
}
