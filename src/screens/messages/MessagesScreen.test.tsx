import { act, screen } from '@testing-library/react-native';

import { buildMessage, buildNotification, buildPlan } from '../../../dev/fakes/planFactory';
import { createStubApi, type StubApi } from '../../../dev/stub-api/stubApi';
import { advanceClock, launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { fillField, pressButton } from '../../../dev/testing/screenSteps';
import type { Message, MessageRequest } from '../../types/api';

const PLAN = buildPlan();
const THREAD_PATH = `/plans/${PLAN.id}/messages`;

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

function buildMessageNotification(targetId = PLAN.id) {
  return buildNotification({ title: 'New message', targetType: 'messages', targetId });
}

async function openThread(messages: Partial<Message>[] = []) {
  const stubApi = createStubApi({
    plans: [PLAN],
    messages: messages.map((message) => buildMessage({ planId: PLAN.id, ...message })),
  });
  const fakes = await launchSignedIn(stubApi, { launchPush: buildMessageNotification() });
  await advanceClock();
  await advanceClock();
  return { stubApi, ...fakes };
}

async function sendMessage(text: string) {
  await fillField('Your message', text);
  await pressButton('Send');
}

function listSendRequests({ requests }: StubApi) {
  return requests
    .filter(({ method, path }) => method === 'POST' && path === THREAD_PATH)
    .map(({ body }) => body as MessageRequest);
}

test.each(['Authority', 'Yesterday', '10:40'])('an incoming message shows %s', async (expected) => {
  await openThread([{ sentAt: '2027-01-08T09:40:00Z' }]);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('opening the thread marks it read', async () => {
  const { stubApi } = await openThread([{ readAt: null }]);

  expect(stubApi.records.messages).toMatchObject([{ readAt: expect.any(String) }]);
});

test('a sent message moves from the composer to the thread', async () => {
  await openThread();

  await sendMessage(' 80 m works. ');

  expect(screen.getByText('80 m works.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('');
});

test('a failed send keeps the text', async () => {
  const { stubApi } = await openThread();
  stubApi.failNextRequest('POST', THREAD_PATH, { status: 500, code: 'internalError' });

  await sendMessage('80 m works.');

  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('80 m works.');
});

test('a retry repeats the id of the failed request', async () => {
  const { stubApi } = await openThread();
  stubApi.failNextRequest('POST', THREAD_PATH, 'network');
  await sendMessage('80 m works.');

  await pressButton('Retry');

  const [failedRequest, retryRequest] = listSendRequests(stubApi);
  expect(retryRequest).toEqual(failedRequest);
});

test('text that is edited after a failure gets a new id', async () => {
  const { stubApi } = await openThread();
  stubApi.failNextRequest('POST', THREAD_PATH, 'network');
  await sendMessage('80 m works.');

  await sendMessage('60 m works.');

  expect(new Set(listSendRequests(stubApi).map(({ id }) => id)).size).toBe(2);
});

test('sending offline fails with the reason', async () => {
  const { device } = await openThread();
  act(() => device.setState({ isOnline: false }));

  await sendMessage('80 m works.');

  expect(screen.getByText(/^Not sent\. You’re offline/)).toBeOnTheScreen();
});

test.each([
  { name: 'blank', text: ' \n ' },
  { name: 'too long', text: 'a'.repeat(2001) },
])('Send is disabled for text that is $name', async ({ text }) => {
  await openThread();

  await fillField('Your message', text);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('the counter counts code points', async () => {
  await openThread();

  await fillField('Your message', '🚁'.repeat(1900));

  expect(screen.getByText('1,900 / 2,000')).toBeOnTheScreen();
});

test.each([
  { name: 'the open thread', targetId: PLAN.id, expectedCount: 0 },
  { name: 'another thread', targetId: buildPlan().id, expectedCount: 1 },
])('a push for $name shows $expectedCount toasts', async ({ targetId, expectedCount }) => {
  const { push } = await openThread();

  act(() => push.emitReceive(buildMessageNotification(targetId)));
  await advanceClock();

  expect(screen.queryAllByText('New message')).toHaveLength(expectedCount);
});

test('the refresh button loads a message that no event announced', async () => {
  const { stubApi } = await openThread();
  stubApi.records.messages = [buildMessage({ planId: PLAN.id, body: 'Which side?' })];

  await pressButton('Check for new messages');

  expect(screen.getByText('Which side?')).toBeOnTheScreen();
});
