import { act, screen } from '@testing-library/react-native';

import { buildDrone, buildPilot } from '../../../dev/fakes/accountFactory';
import { buildActiveFlight, buildLandingOrder } from '../../../dev/fakes/clearanceFactory';
import { createMemoryFileStore } from '../../../dev/fakes/memoryFileStore';
import { createStubApi, type StubApi } from '../../../dev/stub-api/stubApi';
import { advanceClock, launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { fillField, openTab, pressButton } from '../../../dev/testing/screenSteps';
import type { FileStore } from '../../platform/adapters';
import { type MapSheet, useMapSheetStore } from '../../store/mapSheetStore';
import { getOutboxItems } from '../../store/outboxStore';
import { useSessionStore } from '../../store/sessionStore';

/** Each file still passes its schema without this key, and then throws during a render. */
const ACCOUNT_FAULT = { fileNamePrefix: 'queries', key: 'user' };
const AIRSPACE_FAULT = { fileNamePrefix: 'airspace', key: 'position' };

let api: StubApi;
let fileStore: FileStore;

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  api = createStubApi({ drones: [buildDrone()], pilots: [buildPilot()] });
  fileStore = createMemoryFileStore();
});

async function removeStoredKey({ fileNamePrefix, key }: typeof ACCOUNT_FAULT) {
  const fileNames = await fileStore.listFileNames();
  for (const fileName of fileNames.filter((name) => name.startsWith(fileNamePrefix))) {
    const text = await fileStore.readText(fileName);
    await fileStore.writeText(fileName, text.replaceAll(`"${key}":`, '"removed":'));
  }
}

async function launchWithFault(fault = ACCOUNT_FAULT) {
  await launchSignedIn(api, { fileStore });
  await removeStoredKey(fault);
  return launchSignedIn(api, { fileStore });
}

function rejectLogUploads(request: Request) {
  return request.method === 'PUT' && request.url.includes('/flight-logs/')
    ? Promise.reject(new TypeError('Network request failed'))
    : api.fetch(request);
}

describe.each([ACCOUNT_FAULT, AIRSPACE_FAULT])('stored $fileNamePrefix without $key', (fault) => {
  test('is replaced by a new download', async () => {
    await launchWithFault(fault);

    await pressButton('Download data again');

    expect(screen.getByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  });

  test('does not return at the launch after that download', async () => {
    await launchWithFault(fault);
    await pressButton('Download data again');

    await launchSignedIn(api, { fileStore });

    expect(screen.getByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  });
});

test('a new download keeps the outbox', async () => {
  const launchOptions = { fileStore, fetch: rejectLogUploads };
  await launchSignedIn(api, launchOptions);
  await openTab('Logbook');
  await pressButton('Log a flight');
  await fillField('Maximum height reached (m)', '85');
  await pressButton('Save flight');
  await removeStoredKey(ACCOUNT_FAULT);
  await launchSignedIn(api, launchOptions);

  await pressButton('Download data again');
  await launchSignedIn(api, launchOptions);

  expect(getOutboxItems()).toHaveLength(1);
});

test('the stored data cannot be discarded offline', async () => {
  const { device } = await launchWithFault();

  act(() => device.setState({ isOnline: false }));

  expect(screen.getByRole('button', { name: 'Download data again' })).toBeDisabled();
});

test('a landing order from the socket shows after a crash', async () => {
  const { sockets } = await launchWithFault();
  const landingOrder = buildLandingOrder();
  api.records.plans = [buildActiveFlight({ id: landingOrder.planId, landingOrder })];

  act(() => sockets.getLatest().emitEvent({ type: 'changed', resource: 'plans', id: null }));
  await advanceClock();

  expect(screen.getByText('Land now')).toBeOnTheScreen();
});

describe('after a sheet has thrown', () => {
  beforeEach(async () => {
    await launchSignedIn(api);
    act(() => useMapSheetStore.setState({ sheets: [{ type: 'zoneDetail' } as MapSheet] }));
  });

  test('a restart returns to the map', async () => {
    await pressButton('Restart Clearway');

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  test('a restart does not repeat a completed sign-in request', async () => {
    act(() => useSessionStore.setState({ signInRequestCount: 1 }));

    await pressButton('Restart Clearway');

    expect(screen.queryByLabelText('Email address')).toBeNull();
  });
});
