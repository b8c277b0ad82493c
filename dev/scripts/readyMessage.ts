import { fetchTestLogins } from '../testing/testLogins';
import { formatLoopbackUrl } from './ports';

/** Prints the test logins of the API on `apiPort`, then `message`. */
export async function printReadyMessage(apiPort: number, message: string): Promise<void> {
  const logins = await fetchTestLogins(formatLoopbackUrl(apiPort));
  const labelWidth = Math.max(...logins.map(({ label }) => label.length));
  const rows = logins.map(({ label, email }) => `  ${label.padEnd(labelWidth)}  ${email}`);
  console.log(['', 'Test logins:', ...rows, '', message, ''].join('\n'));
}
