import { fireEvent, screen } from '@testing-library/react-native';

import { buildOperatorDetail } from '../../../dev/fakes/accountFactory';
import { advanceClock, TEST_NOW } from '../../../dev/testing/launchApp';
import { launchApprover } from '../../../dev/testing/launchApprover';
import { openTab, pressButton } from '../../../dev/testing/screenSteps';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

beforeEach(async () => {
  await launchApprover({
    operators: [
      buildOperatorDetail({ legalName: 'Sample Films', status: 'suspended' }),
      buildOperatorDetail({ legalName: 'Sample Surveys', status: 'active' }),
    ],
  });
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
