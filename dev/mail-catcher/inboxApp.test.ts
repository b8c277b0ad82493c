import { createInboxApp } from './inboxApp';

const MAILS = [
  { id: 'older', recipients: ['pilot@example.org'], subject: '', text: '' },
  { id: 'newer', recipients: ['admin+1@example.org'], subject: '', text: '' },
];

test.each([
  ['/mails', ['newer', 'older']],
  ['/mails?recipient=Pilot@example.org', ['older']],
  ['/mails?recipient=admin%2B1@example.org', ['newer']],
  ['/mails?recipient=other@example.org', []],
])('GET %s lists %j', async (path, expectedIds) => {
  const response = await createInboxApp(MAILS).request(path);

  expect(await response.json()).toMatchObject(expectedIds.map((id) => ({ id })));
});
