import { act, screen } from '@testing-library/react-native';

import { buildDrone, buildPilot } from '../dev/fakes/accountFactory';
import { createMemoryFileStore } from '../dev/fakes/memoryFileStore';
import { createKillableFileStore, suspendForever } from '../dev/fakes/storageFaults';
import { createStubApi, type StubApi } from '../dev/stub-api/stubApi';
import { advanceClock, launchSignedIn, TEST_NOW } from '../dev/testing/launchApp';
import { fillField, openTab, pressButton } from '../dev/testing/screenSteps';
import type { FileStore } from './platform/adapters';
import { getOutboxItems } from './store/outboxStore';

const HEIGHT_LABEL = 'Maximum height reached (m)';
const INCOMPLETE_LOAD_TITLE = 'Couldn’t read what was saved on this phone';

let api: StubApi;
let fileStore: FileStore;

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW });
  api = createStubApi({ drones: [buildDrone()], pilots: [buildPilot()] });
  fileStore = createMemoryFileStore();
});

function interceptLogRequests(handleRequest: StubApi['fetch']): StubApi['fetch'] {
  return (request) =>
    request.method === 'PUT' && request.url.includes('/flight-logs/')
      ? handleRequest(request)
      : api.fetch(request);
}

async function fillLogForm() {
  await openTab('Logbook');
  await pressButton('Log a flight');
  await fillField(HEIGHT_LABEL, '85');
}

async function saveLogAndRelaunch() {
  await fillLogForm();
  await pressButton('Save flight');
  expect(getOutboxItems()).toHaveLength(1);
  await launchSignedIn(api, { fileStore });
  await advanceClock();
}

test.each<[string, StubApi['fetch']]>([
  ['before the request', suspendForever],
  ['before the response', (request) => api.fetch(request).then(suspendForever)],
])('a log is stored once after a kill %s', async (_time, handleRequest) => {
  await launchSignedIn(api, { fileStore, fetch: interceptLogRequests(handleRequest) });

  await saveLogAndRelaunch();

  expect(api.records.flightLogs).toMatchObject([{ maxHeightM: 85 }]);
  expect(getOutboxItems()).toEqual([]);
});

test.each([0, 1, 2, 3])(
  'a log is stored once after a kill %i steps into the rewrite of the outbox',
  async (stepCount) => {
    const killableFileStore = createKillableFileStore(fileStore, 'outbox');
    const fetch = interceptLogRequests((request) => {
      killableFileStore.killAfter(stepCount);
      return api.fetch(request);
    });
    await launchSignedIn(api, { fileStore: killableFileStore, fetch });

    await saveLogAndRelaunch();

    expect(api.records.flightLogs).toMatchObject([{ maxHeightM: 85 }]);
    expect(getOutboxItems()).toEqual([]);
  },
);

describe('on a full disk', () => {
  function fillDisk() {
    return jest.spyOn(fileStore, 'writeText').mockRejectedValue(new Error('ENOSPC'));
  }

  test('the log form shows the failure and keeps its input', async () => {
    await launchSignedIn(api, { fileStore });
    await fillLogForm();
    fillDisk();

    await pressButton('Save flight');

    expect(screen.getByText('Couldn’t save to this phone')).toBeOnTheScreen();
    expect(screen.getByLabelText(HEIGHT_LABEL)).toHaveDisplayValue('85');
  });

  test('the plan form shows the failure and keeps its input', async () => {
    const { map } = await launchSignedIn(api, { fileStore });
    act(() => map.getProps().onLongPress([6.13, 49.61]));
    await pressButton('Plan this flight');
    await fillField('Purpose', 'Roof inspection');
    fillDisk();

    await pressButton('Save draft');

    expect(screen.getByText('Couldn’t save to this phone')).toBeOnTheScreen();
    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Roof inspection');
  });

  test('a log is saved once there is space again', async () => {
    await launchSignedIn(api, { fileStore });
    await fillLogForm();
    const writeText = fillDisk();
    await pressButton('Save flight');
    writeText.mockRestore();

    await pressButton('Save flight');

    expect(api.records.flightLogs).toMatchObject([{ maxHeightM: 85 }]);
  });
});

describe.each([
  ['outbox-v1', '[{"kind":'],
  ['outbox-v1', '[{}]'],
  ['recorded-flights-v1', ''],
])('a file of %s with the text %j', (formatName, text) => {
  beforeEach(async () => {
    await fileStore.writeText(`${formatName}-${api.records.account.user.id}.3.json`, text);
    await launchSignedIn(api, { fileStore });
  });

  test('is reported', () => {
    expect(screen.getByText(INCOMPLETE_LOAD_TITLE)).toBeOnTheScreen();
  });

  test('is not reported again once its toast has ended', async () => {
    await advanceClock(16_000);

    await launchSignedIn(api, { fileStore });

    expect(screen.queryByText(INCOMPLETE_LOAD_TITLE)).toBeNull();
  });
});
