import { type APIRequestContext, expect, test } from '@playwright/test';

import { E2E_API_URL } from '../dev/scripts/e2eEnvironment';
import { createUser, listMails, readSignInCode, type TestUser } from './support/accounts';
import { fillNewDrone, openDrones, openPilots } from './support/fleet';
import { fillField, pressButton } from './support/signIn';

/** The sample users of one organization share the subaddress of their email. */
async function signInAsSamplePilot(request: APIRequestContext, admin: TestUser): Promise<TestUser> {
  const email = admin.email.replace(/^admin/, 'pilot');
  await request.post(`${E2E_API_URL}/auth/code`, {
    data: { email, language: 'en' },
    failOnStatusCode: true,
  });
  const response = await request.post(`${E2E_API_URL}/auth/verify`, {
    data: { email, code: await readSignInCode(request, email), language: 'en' },
    failOnStatusCode: true,
  });
  return { ...(await response.json()), email };
}

test('an operator adds, edits, archives and restores a drone', async ({ page, request }) => {
  await openDrones(page, await createUser(request, 'operator'));
  const droneCard = page.getByRole('button', { name: /^Roof camera/ });

  await fillNewDrone(page, 'Roof camera', '895');
  await pressButton(page, 'Save');
  await expect(droneCard).toContainText(/895\sg.*Open A1/);

  await droneCard.click();
  await fillField(page, 'Take-off mass', '0,9 kg');
  await pressButton(page, 'Save');
  await expect(droneCard).toContainText(/Too heavy for class C1.*900\sg.*Open A3/);

  await droneCard.click();
  await pressButton(page, 'Archive drone');
  await pressButton(page, 'Archive');
  await expect(page.getByText('Archived · 1')).toBeVisible();

  await pressButton(page, 'Restore Roof camera');
  await expect(droneCard).toBeVisible();
});

test('a pilot no longer sees a drone that is assigned to another pilot', async ({
  page,
  request,
}) => {
  const admin = await createUser(request, 'orgAdmin');
  await openPilots(page, admin);
  await pressButton(page, /^Sample Inspector/);

  await pressButton(page, 'Assign drones');
  await page.getByRole('checkbox', { name: 'Mini Open to all pilots' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByText('Assignment saved')).toBeVisible();
  await openDrones(page, await signInAsSamplePilot(request, admin));

  await expect(page.getByText('You may fly · 1')).toBeVisible();
  await expect(page.getByText('Survey One')).toBeVisible();
});

test('a removed pilot who is invited again is listed once', async ({ page, request }) => {
  await openPilots(page, await createUser(request, 'orgAdmin'));
  await pressButton(page, /^Sample Inspector/);
  await pressButton(page, 'Remove pilot');
  await pressButton(page, 'Remove');

  await pressButton(page, 'Invite again');
  await expect(page.getByText('Invitation sent')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /^Sample Inspector/ })).toHaveText([/Invited/]);
});

test('an invitation can be sent again', async ({ page, request }) => {
  const admin = await createUser(request, 'orgAdmin');
  await openPilots(page, admin);
  await pressButton(page, /^invitee/);

  await pressButton(page, 'Send again');

  await expect(page.getByText('Invitation sent again')).toBeVisible();
  expect(await listMails(request, admin.email.replace(/^admin/, 'invitee'))).toHaveLength(1);
});
