import { type APIRequestContext, type APIResponse, expect, type Page } from '@playwright/test';

import type { DeviceState } from '../../dev/fakes/simulatedDevice';
import { type CaughtMail, getInboxUrl } from '../../dev/mail-catcher/inboxClient';
import { SECRET_KEY_PREFIX } from '../../dev/preview/adapters/localStorageSecureStore';
import { E2E_API_URL } from '../../dev/scripts/e2eEnvironment';
import { convertToSession } from '../../dev/testing/testLogins';
import { SESSION_SECRET_KEY } from '../../src/services/session';
import type { SignIn } from '../../src/types/api';
import { launchApp } from './device';

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

/** dev/server/seed/users.py defines the records of each kind. */
export type UserKind =
  'new' | 'draftOperator' | 'submittedOperator' | 'operator' | 'orgAdmin' | 'orgPilot' | 'approver';

export interface TestUser extends SignIn {
  email: string;
}

/**
 * Users of one kind have equal names, so find one in an approver's list by `email`. `withPlans`
 * gives an active operator the plans of the matching test login, and `withFlightLogs` its logbook.
 */
export async function createUser(
  request: APIRequestContext,
  kind: UserKind,
  { withPlans = false, withFlightLogs = false } = {},
): Promise<TestUser> {
  const response = await request.post(`${E2E_API_URL}/dev/users`, {
    data: { kind, withPlans, withFlightLogs },
    failOnStatusCode: true,
  });
  const signIn: SignIn = await response.json();
  return { ...signIn, email: signIn.account.user.email };
}

export function fetchAs(
  request: APIRequestContext,
  user: TestUser,
  method: string,
  path: string,
  options?: Parameters<APIRequestContext['fetch']>[1],
): Promise<APIResponse> {
  return request.fetch(E2E_API_URL + path, {
    ...options,
    method,
    headers: { Authorization: `Bearer ${user.token}` },
    failOnStatusCode: true,
  });
}

export async function sendRequestAs<Body>(
  ...parameters: Parameters<typeof fetchAs>
): Promise<Body> {
  return (await fetchAs(...parameters)).json();
}

/** Stores the session once, so a sign-out or a later `launchAs` survives `page.reload()`. */
export async function launchAs(
  page: Page,
  user: TestUser,
  deviceState: Partial<DeviceState> = {},
): Promise<void> {
  await page.addInitScript(
    ({ markerKey, secretKey, json }) => {
      if (localStorage.getItem(markerKey) !== null) return;
      localStorage.setItem(markerKey, '');
      localStorage.setItem(secretKey, json);
    },
    {
      markerKey: `clearway-e2e-launch:${crypto.randomUUID()}`,
      secretKey: SECRET_KEY_PREFIX + SESSION_SECRET_KEY,
      json: JSON.stringify(convertToSession(user)),
    },
  );
  await launchApp(page, deviceState);
}

export async function listMails(request: APIRequestContext, email: string): Promise<CaughtMail[]> {
  const response = await request.get(getInboxUrl(E2E_API_URL), {
    params: { recipient: email },
    failOnStatusCode: true,
  });
  return response.json();
}

async function findSignInCode(
  request: APIRequestContext,
  email: string,
): Promise<string | undefined> {
  const mails = await listMails(request, email);
  return mails.flatMap(({ text }) => SIGN_IN_CODE_PATTERN.exec(text) ?? [])[0];
}

/** Returns the newest code. For a second code, first wait until the app reports it as sent. */
export async function readSignInCode(request: APIRequestContext, email: string): Promise<string> {
  await expect
    .poll(() => findSignInCode(request, email), `sign-in code for email=${email}`)
    .toBeDefined();
  return (await findSignInCode(request, email))!;
}
