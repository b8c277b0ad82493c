import { screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildOperator,
  buildUnregisteredAccount,
} from '../../../dev/fakes/accountFactory';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { advanceClock, launchApp, launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { fillField, openTab, pressButton } from '../../../dev/testing/screenSteps';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openEmailStep(account = buildAccount()) {
  const api = createStubApi({ account });
  const { adapters } = await launchApp({ fetch: api.fetch });
  await openTab('Profile');
  await pressButton('Sign in');
  await fillField('Email address', ' pilot@example.org ');
  return { api, adapters };
}

async function enterCode(text = '482917') {
  await fillField('Six-digit code', text);
  await advanceClock(1000);
}

async function completeSignIn(text?: string) {
  await pressButton('Send code');
  await enterCode(text);
}

test('a pasted sentence submits its code', async () => {
  const { api } = await openEmailStep();

  await completeSignIn('Your code is 482 917 and lasts 10 minutes.');

  expect(api.requests.find(({ path }) => path === '/auth/verify')?.body).toEqual({
    email: 'pilot@example.org',
    code: '482917',
    language: 'en',
  });
});

test('sign-in returns to the tab that opened it', async () => {
  await openEmailStep();

  await completeSignIn();

  expect(screen.getByText('Sample Surveys')).toBeOnTheScreen();
});

test('a new user continues to the registration', async () => {
  await openEmailStep(buildUnregisteredAccount());

  await completeSignIn();

  expect(screen.getByLabelText('Legal name')).toBeOnTheScreen();
});

test('an invited user sees the invitation instead of the registration', async () => {
  await openEmailStep(
    buildUnregisteredAccount({
      invitations: [{ pilotId: 'pilot-1', operatorName: 'Sample Films' }],
    }),
  );

  await completeSignIn();

  expect(screen.getByText('Sample Films invites you')).toBeOnTheScreen();
});

test('the session is restored after a restart', async () => {
  const { api, adapters } = await openEmailStep();
  await completeSignIn();

  await launchApp({ fetch: api.fetch, secureStore: adapters.secureStore });
  await openTab('Profile');

  expect(screen.getByText('Sample Surveys')).toBeOnTheScreen();
});

test('a wrong code is reported and keeps its digits', async () => {
  const { api } = await openEmailStep();
  api.failNextRequest('POST', '/auth/verify', { status: 401, code: 'invalidCode' });

  await completeSignIn('111111');

  expect(screen.getByText('That code is wrong or has expired.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('111111');
});

test('a seventh digit does not use another attempt', async () => {
  const { api } = await openEmailStep();
  api.failNextRequest('POST', '/auth/verify', { status: 401, code: 'invalidCode' });
  await completeSignIn('111111');

  await enterCode('1111112');

  expect(api.requests.filter(({ path }) => path === '/auth/verify')).toHaveLength(1);
});

test.each([
  ['mailUnavailable', 503, /couldn’t send the email/],
  ['rateLimited', 429, /Too many attempts/],
] as const)('%s is reported on the email step', async (code, status, expectedMessage) => {
  const { api } = await openEmailStep();
  api.failNextRequest('POST', '/auth/code', { status, code });

  await pressButton('Send code');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('pilot@example.org');
});

test('no resend is offered during the countdown', async () => {
  await openEmailStep();
  await pressButton('Send code');

  await advanceClock(5000);

  expect(screen.getByText('Send the code again in 0:24')).toBeOnTheScreen();
});

test('the code can be sent again after 30 seconds', async () => {
  const { api } = await openEmailStep();
  await pressButton('Send code');
  await advanceClock(30_000);

  await pressButton('Send the code again');

  expect(api.records.mails).toHaveLength(2);
});

test.each(['Use another address', 'Back'])(
  '"%s" returns to the filled email step',
  async (label) => {
    await openEmailStep();
    await pressButton('Send code');

    await pressButton(label);

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('pilot@example.org');
  },
);

describe('after the session expires in a form', () => {
  async function expireSessionInForm() {
    const operator = buildOperator({ legalName: 'First Operator', status: 'draft' });
    const api = createStubApi({
      account: buildAccount({ operator, availableActions: ['editRegistration'] }),
    });
    const { adapters } = await launchSignedIn(api);
    await openTab('Profile');
    await pressButton('Edit registration');
    await fillField('Legal name', 'Unsaved Name');
    api.failNextRequest('PUT', '/operator', { status: 401, code: 'unauthenticated' });
    await pressButton('Save');
    return { api, fileStore: adapters.fileStore };
  }

  test('sign-in says why and has the email address', async () => {
    await expireSessionInForm();

    expect(screen.getByText('Sign in again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('admin@example.org');
  });

  test('the same user returns to the filled form', async () => {
    await expireSessionInForm();

    await completeSignIn();

    expect(screen.getByLabelText('Legal name')).toHaveDisplayValue('Unsaved Name');
  });

  test('another user sees nothing of the first', async () => {
    const { api } = await expireSessionInForm();
    api.records.account = buildAccount({ user: { id: 'second-user' } });

    await completeSignIn();

    expect(screen.getByText('Sample Surveys')).toBeOnTheScreen();
    expect(screen.queryByText('First Operator', { includeHiddenElements: true })).toBeNull();
    expect(screen.queryByDisplayValue('Unsaved Name', { includeHiddenElements: true })).toBeNull();
  });

  test('another user’s sign-in deletes the first user’s persisted data', async () => {
    const { api, fileStore } = await expireSessionInForm();
    api.records.account = buildAccount({ user: { id: 'second-user' } });

    await completeSignIn();

    const fileNames = await fileStore.listFileNames();
    const contents = await Promise.all(fileNames.map((name) => fileStore.readText(name)));
    expect(contents.join()).not.toContain('First Operator');
  });
});
