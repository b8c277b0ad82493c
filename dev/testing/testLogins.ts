/** The client of the /dev/logins routes, which the development server and the stub API serve. */
import type { Session } from '../../src/store/sessionStore';
import type { SignIn } from '../../src/types/api';

export interface TestLogin {
  label: string;
  email: string;
}

async function fetchJson<Body>(method: string, url: string): Promise<Body> {
  const response = await fetch(url, { method });
  if (!response.ok) throw new Error(`${method} ${url} failed: status=${response.status}`);
  return response.json();
}

export function convertToSession({ token, account: { user } }: SignIn): Session {
  return { token, userId: user.id, email: user.email };
}

export function fetchTestLogins(apiBaseUrl: string): Promise<TestLogin[]> {
  return fetchJson('GET', `${apiBaseUrl}/dev/logins`);
}

export async function createTestSession(apiBaseUrl: string, email: string): Promise<Session> {
  const url = `${apiBaseUrl}/dev/logins/${encodeURIComponent(email)}/session`;
  return convertToSession(await fetchJson('POST', url));
}
