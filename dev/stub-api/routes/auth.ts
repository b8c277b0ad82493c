import type { Handlers } from '../routeTypes';

export const STUB_TOKEN = 'stub-token';

export const authHandlers: Handlers<'/auth'> = {
  'POST /auth/code': ({ records, body }) => {
    records.mails.push({
      id: String(records.mails.length),
      recipients: [body.email.toLowerCase()],
      subject: 'Your Clearway sign-in code',
      text: 'The stub API accepts any code, such as 123456.',
    });
  },
  'POST /auth/verify': ({ records, body }) => {
    records.account = { ...records.account, user: { ...records.account.user, email: body.email } };
    return { token: STUB_TOKEN, account: records.account };
  },
  'DELETE /auth/session': () => {},
};
