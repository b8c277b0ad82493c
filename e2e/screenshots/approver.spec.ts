import type { Page } from '@playwright/test';

import { createUser, launchAs } from '../support/accounts';
import { setDeviceState } from '../support/device';
import { openOperatorReview, searchOperators } from '../support/operatorReview';
import { captureScreens } from './captureScreens';

const OPERATOR_LIST_URL = /\/operators\?/;

async function openQueue(page: Page): Promise<void> {
  await createUser(page.request, 'submittedOperator');
  await launchAs(page, await createUser(page.request, 'approver'));
  await page.getByRole('tab', { name: 'Queue' }).click();
}

async function openSubmittedOperator(page: Page): Promise<void> {
  const owner = await createUser(page.request, 'submittedOperator');
  await launchAs(page, await createUser(page.request, 'approver'));
  await openOperatorReview(page, owner.email);
}

captureScreens({
  'queue-operators': openQueue,
  'queue-empty': async (page) => {
    await page.route('**/queue/*', (route) =>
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
    await page.route(OPERATOR_LIST_URL, () => undefined);
    await openQueue(page);
  },
  'queue-error': async (page) => {
    await page.route(OPERATOR_LIST_URL, (route) => route.abort());
    await openQueue(page);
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
    await page.getByRole('button', { name: 'Activate', exact: true }).click();
    await page.getByRole('button', { name: 'Activate operator' }).click();
  },
  'review-reason': async (page) => {
    await openSubmittedOperator(page);
    await page.getByRole('button', { name: 'Return', exact: true }).click();
  },
});
