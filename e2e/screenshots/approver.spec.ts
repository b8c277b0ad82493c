import type { Page } from '@playwright/test';

import type { OperatorDetail } from '../../src/types/api';
import { createUser, launchAs } from '../support/accounts';
import { setDeviceState } from '../support/device';
import { openOperatorReview, searchOperators } from '../support/operatorReview';
import { openTab, pressButton } from '../support/signIn';
import { captureScreens } from './captureScreens';

const QUEUE_URL = '**/queue/*';
const OPERATOR_LIST_URL = /\/operators\?/;

async function openQueue(page: Page): Promise<void> {
  await createUser(page.request, 'submittedOperator');
  await launchAs(page, await createUser(page.request, 'approver'));
  await openTab(page, 'Queue');
}

async function openSubmittedOperator(page: Page): Promise<void> {
  const owner = await createUser(page.request, 'submittedOperator');
  await launchAs(page, await createUser(page.request, 'approver'));
  await openOperatorReview(page, owner.email);
}

captureScreens({
  'queue-operators': openQueue,
  'queue-empty': async (page) => {
    await page.route(QUEUE_URL, (route) =>
      route.fulfill({
        json: { items: [], nextCursor: null, totalCount: 0, serverTime: new Date() },
      }),
    );
    await page.route(OPERATOR_LIST_URL, (route) =>
      route.fulfill({ json: { items: [], nextCursor: null } }),
    );
    await openQueue(page);
  },
  'queue-loading': async (page) => {
    await page.route(QUEUE_URL, () => undefined);
    await openQueue(page);
  },
  'queue-error': async (page) => {
    await page.route(QUEUE_URL, (route) => route.abort());
    await openQueue(page);
  },
  'queue-offline': async (page) => {
    await openQueue(page);
    await page.getByText('Waiting to take off').waitFor();
    await setDeviceState(page, { isOnline: false });
  },
  'operators-list': async (page) => {
    await openQueue(page);
    await searchOperators(page, 'Sample');
  },
  'operators-no-match': async (page) => {
    await openQueue(page);
    await searchOperators(page, 'Unknown');
  },
  'review-submitted': openSubmittedOperator,
  'review-duplicate': async (page) => {
    const { account } = await createUser(page.request, 'orgAdmin');
    await page.route('**/operators/*', async (route) => {
      const operator: OperatorDetail = await (await route.fetch()).json();
      await route.fulfill({ json: { ...operator, duplicates: [account.operator] } });
    });
    await openSubmittedOperator(page);
  },
  'review-suspend': async (page) => {
    const owner = await createUser(page.request, 'operator');
    await launchAs(page, await createUser(page.request, 'approver'));
    await openOperatorReview(page, owner.email);
    await pressButton(page, 'Suspend');
    await pressButton(page, 'Violation');
  },
  'review-offline': async (page) => {
    await openSubmittedOperator(page);
    await setDeviceState(page, { isOnline: false });
  },
  'review-conflict': async (page) => {
    await page.route('**/activate', (route) =>
      route.fulfill({
        status: 409,
        json: { code: 'versionConflict', detail: 'version=3, expected 2' },
      }),
    );
    await openSubmittedOperator(page);
    await pressButton(page, 'Activate');
    await pressButton(page, 'Activate operator');
  },
  'review-reason': async (page) => {
    await openSubmittedOperator(page);
    await pressButton(page, 'Return');
  },
});
