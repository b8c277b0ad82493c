import type { Page } from '@playwright/test';

import type { DeviceState } from '../../dev/fakes/simulatedDevice';
import { createUser, launchAs, sendRequestAs } from '../support/accounts';
import { createActiveFlight, decideClearance } from '../support/clearance';
import { launchApp, setDeviceState } from '../support/device';
import {
  openNotifications,
  postMessage,
  sendMessage,
  sendScriptedPush,
} from '../support/notifications';
import { createPlan, publishZone, reserveOpenPosition } from '../support/plans';
import { pressButton } from '../support/signIn';
import { captureScreens } from './captureScreens';

async function launchWithNotifications(page: Page, deviceState?: Partial<DeviceState>) {
  const { request } = page;
  const owner = await createUser(request, 'operator');
  const center = await reserveOpenPosition();
  await createPlan(request, owner, {
    site: 'open',
    status: 'approved',
    purpose: 'Quarry mapping',
    area: { type: 'Circle', center, radiusM: 200 },
  });
  await publishZone(request, {
    name: 'Rescue operation',
    center,
    radiusM: 300,
    restriction: 'prohibited',
  });
  const plan = await createPlan(request, owner, { site: 'heliport', status: 'approved' });
  await postMessage(
    request,
    await createUser(request, 'approver'),
    plan.id,
    'Call the helipad before you take off.',
  );
  await launchAs(page, owner, deviceState);
}

async function launchWithPlan(page: Page, purpose = 'Facade survey') {
  const owner = await createUser(page.request, 'operator');
  const plan = await createPlan(page.request, owner, {
    site: 'heliport',
    status: 'submitted',
    purpose,
  });
  await launchAs(page, owner);
  return { owner, plan, approver: await createUser(page.request, 'approver') };
}

async function openConversation(page: Page) {
  const { request } = page;
  const { owner, plan, approver } = await launchWithPlan(page);
  await sendScriptedPush(page, 'message', 'open');
  await postMessage(request, owner, plan.id, 'We need about 40 minutes on the west facade.');
  await postMessage(
    request,
    approver,
    plan.id,
    'The helipad’s approach passes over the east side.',
  );
  await postMessage(request, approver, plan.id, 'Can you stay below 80 m?');
  await sendMessage(page, 'Thanks, 80 m works for us.');
  await page.getByRole('img', { name: 'Sent' }).nth(1).waitFor();
}

async function openOperatorDecisions(page: Page, actions: string[]) {
  const owner = await createUser(page.request, 'submittedOperator');
  const approver = await createUser(page.request, 'approver');
  const { id, version } = owner.account.operator!;
  for (const [index, action] of actions.entries()) {
    await sendRequestAs(page.request, approver, 'POST', `/operators/${id}/${action}`, {
      data: { expectedVersion: version + index, reason: 'The insurance was cancelled.' },
    });
  }
  await launchAs(page, owner);
  await openNotifications(page);
}

captureScreens({
  'notifications-list': async (page) => {
    await launchWithNotifications(page);
    await openNotifications(page);
    await page.getByRole('button', { name: 'Call the helipad' }).click();
    await page.getByRole('textbox', { name: 'Your message' }).waitFor();
    await page.getByRole('button', { name: 'Back' }).click();
  },
  'notifications-landing-order': async (page) => {
    const pilot = await createUser(page.request, 'operator');
    await decideClearance(page.request, await createActiveFlight(page.request, pilot), 'revoke');
    await launchAs(page, pilot);
    await pressButton(page, 'I am landing');
    await page.goto('/');
    await openNotifications(page);
  },
  'notifications-registration': (page) =>
    openOperatorDecisions(page, ['activate', 'suspend', 'reinstate']),
  'notifications-returned': (page) => openOperatorDecisions(page, ['return']),
  'notifications-denied-offline': async (page) => {
    await launchWithNotifications(page, { pushPermission: 'denied' });
    await openNotifications(page);
    await setDeviceState(page, { isOnline: false });
  },
  'notifications-empty': async (page) => {
    await launchAs(page, await createUser(page.request, 'new'));
    await openNotifications(page);
  },
  'notifications-error': async (page) => {
    await page.route('**/notifications', (route) => route.abort());
    await launchAs(page, await createUser(page.request, 'new'));
    await openNotifications(page);
  },
  'notifications-guest': async (page) => {
    await launchApp(page);
    await page.getByRole('button', { name: 'Notifications' }).click();
  },
  'notifications-toast': async (page) => {
    const { plan, approver } = await launchWithPlan(page);
    await sendScriptedPush(page, 'planStatus', 'open');
    await page.getByRole('button', { name: /^Messages/ }).scrollIntoViewIfNeeded();
    await postMessage(page.request, approver, plan.id, 'Can you stay below 80 m?');
    await page.getByText('1 new').waitFor();
  },
  'notifications-toast-dialog': async (page) => {
    const { plan, approver } = await launchWithPlan(page);
    await sendScriptedPush(page, 'planStatus', 'open');
    await pressButton(page, 'Cancel plan');
    await postMessage(page.request, approver, plan.id, 'Can you stay below 80 m?');
    await page.getByRole('dialog').getByText('New message').waitFor();
  },
  'notifications-error-toast': async (page) => {
    await launchWithNotifications(page);
    await openNotifications(page);
    await page.route('**/notifications/read', (route) => route.abort());
    await pressButton(page, 'Mark all as read');
  },
  'messages-thread': openConversation,
  'messages-offline': async (page) => {
    await openConversation(page);
    await setDeviceState(page, { isOnline: false });
    await sendMessage(page, 'We are on site now.');
  },
  'messages-loading': async (page) => {
    await page.route('**/messages', () => {});
    await launchWithPlan(page);
    await sendScriptedPush(page, 'message', 'open');
  },
  'messages-empty-too-long': async (page) => {
    await launchWithPlan(
      page,
      'Thermal survey of the north, east and south facades of the old hospital building',
    );
    await sendScriptedPush(page, 'message', 'open');
    await page
      .getByRole('textbox', { name: 'Your message' })
      .fill('We stay west of the helipad. '.repeat(70));
  },
});
