/** Catches the mail of the development server whose port is the only argument. */
import { once } from 'node:events';

import { serveOnLoopback } from '../scripts/loopbackServer';
import { LOOPBACK_HOST } from '../scripts/ports';
import { runScript, ScriptError } from '../scripts/script';
import { createInboxApp } from './inboxApp';
import type { CaughtMail } from './inboxClient';
import { getInboxPort, getSmtpPort } from './ports';
import { createSmtpServer } from './smtpServer';

function printMail({ recipients, subject, text }: CaughtMail): void {
  console.log(`\nMail to ${recipients.join(', ')}: ${subject}\n${text.replace(/^/gm, '  ')}\n`);
}

runScript(async () => {
  const apiPort = Number(process.argv[2]);
  if (!Number.isInteger(apiPort)) throw new ScriptError('Usage: main.ts API_PORT');

  const mails: CaughtMail[] = [];
  const smtpServer = createSmtpServer((mail) => {
    mails.push(mail);
    printMail(mail);
  });
  // Without a listener, a client that resets its connection would end the process.
  smtpServer.on('error', (error) => console.error(`SMTP error: ${error.message}`));

  // The inbox starts last, because its first response signals readiness.
  await once(smtpServer.listen(getSmtpPort(apiPort), LOOPBACK_HOST), 'listening');
  await serveOnLoopback(createInboxApp(mails).fetch, getInboxPort(apiPort));
});
