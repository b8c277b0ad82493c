import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildOperatorDetail } from '../../../dev/fakes/accountFactory';
import { TEST_NOW } from '../../../dev/testing/launchApp';
import { launchApprover } from '../../../dev/testing/launchApprover';
import { openTab, pressButton } from '../../../dev/testing/screenSteps';
import type { OperatorDetail } from '../../types/api';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

const operator = buildOperatorDetail({ version: 2 });

async function openReview(overrides: Partial<OperatorDetail> = {}) {
  const context = await launchApprover({ operators: [{ ...operator, ...overrides }] });
  await openTab('Queue');
  await pressButton(operator.legalName);
  return context;
}

async function typeReturnReason(reason: string) {
  await pressButton('Return');
  fireEvent.changeText(screen.getByLabelText('Reason'), reason);
}

async function activateOperator() {
  await pressButton('Activate');
  await pressButton('Activate operator');
}

test('an activated operator leaves the queue without a refetch', async () => {
  const { api } = await openReview();
  api.failNextRequest('GET', '/operators', 'network');

  await activateOperator();

  expect(screen.getByText('All clear')).toBeOnTheScreen();
});

test('an operator with the same number opens from the notice', async () => {
  const duplicate = buildOperatorDetail({
    legalName: 'Sample Films',
    status: 'active',
    availableActions: ['suspend'],
  });
  const { api } = await openReview({ duplicates: [duplicate] });
  api.records.operators.push(duplicate);

  await pressButton('Sample Films');

  expect(screen.getByRole('button', { name: 'Suspend' })).toBeOnTheScreen();
});

test.each([
  ['active', true],
  ['suspended', false],
] as const)('with a duplicate that is %s, Activate has disabled=%s', async (status, disabled) => {
  await openReview({ duplicates: [buildOperatorDetail({ status })] });

  expect(screen.getByRole('button', { name: 'Activate', disabled })).toBeOnTheScreen();
});

test('a blank reason blocks the return', async () => {
  const { api } = await openReview();
  await typeReturnReason('  ');

  await pressButton('Return registration');

  expect(screen.getByText('This is required.')).toBeOnTheScreen();
  expect(api.records.operators).toMatchObject([{ status: 'submitted' }]);
});

test('a suggested reason is appended to the typed one', async () => {
  const { api } = await openReview();
  await typeReturnReason('See page 2.');

  await pressButton('Insurance');
  await pressButton('Return registration');

  expect(api.requests.find(({ method }) => method === 'POST')?.body).toEqual({
    expectedVersion: 2,
    reason: 'See page 2. Proof of valid insurance is missing.',
  });
});

test('a failed decision keeps the reason', async () => {
  const { api } = await openReview();
  api.failNextRequest('POST', '/operators/{id}/return', 'network');
  await typeReturnReason('See page 2.');

  await pressButton('Return registration');

  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('See page 2.');
});

test('declining to discard keeps the reason', async () => {
  await openReview();
  await typeReturnReason('See page 2.');

  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('See page 2.');
});

test('a version conflict reloads the operator and says so', async () => {
  const { api } = await openReview();
  api.records.operators = [
    { ...operator, version: 3, status: 'active', availableActions: ['suspend'] },
  ];
  api.failNextRequest('POST', '/operators/{id}/activate', {
    status: 409,
    code: 'versionConflict',
  });

  await activateOperator();

  expect(screen.getByText('This operator has changed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Suspend' })).toBeEnabled();
});

test('a registration that another approver returned is reported as unavailable', async () => {
  const { api } = await openReview();
  api.records.operators = [];

  await activateOperator();

  expect(screen.getByText('Nothing left to review')).toBeOnTheScreen();
});

test('says why approvers cannot decide on their own operator', async () => {
  await openReview({ isOwnOperator: true, availableActions: [] });

  expect(screen.getByText('You belong to this operator')).toBeOnTheScreen();
});

test('decisions are disabled offline', async () => {
  const { device } = await openReview();

  act(() => device.setState({ isOnline: false }));

  expect(screen.getByRole('button', { name: 'Activate' })).toBeDisabled();
});
