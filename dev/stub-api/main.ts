/** Serves the stub API over HTTP, with the routes and the inbox that the preview's panel calls. */
import { addSeconds } from 'date-fns';
import { Hono } from 'hono';

import { buildCountry } from '../fakes/zoneFactory';
import { createInboxApp } from '../mail-catcher/inboxApp';
import { getInboxPort } from '../mail-catcher/ports';
import { serveOnLoopback } from '../scripts/loopbackServer';
import { getPort } from '../scripts/ports';
import { runScript } from '../scripts/script';
import type { TestLogin } from '../testing/testLogins';
import { buildZoneDelta } from './records';
import { STUB_TOKEN } from './routes/auth';
import { RECORDS_BY_LOGIN_LABEL } from './sampleLogins';
import { SAMPLE_ZONES } from './sampleZones';
import { createStubApi, type StubApi } from './stubApi';

const TEST_LOGINS: TestLogin[] = Object.entries(RECORDS_BY_LOGIN_LABEL).map(
  ([label, { account }]) => ({ label, email: account.user.email }),
);

function createDevApp({ fetch, records }: StubApi): Hono {
  let clockOffsetS = 0;

  return new Hono()
    .get('/dev/logins', (context) => context.json(TEST_LOGINS))
    .post('/dev/logins/:email/session', (context) => {
      const login = TEST_LOGINS.find(({ email }) => email === context.req.param('email'));
      if (!login) return context.notFound();
      Object.assign(records, RECORDS_BY_LOGIN_LABEL[login.label]);
      return context.json({ token: STUB_TOKEN, account: records.account });
    })
    .put('/dev/clock', async (context) => {
      clockOffsetS = (await context.req.json<{ offsetS: number }>()).offsetS;
      return context.body(null, 204);
    })
    .all('*', (context) => {
      // The canned zones never become stale.
      records.zoneDelta.dataAsOf = addSeconds(new Date(), clockOffsetS).toISOString();
      return fetch(context.req.raw);
    });
}

runScript(async () => {
  const apiPort = getPort('CLEARWAY_API_PORT');
  const stubApi = createStubApi({
    ...RECORDS_BY_LOGIN_LABEL['Org admin'],
    country: buildCountry({ isSampleData: true }),
    zoneDelta: buildZoneDelta({ zones: SAMPLE_ZONES }),
  });
  await serveOnLoopback(createInboxApp(stubApi.records.mails).fetch, getInboxPort(apiPort));
  await serveOnLoopback(createDevApp(stubApi).fetch, apiPort);
});
