import type { Page } from '@playwright/test';

import { setDeviceState } from '../support/device';
import { POSITIONS } from '../support/map';
import { fillPurpose, launchPlanForm } from '../support/planForm';
import { openTab, pressButton } from '../support/signIn';
import { captureScreens } from './captureScreens';

async function openFilledForm(page: Page): Promise<void> {
  await launchPlanForm(page, 'operator', POSITIONS.heliportOuterRing);
  await fillPurpose(page, 'Roof inspection');
  await page.getByText('Moved to the earliest start').waitFor();
  await page.getByRole('textbox', { name: 'Purpose' }).blur();
  await page.getByRole('button', { name: /radius/ }).scrollIntoViewIfNeeded();
}

async function saveOfflineDraft(page: Page): Promise<void> {
  await openFilledForm(page);
  await setDeviceState(page, { isOnline: false });
  await pressButton(page, 'Save draft');
}

captureScreens({
  'plan-form': openFilledForm,
  'plan-form-area': async (page) => {
    await openFilledForm(page);
    await pressButton(page, /radius/);
  },
  'plan-form-pilots': async (page) => {
    await launchPlanForm(page, 'orgAdmin');
    await pressButton(page, /^Pilot: Sample/);
  },
  'plan-form-blockers': async (page) => {
    await launchPlanForm(page, 'draftOperator');
    await page.getByText('See the remaining steps').waitFor();
  },
  'plan-form-registration': async (page) => {
    await launchPlanForm(page, 'draftOperator');
    await pressButton(page, /See the remaining steps/);
  },
  'plan-form-no-operator': async (page) => {
    await launchPlanForm(page, 'new');
    await pressButton(page, 'Submit');
  },
  'plan-form-offline': async (page) => {
    await openFilledForm(page);
    await setDeviceState(page, { isOnline: false });
    await pressButton(page, 'Submit');
  },
  'unsent-drafts': saveOfflineDraft,
  'unsent-drafts-sign-out': async (page) => {
    await saveOfflineDraft(page);
    await openTab(page, 'Profile');
    await pressButton(page, 'Settings');
    await pressButton(page, 'Sign out');
  },
});
