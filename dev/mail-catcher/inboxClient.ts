import { getInboxPort } from './ports';

export interface CaughtMail {
  id: string;
  recipients: string[];
  subject: string;
  text: string;
}

export function getInboxUrl(apiBaseUrl: string): string {
  const url = new URL('/mails', apiBaseUrl);
  url.port = String(getInboxPort(Number(url.port)));
  return url.href;
}

/** Returns the mail that the server at `apiBaseUrl` has sent, newest first. */
export async function fetchMails(apiBaseUrl: string): Promise<CaughtMail[]> {
  const response = await fetch(getInboxUrl(apiBaseUrl));
  if (!response.ok) throw new Error(`GET ${response.url} failed: status=${response.status}`);
  return response.json();
}
