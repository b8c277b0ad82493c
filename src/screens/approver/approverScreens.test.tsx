import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildOperatorDetail, buildUnregisteredAccount } from '../../../dev/fakes/accountFactory';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { advanceClock, launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { openTab, pressButton } from '../../../dev/testing/screenSteps';
import type { OperatorDetail } from '../../types/api';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function launchApprover(operators: OperatorDetail[]) {
  const account = buildUnregisteredAccount({ user: { role: 'approver' } });
  const api = createStubApi({ account, operators });
  const { device } = await launchSignedIn(api);
  return { api, device };
}

describe('QueueScreen', () => {
  test('shows how long a registration has waited', async () => {
    await launchApprover([buildOperatorDetail({ submittedAt: '2027-01-09T12:40:00Z' })]);

    await openTab('Queue');

    expect(screen.getByText('52 min')).toBeOnTheScreen();
  });

  test('shows a new registration within a minute', async () => {
    const { api } = await launchApprover([]);
    await openTab('Queue');

    api.records.operators = [buildOperatorDetail({ legalName: 'Sample Films' })];
    await advanceClock(60_000);

    expect(screen.getByText('Sample Films')).toBeOnTheScreen();
  });
});

describe('OperatorListScreen', () => {
  beforeEach(async () => {
    await launchApprover([
      buildOperatorDetail({ legalName: 'Sample Films', status: 'suspended' }),
      buildOperatorDetail({ legalName: 'Sample Surveys', status: 'active' }),
    ]);
    await openTab('Queue');
    await pressButton('Operators');
    await pressButton('See all operators');
  });

  test('filters by status', async () => {
    fireEvent.press(screen.getByLabelText('Suspended'));
    await advanceClock();

    expect(screen.getByText(/^Sample (Films|Surveys)/)).toHaveTextContent('Sample Films');
  });

  test('searches for the trimmed text', async () => {
    fireEvent.changeText(screen.getByRole('searchbox'), ' surveys ');
    await advanceClock(300);
    await advanceClock();

    expect(screen.getByText(/^Sample (Films|Surveys)/)).toHaveTextContent('Sample Surveys');
  });
});

describe('OperatorReviewScreen', () => {
  const operator = buildOperatorDetail({ version: 2 });

  async function openReview(overrides: Partial<OperatorDetail> = {}) {
    const context = await launchApprover([{ ...operator, ...overrides }]);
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

  test('an activated operator leaves the queue', async () => {
    await openReview();

    await activateOperator();

    expect(screen.getByText('All clear')).toBeOnTheScreen();
  });

  test('names another operator with the same number', async () => {
    await openReview({
      duplicates: [buildOperatorDetail({ legalName: 'Sample Surveys', status: 'suspended' })],
    });

    expect(screen.getByText(/Also used by Sample Surveys \(Suspended\)/)).toBeOnTheScreen();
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
});
