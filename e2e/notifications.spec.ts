import { type APIRequestContext, expect, type Page, test } from '@playwright/test';

import { createUser, launchAs, sendRequestAs } from './support/accounts';
import { setDeviceState } from './support/device';
import {
  openNotifications,
  postMessage,
  postNumberedMessages,
  sendMessage,
  sendScriptedPush,
} from './support/notifications';
import { createPlan } from './support/plans';

async function createThread(request: APIRequestContext) {
  const owner = await createUser(request, 'operator');
  const plan = await createPlan(request, owner, { site: 'heliport', status: 'submitted' });
  return { owner, plan, approver: await createUser(request, 'approver') };
}

/** The screens below the thread come first in the document and can quote its last message. */
function getBubble(page: Page, text: string) {
  return page.getByText(text, { exact: true }).last();
}

test('a message reaches another browser with its unread count', async ({
  browser,
  page,
  request,
}) => {
  const { owner, plan, approver } = await createThread(request);
  await postMessage(request, approver, plan.id, 'How high do you need to fly?');
  await postMessage(request, owner, plan.id, `Up to 80 m for ${plan.reference}.`);
  const approverPage = await browser.newPage();
  await launchAs(approverPage, approver);
  await openNotifications(approverPage);
  await approverPage.getByRole('button', { name: plan.reference }).click();
  await launchAs(page, owner);
  await sendScriptedPush(page, 'planStatus', 'open');
  const messagesRow = page.getByRole('button', { name: /^Messages/ });
  await expect(messagesRow).toContainText('1 new');

  await sendMessage(approverPage, 'Stay west of the hospital.');

  await expect(messagesRow).toContainText('Stay west of the hospital.');
  await expect(messagesRow).toContainText('2 new');
  await approverPage.close();
});

test('reading a thread clears its unread count', async ({ page, request }) => {
  const { owner, plan, approver } = await createThread(request);
  await postMessage(request, approver, plan.id, 'How high do you need to fly?');
  await launchAs(page, owner);
  await sendScriptedPush(page, 'planStatus', 'open');

  await page.getByRole('button', { name: /^Messages.*1 new/ }).click();
  await expect(page.getByText('Authority', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /^Messages/ })).not.toContainText('1 new');
});

test('a message sent while the phone is offline appears on reconnection', async ({
  page,
  request,
}) => {
  const { owner, plan, approver } = await createThread(request);
  await launchAs(page, owner);
  await sendScriptedPush(page, 'message', 'open');
  await expect(page.getByRole('heading', { name: 'No messages yet' })).toBeVisible();
  await setDeviceState(page, { isOnline: false });
  await postMessage(request, approver, plan.id, 'Call the tower first.');

  await setDeviceState(page, { isOnline: true });

  await expect(getBubble(page, 'Call the tower first.')).toBeInViewport();
});

test('a retry after a lost response stores one message', async ({ page, request }) => {
  const { owner, plan } = await createThread(request);
  await launchAs(page, owner);
  await sendScriptedPush(page, 'message', 'open');
  await page.route('**/messages', (route) => route.fetch().then(() => route.abort()));
  await sendMessage(page, '80 m works for us.');
  await expect(page.getByText(/^Not sent/)).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });

  await page.getByRole('button', { name: 'Retry' }).last().click();

  await expect(page.getByRole('textbox', { name: 'Your message' })).toHaveValue('');
  expect(await sendRequestAs(request, owner, 'GET', `/plans/${plan.id}/messages`)).toMatchObject({
    items: [{ body: '80 m works for us.' }],
  });
});

test('scrolling up loads older messages', async ({ page, request }) => {
  const { owner, plan, approver } = await createThread(request);
  await postNumberedMessages(request, approver, plan.id, 55);
  await launchAs(page, owner);
  await sendScriptedPush(page, 'message', 'open');
  await getBubble(page, 'Message 54').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -5000);
    await expect(getBubble(page, 'Message 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('the toast of a scripted push opens its target', async ({ page, request }) => {
  const { owner, plan } = await createThread(request);
  await launchAs(page, owner);

  await sendScriptedPush(page, 'planStatus', 'receive');
  await page.getByRole('button', { name: 'Plan status changed' }).click();

  await expect(page.getByText(plan.reference, { exact: true })).toBeVisible();
});

test('Back works while a toast shows', async ({ page, request }) => {
  const { owner } = await createThread(request);
  await launchAs(page, owner);
  await sendScriptedPush(page, 'planStatus', 'open');
  await page.evaluate(() => window.clearwayPreview.sendScriptedPush('message', 'receive'));
  const toast = page.getByRole('button', { name: 'New message' });
  await toast.hover();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Search zones' })).toBeVisible();
  await expect(toast).toBeVisible();
});

test('a scripted push opens its zone from a cold start', async ({ page, request }) => {
  await launchAs(page, await createUser(request, 'operator'));
  await expect(page.getByRole('button', { name: 'Search zones' })).toBeVisible();

  await sendScriptedPush(page, 'zoneCritical', 'coldStart');

  await expect(page.getByRole('button', { name: 'Plan here' })).toBeVisible();
});

test('the banner disappears once the push permission is granted', async ({ page, request }) => {
  await launchAs(page, await createUser(request, 'operator'), { pushPermission: 'denied' });
  await openNotifications(page);
  const banner = page.getByRole('alert').filter({ hasText: 'Push notifications are off' });
  await expect(banner).toBeVisible();

  await setDeviceState(page, { pushPermission: 'granted' });

  await expect(banner).toBeHidden();
});

test('the list follows a change of language', async ({ page, request }) => {
  await launchAs(page, await createUser(request, 'operator'));
  await openNotifications(page);
  await expect(page.getByText('Registration approved')).toBeVisible();

  await page.evaluate(() => window.clearwayPreview.setLanguagePreference('de'));

  await expect(page.getByText('Registrierung bestätigt')).toBeVisible();
});
