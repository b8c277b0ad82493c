import { fireEvent, screen } from '@testing-library/react-native';

import { buildZone } from '../../../dev/fakes/zoneFactory';
import { advanceClock, launchApp, TEST_NOW } from '../../../dev/testing/launchApp';
import { createZoneServer } from '../../../dev/testing/zoneServer';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function typeQuery(query: string) {
  await launchApp(createZoneServer([buildZone({ name: 'Château de Berg' })]));
  fireEvent.press(screen.getByText('Search zones or coordinates'));
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

test('a result opens its zone', async () => {
  await typeQuery('CHATEAU');

  fireEvent.press(screen.getByText('Château de Berg'));
  await advanceClock();

  expect(screen.getByRole('heading', { name: 'Château de Berg' })).toBeOnTheScreen();
});

test('submitted coordinates open a check at that position', async () => {
  await typeQuery('49,61 6,13');

  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await advanceClock();

  expect(screen.getByRole('heading', { name: 'Prohibited' })).toBeOnTheScreen();
});

test('coordinates out of range get a message that names the ranges', async () => {
  await typeQuery('95.5, 6.13');

  expect(screen.getByText(/latitude first \(up to 90°\)/)).toBeOnTheScreen();
});

test('a query without a match says what can be searched', async () => {
  await typeQuery('Main Street');

  expect(screen.getByText(/Search finds zones, not addresses/)).toBeOnTheScreen();
});
