import type { Page } from '@playwright/test';

import { E2E_API_URL } from '../../dev/scripts/e2eEnvironment';
import { createUser, launchAs, type TestUser, type UserKind } from '../support/accounts';
import { launchApp, setDeviceState } from '../support/device';
import { createFormerOperator } from '../support/formerOperators';
import { fillField, openSignIn, openTab, pressButton, requestSignInCode } from '../support/signIn';
import { captureScreens } from './captureScreens';

const LONG_NAME =
  'Sample Gesellschaft für Luftbildvermessung und Infrastrukturinspektion Luxemburg';

async function postAs(page: Page, user: TestUser, path: string, data: object) {
  await page.request.post(E2E_API_URL + path, {
    data,
    headers: { Authorization: `Bearer ${user.token}` },
    failOnStatusCode: true,
  });
}

async function openProfileAs(page: Page, user: TestUser) {
  await launchAs(page, user);
  await openTab(page, 'Profile');
}

async function openProfile(page: Page, kind: UserKind) {
  await openProfileAs(page, await createUser(page.request, kind));
}

async function openDecidedProfile(page: Page, kind: UserKind, action: string, reason: string) {
  const user = await createUser(page.request, kind);
  const approver = await createUser(page.request, 'approver');
  const { id, version } = user.account.operator!;
  await postAs(page, approver, `/operators/${id}/${action}`, { expectedVersion: version, reason });
  await openProfileAs(page, user);
}

async function openFormerPilotProfile(page: Page) {
  const user = await createUser(page.request, 'new');
  await createFormerOperator(page.request, user, 'pilotRemoved');
  await createFormerOperator(page.request, user, 'operatorClosed');
  await openProfileAs(page, user);
}

async function openRegistration(page: Page) {
  await openProfile(page, 'new');
  await pressButton(page, 'Register as an operator');
}

async function saveRegistration(page: Page, legalName: string, registrationNo: string) {
  await openRegistration(page);
  await page.getByRole('radio', { name: 'Organization' }).click();
  await fillField(page, 'Legal name', legalName);
  await fillField(page, 'Operator number', registrationNo);
  await pressButton(page, 'Save and continue');
}

captureScreens({
  'sign-in-email': openSignIn,
  'sign-in-code': async (page) => {
    await requestSignInCode(page);
    await page.keyboard.type('482');
  },
  'sign-in-wrong-code': async (page) => {
    await requestSignInCode(page);
    await fillField(page, 'Six-digit code', '482 917');
    await page.getByText('That code is wrong').waitFor();
  },
  'sign-in-expired': async (page) => {
    await launchAs(page, { ...(await createUser(page.request, 'new')), token: 'expired' });
    await page.getByText('Sign in again').waitFor();
  },
  registration: openRegistration,
  'registration-error': (page) => saveRegistration(page, 'Sample Films', 'FIN87astrdge12k8-xyy'),
  'registration-country': async (page) => {
    await openRegistration(page);
    await pressButton(page, /^Country/);
    await page.getByRole('searchbox').fill('fr');
  },
  'profile-guest': async (page) => {
    await launchApp(page);
    await openTab(page, 'Profile');
  },
  'profile-new': (page) => openProfile(page, 'new'),
  'profile-invited': async (page) => {
    const user = await createUser(page.request, 'new');
    const admin = await createUser(page.request, 'orgAdmin');
    await postAs(page, admin, '/pilots', { id: crypto.randomUUID(), inviteEmail: user.email });
    await openProfileAs(page, user);
  },
  'profile-draft-long-name': async (page) => {
    await saveRegistration(page, LONG_NAME, 'LUX0sample00009k');
    await page.getByRole('heading', { name: 'Not submitted yet' }).waitFor();
  },
  'profile-submitted': (page) => openProfile(page, 'submittedOperator'),
  'profile-returned': (page) =>
    openDecidedProfile(page, 'submittedOperator', 'return', 'Proof of valid insurance is missing.'),
  'profile-suspended': (page) =>
    openDecidedProfile(page, 'operator', 'suspend', 'An airspace violation is being investigated.'),
  'profile-individual': (page) => openProfile(page, 'operator'),
  'profile-admin': (page) => openProfile(page, 'orgAdmin'),
  'profile-org-pilot': (page) => openProfile(page, 'orgPilot'),
  'profile-former-operators': async (page) => {
    await openFormerPilotProfile(page);
    await page.getByText('Earlier flights').evaluate((heading) => heading.scrollIntoView());
  },
  'profile-former-export': async (page) => {
    await openFormerPilotProfile(page);
    await pressButton(page, /^Sample Surveys/);
  },
  'profile-former-notifications': async (page) => {
    await openFormerPilotProfile(page);
    await pressButton(page, /^Notifications/);
    await page.getByText('Organization closed').waitFor();
  },
  'profile-approver': (page) => openProfile(page, 'approver'),
  'profile-loading': async (page) => {
    await page.route('**/account', () => {});
    await openProfile(page, 'new');
  },
  'profile-error': async (page) => {
    await page.route('**/account', (route) => route.abort());
    await openProfile(page, 'new');
  },
  'profile-offline': async (page) => {
    await openProfile(page, 'orgAdmin');
    await page.getByRole('button', { name: /^Insurance/ }).waitFor();
    await setDeviceState(page, { isOnline: false });
  },
});
