import { type APIRequestContext, expect, type Page } from '@playwright/test';

import type { PushDelivery } from '../../dev/preview/previewApi';
import type { NotificationKind } from '../../src/types/api';
import { sendRequestAs, type TestUser } from './accounts';

export async function postMessage(
  request: APIRequestContext,
  sender: TestUser,
  planId: string,
  body: string,
): Promise<void> {
  const data = { id: crypto.randomUUID(), body };
  await sendRequestAs(request, sender, 'POST', `/plans/${planId}/messages`, { data });
}

/** Posts "Message 1" to "Message `messageCount`" in order. */
export async function postNumberedMessages(
  request: APIRequestContext,
  sender: TestUser,
  planId: string,
  messageCount: number,
): Promise<void> {
  for (let index = 1; index <= messageCount; index++) {
    await postMessage(request, sender, planId, `Message ${index}`);
  }
}

export async function openNotifications(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /^Notifications/ }).click();
}

export async function sendScriptedPush(
  page: Page,
  kind: NotificationKind,
  delivery: PushDelivery,
): Promise<void> {
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  await page.evaluate((push) => window.clearwayPreview.sendScriptedPush(push.kind, push.delivery), {
    kind,
    delivery,
  });
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Your message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}
