import { Hono } from 'hono';

import type { CaughtMail } from './inboxClient';

/** Serves `mails`, to which the caller appends, newest first at GET /mails?recipient=. */
export function createInboxApp(mails: readonly CaughtMail[]): Hono {
  return new Hono().get('/mails', (context) => {
    const recipient = context.req.query('recipient')?.toLowerCase();
    const matchingMails = mails.filter((mail) => !recipient || mail.recipients.includes(recipient));
    return context.json(matchingMails.reverse());
  });
}
