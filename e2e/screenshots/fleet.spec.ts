import type { Page } from '@playwright/test';

import { E2E_API_URL } from '../../dev/scripts/e2eEnvironment';
import { createUser } from '../support/accounts';
import { setDeviceState } from '../support/device';
import { fillNewDrone, openDrones, openPilots } from '../support/fleet';
import { pressButton } from '../support/signIn';
import { captureScreens } from './captureScreens';

async function openAdminDrones(page: Page): Promise<void> {
  await openDrones(page, await createUser(page.request, 'orgAdmin'));
}

async function openAdminPilots(page: Page): Promise<void> {
  await openPilots(page, await createUser(page.request, 'orgAdmin'));
}

async function openInspector(page: Page): Promise<void> {
  await openAdminPilots(page);
  await pressButton(page, /^Sample Inspector/);
}

/** Adds enough drones for the picker to show its search field and "Show more". */
async function openLongDronePicker(page: Page): Promise<void> {
  const admin = await createUser(page.request, 'orgAdmin');
  for (let droneNumber = 1; droneNumber <= 20; droneNumber++) {
    await page.request.put(`${E2E_API_URL}/drones/${crypto.randomUUID()}`, {
      data: {
        name: `Trainer ${droneNumber}`,
        manufacturer: 'DJI',
        model: 'Mini 4 Pro',
        serial: `SAMPLE${droneNumber}`,
        classMark: 'C0',
        massG: 249,
      },
      headers: { Authorization: `Bearer ${admin.token}` },
      failOnStatusCode: true,
    });
  }
  await openPilots(page, admin);
  await pressButton(page, /^Sample Inspector/);
  await pressButton(page, 'Assign drones');
}

captureScreens({
  'drone-list': openAdminDrones,
  'drone-list-loading': async (page) => {
    await page.route('**/drones', () => {});
    await openAdminDrones(page);
  },
  'drone-list-error': async (page) => {
    await page.route('**/drones', (route) => route.abort());
    await openAdminDrones(page);
  },
  'drone-list-empty': async (page) =>
    openDrones(page, await createUser(page.request, 'draftOperator')),
  'drone-list-read-only-offline': async (page) => {
    await openDrones(page, await createUser(page.request, 'orgPilot'));
    await page.getByText('Survey One').waitFor();
    await setDeviceState(page, { isOnline: false });
  },
  'drone-list-archived': async (page) => {
    await openDrones(page, await createUser(page.request, 'operator'));
    await fillNewDrone(page, 'Thermal camera for roof and facade inspections in the north', '950');
    await pressButton(page, 'Save');
    await pressButton(page, /^Mini/);
    await pressButton(page, 'Archive drone');
    await pressButton(page, 'Archive');
    await page.getByText('Archived · 1').waitFor();
  },
  'drone-form': async (page) => {
    await openAdminDrones(page);
    await pressButton(page, /^Survey One/);
  },
  'drone-form-errors': async (page) => {
    await openAdminDrones(page);
    await fillNewDrone(page, '', '1.250');
    await pressButton(page, 'Save');
  },
  'drone-form-mass-conflict': async (page) => {
    await openAdminDrones(page);
    await fillNewDrone(page, 'Roof camera', '0,95 kg');
  },
  'drone-archive': async (page) => {
    await openAdminDrones(page);
    await pressButton(page, /^Survey One/);
    await pressButton(page, 'Archive drone');
  },
  'pilot-list': openAdminPilots,
  'pilot-detail': openInspector,
  'pilot-invite': async (page) => {
    await openAdminPilots(page);
    await pressButton(page, 'Invite a pilot');
  },
  'pilot-invited': async (page) => {
    await openAdminPilots(page);
    await pressButton(page, /^invitee/);
  },
  'pilot-invitation-resent': async (page) => {
    await openAdminPilots(page);
    await pressButton(page, /^invitee/);
    await pressButton(page, 'Send again');
    await page.getByText('Invitation sent again').waitFor();
  },
  'pilot-form': async (page) => {
    await openInspector(page);
    await pressButton(page, 'Edit pilot details');
  },
  'pilot-assign': async (page) => {
    await openInspector(page);
    await pressButton(page, 'Assign drones');
  },
  'pilot-assign-long-list': openLongDronePicker,
  'pilot-assign-show-more': async (page) => {
    await openLongDronePicker(page);
    await page.getByRole('button', { name: 'Show more' }).scrollIntoViewIfNeeded();
  },
  'pilot-remove': async (page) => {
    await openInspector(page);
    await pressButton(page, 'Remove pilot');
  },
  'pilot-removed': async (page) => {
    await openInspector(page);
    await pressButton(page, 'Remove pilot');
    await pressButton(page, 'Remove');
    await page.getByRole('button', { name: 'Invite again' }).waitFor();
  },
});
