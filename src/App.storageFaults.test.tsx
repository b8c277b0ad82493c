import { act, screen } from '@testing-library/react-native';

import { createMemoryFileStore } from '../dev/fakes/memoryFileStore';
import { createMemorySecureStore } from '../dev/fakes/memorySecureStore';
import {
  corruptFiles,
  CORRUPTION_NAMES,
  createKillableFileStore,
} from '../dev/fakes/storageFaults';
import { buildZone } from '../dev/fakes/zoneFactory';
import { buildZoneDelta } from '../dev/stub-api/records';
import { createStubApi, type StubApi } from '../dev/stub-api/stubApi';
import { advanceClock, launchApp, launchSignedIn, TEST_NOW } from '../dev/testing/launchApp';
import { SESSION_SECRET_KEY } from './services/session';
import { setAcknowledgedOrderIds } from './store/landingOrderStore';
import { setMapStyle } from './store/mapSettingsStore';
import { setPlanDefaults } from './store/planDefaultsStore';
import { setLanguagePreference } from './store/preferencesStore';
import { useServerClockStore } from './store/serverClockStore';
import type { Position } from './types/geometry';

const INSIDE_ZONE = { position: [6.13, 49.61] as Position };
const OFFLINE_INSIDE_ZONE = { ...INSIDE_ZONE, isOnline: false };

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

function createApiWithProhibitedZone() {
  const zones = [buildZone({ restriction: 'prohibited' })];
  return createStubApi({ zoneDelta: buildZoneDelta({ zones, cursor: 'second' }) });
}

function getLastZoneQuery(api: StubApi) {
  return api.requests.findLast(({ path }) => path === '/zones')?.query;
}

async function createEveryFile() {
  const api = createApiWithProhibitedZone();
  const { fileStore } = (await launchSignedIn(api)).adapters;
  const userId = api.records.account.user.id;
  await fileStore.writeText(`outbox-v1-${userId}.1.json`, '[{}]');
  await fileStore.writeText(`recorded-flights-v1-${userId}.1.json`, '[{}]');
  act(() => {
    setAcknowledgedOrderIds(['order']);
    setLanguagePreference('en');
    setMapStyle('satellite');
    setPlanDefaults({ droneId: 'drone', pilotId: 'pilot' });
    useServerClockStore.setState({ offsetMs: 1000 });
  });
  await advanceClock();
  return { api, fileStore };
}

describe.each(CORRUPTION_NAMES)('stored files that are %s', (corruption) => {
  test('give no verdict offline', async () => {
    const { api, fileStore } = await createEveryFile();

    await launchSignedIn(api, {
      fileStore: await corruptFiles(fileStore, '', corruption),
      deviceState: OFFLINE_INSIDE_ZONE,
    });

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.queryByText(/Allowed/)).toBeNull();
  });

  test('are replaced by a full download', async () => {
    const { api, fileStore: intactFileStore } = await createEveryFile();
    const fileStore = await corruptFiles(intactFileStore, '', corruption);

    await launchSignedIn(api, { fileStore });
    await launchSignedIn(api, { fileStore, deviceState: OFFLINE_INSIDE_ZONE });

    expect(getLastZoneQuery(api)).toEqual({});
    expect(screen.getByText('Prohibited here')).toBeOnTheScreen();
  });
});

test('the cursor of intact metadata is not used without its snapshot', async () => {
  const { api, fileStore } = await createEveryFile();

  await launchSignedIn(api, {
    fileStore: await corruptFiles(fileStore, 'airspace-snapshot', 'truncated'),
  });

  expect(getLastZoneQuery(api)).toEqual({});
});

test('an intact snapshot answers without its metadata', async () => {
  const { api, fileStore } = await createEveryFile();

  await launchSignedIn(api, {
    fileStore: await corruptFiles(fileStore, 'airspace-metadata', 'unreadable'),
    deviceState: OFFLINE_INSIDE_ZONE,
  });

  expect(screen.getByText('Prohibited here')).toBeOnTheScreen();
});

test.each(['', '{"token":', '{"token":7}', 'null'])(
  'the session %j starts the app for a guest',
  async (text) => {
    const api = createStubApi();
    const secureStore = createMemorySecureStore();
    await secureStore.writeSecret(SESSION_SECRET_KEY, text);

    await launchApp({ fetch: api.fetch, secureStore });

    expect(screen.getByText('Allowed where you are')).toBeOnTheScreen();
    expect(api.requests.map(({ path }) => path)).not.toContain('/account');
  },
);

test('a sync that was killed in mid-write resumes from the old cursor', async () => {
  const fileStore = createMemoryFileStore();
  await launchApp({ fetch: createStubApi().fetch, fileStore });
  const api = createApiWithProhibitedZone();
  const killableFileStore = createKillableFileStore(fileStore);
  killableFileStore.killAfter(2);
  await launchApp({ fetch: api.fetch, fileStore: killableFileStore });

  await launchApp({ fetch: api.fetch, fileStore, deviceState: INSIDE_ZONE });

  expect(getLastZoneQuery(api)).toEqual({ since: 'first' });
  expect(screen.getByText('Prohibited here')).toBeOnTheScreen();
});

test('on a full disk, a download still answers and the failed save is shown', async () => {
  const fileStore = createMemoryFileStore();
  jest.spyOn(fileStore, 'writeText').mockRejectedValue(new Error('ENOSPC'));

  await launchApp({
    fetch: createApiWithProhibitedZone().fetch,
    fileStore,
    deviceState: INSIDE_ZONE,
  });

  expect(screen.getByText('Prohibited here')).toBeOnTheScreen();
  expect(screen.getByText('Couldn’t save to this phone')).toBeOnTheScreen();
});

describe('a polygon that is corrupt inside a valid snapshot', () => {
  async function createCorruptSnapshot() {
    const api = createApiWithProhibitedZone();
    const { fileStore } = (await launchApp({ fetch: api.fetch })).adapters;
    const fileName = 'airspace-snapshot-v1.1.json';
    const text = await fileStore.readText(fileName);
    await fileStore.writeText(fileName, text.replace('"[[[6.12,', '"[[[6.1?,'));
    return { api, fileStore };
  }

  test('gives no verdict offline', async () => {
    const { fileStore } = await createCorruptSnapshot();

    await launchApp({ fileStore, deviceState: OFFLINE_INSIDE_ZONE });

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.queryByText(/Allowed|Prohibited here/)).toBeNull();
  });

  test('is replaced by a full download', async () => {
    const { api, fileStore } = await createCorruptSnapshot();

    await launchApp({ fetch: api.fetch, fileStore, deviceState: INSIDE_ZONE });
    await launchApp({ fileStore, deviceState: OFFLINE_INSIDE_ZONE });

    expect(screen.getByText('Prohibited here')).toBeOnTheScreen();
  });
});
