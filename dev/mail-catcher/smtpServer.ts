import { randomUUID } from 'node:crypto';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { CaughtMail } from './inboxClient';

/** Accepts every message without TLS or credentials, and relays none. */
export function createSmtpServer(onMail: (mail: CaughtMail) => void): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address.toLowerCase());
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        onMail({ id: randomUUID(), recipients, subject, text: text.trim() });
        callback();
      }, callback);
    },
  });
}
