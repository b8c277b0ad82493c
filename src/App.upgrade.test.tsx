import { screen } from '@testing-library/react-native';

import { createMemoryFileStore } from '../dev/fakes/memoryFileStore';
import { createMemorySecureStore } from '../dev/fakes/memorySecureStore';
import { createStubApi } from '../dev/stub-api/stubApi';
import { launchApp, TEST_NOW } from '../dev/testing/launchApp';
import firstRelease from '../dev/testing/releases/0.1.0.json';
import { openTab, pressButton } from '../dev/testing/screenSteps';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

// What each release stored for a pilot with an active flight. Never edit these snapshots.
describe.each([['0.1.0', firstRelease]])('offline with the data of %s', (_version, snapshot) => {
  beforeEach(async () => {
    const fileStore = createMemoryFileStore();
    const secureStore = createMemorySecureStore();
    for (const [name, value] of Object.entries(snapshot.files)) {
      await fileStore.writeText(name, JSON.stringify(value));
    }
    for (const [name, value] of Object.entries(snapshot.secrets)) {
      await secureStore.writeSecret(name, JSON.stringify(value));
    }
    await launchApp({
      fetch: createStubApi().fetch,
      fileStore,
      secureStore,
      deviceState: { isOnline: false, position: [6.13, 49.61] },
    });
  });

  test('the cached zones give a verdict', () => {
    expect(screen.getByText('Prohibited here')).toBeOnTheScreen();
  });

  test('the cached plan has a valid pass', async () => {
    await openTab('Plans');
    await pressButton(/Facade survey/);

    await pressButton(/Flight pass/);

    expect(screen.getByRole('heading', { name: 'Valid now' })).toBeOnTheScreen();
  });
});
