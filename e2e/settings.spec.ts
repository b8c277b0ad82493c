import { expect, test } from '@playwright/test';

import { createUser, launchAs } from './support/accounts';
import { openOperatorReview } from './support/operatorReview';
import { openSettings, selectGerman } from './support/settings';

test('the owner reads the reason for a returned registration', async ({
  browser,
  page,
  request,
}) => {
  const owner = await createUser(request, 'submittedOperator');
  await launchAs(page, await createUser(request, 'approver'));
  await openOperatorReview(page, owner.email);

  await page.getByRole('button', { name: 'Return', exact: true }).click();
  await page.getByRole('button', { name: 'Unreadable' }).click();
  await page.getByRole('button', { name: 'Return registration' }).click();

  await expect(page.getByText('No operator found')).toBeVisible();
  const ownerPage = await browser.newPage();
  await launchAs(ownerPage, owner);
  await ownerPage.getByRole('tab', { name: 'Profile' }).click();
  await expect(ownerPage.getByText('A document can’t be read.')).toBeVisible();
  await ownerPage.close();
});

test('an approver suspends an operator and reinstates it', async ({ page, request }) => {
  const owner = await createUser(request, 'operator');
  await launchAs(page, await createUser(request, 'approver'));
  await openOperatorReview(page, owner.email);

  await page.getByRole('button', { name: 'Suspend', exact: true }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Flight over the prison.');
  await page.getByRole('button', { name: 'Suspend operator' }).click();
  await page.getByRole('button', { name: /Individual.*Suspended/ }).click();
  await expect(page.getByText('Flight over the prison.').last()).toBeVisible();
  await page.getByRole('button', { name: 'Reinstate', exact: true }).click();
  await page.getByRole('button', { name: 'Reinstate operator' }).click();

  await expect(page.getByRole('button', { name: /Individual.*Active/ })).toBeVisible();
});

test('the chosen language reaches the server and survives a restart', async ({ page, request }) => {
  await launchAs(page, await createUser(request, 'new'));
  const patchResponse = page.waitForResponse((response) => response.request().method() === 'PATCH');

  await selectGerman(page);
  expect(await (await patchResponse).json()).toMatchObject({ user: { language: 'de' } });
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Karte' })).toBeVisible();
});

test('deleting the account ends its session on the device and the server', async ({
  page,
  request,
}) => {
  const user = await createUser(request, 'orgAdmin');
  await launchAs(page, user);
  await openSettings(page);
  const deleteResponse = page.waitForResponse(
    (response) => response.request().method() === 'DELETE',
  );

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();

  await expect(page.getByText('You’re a guest')).toBeVisible();
  const accountResponse = await request.get((await deleteResponse).url(), {
    headers: { Authorization: `Bearer ${user.token}` },
  });
  expect(accountResponse.status()).toBe(401);
});
