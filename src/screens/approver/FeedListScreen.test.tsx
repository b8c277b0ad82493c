import { act, screen } from '@testing-library/react-native';

import {
  buildFeedReport,
  buildFeedWithHold,
  buildRejectedRecord,
} from '../../../dev/fakes/feedFactory';
import { buildNotification } from '../../../dev/fakes/planFactory';
import { buildZone } from '../../../dev/fakes/zoneFactory';
import { advanceClock, TEST_NOW } from '../../../dev/testing/launchApp';
import { launchApprover } from '../../../dev/testing/launchApprover';
import { openTab, pressButton } from '../../../dev/testing/screenSteps';
import type { FeedReport } from '../../types/api';

const CONFIRM_PATH = '/feeds/geozones/confirm-removals';
const prison = buildZone({ name: 'Prison' });
const harbour = buildZone({ name: 'Harbour' });

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openFeedList(feeds: FeedReport[]) {
  const fakes = await launchApprover({ feeds });
  await openTab('Profile');
  await pressButton(/Zone feeds/);
  return fakes;
}

test('a feed shows its last success and zone count', async () => {
  await openFeedList([buildFeedReport({ lastSuccessAt: '2027-01-09T13:20:00Z', zoneCount: 1200 })]);

  expect(screen.getByText('14:20')).toBeOnTheScreen();
  expect(screen.getByText('1,200')).toBeOnTheScreen();
});

test('a failure shows the translation of its code', async () => {
  await openFeedList([
    buildFeedReport({ status: 'failing', lastError: { code: 'timeout', detail: 'timeout_s=60' } }),
  ]);

  expect(screen.getByText(/took too long to answer/)).toBeOnTheScreen();
});

describe('a rejected record', () => {
  beforeEach(async () => {
    const rejectedRecords = [buildRejectedRecord({ reason: 'radius=-1' })];
    await openFeedList([buildFeedReport({ rejectedRecords })]);
    await pressButton(/1 rejected record/);
  });

  test('hides its technical reason', () => {
    expect(screen.queryByText(/radius=-1/)).toBeNull();
  });

  test('shows its technical reason on request', async () => {
    await pressButton('Show technical details');

    expect(screen.getByText(/radius=-1/)).toBeOnTheScreen();
  });
});

test('the profile shows the most severe feed status', async () => {
  await launchApprover({
    feeds: [buildFeedWithHold([prison]), buildFeedReport({ id: 'notams', status: 'stale' })],
  });

  await openTab('Profile');

  expect(screen.getByText('Out of date')).toBeOnTheScreen();
});

test('the queue links to the held zones', async () => {
  await launchApprover({ feeds: [buildFeedWithHold([prison, harbour])] });
  await openTab('Queue');

  await pressButton(/2 zone removals to confirm/);

  expect(screen.getByText('Harbour')).toBeOnTheScreen();
});

test('the queue counts the held removals as a waiting item', async () => {
  await launchApprover({ feeds: [buildFeedWithHold([prison, harbour])] });

  await openTab('Queue');

  expect(screen.getByText('All 1')).toBeOnTheScreen();
  expect(screen.queryByText('All clear')).not.toBeOnTheScreen();
});

test('a feed notification opens the list', async () => {
  const { push } = await launchApprover({ feeds: [buildFeedReport()] });

  act(() => push.emitOpen(buildNotification({ targetType: 'feeds', targetId: 'geozones' })));
  await advanceClock();

  expect(screen.getByRole('heading', { name: 'Zone feeds' })).toBeOnTheScreen();
});

test('a confirmation releases the hold', async () => {
  await openFeedList([buildFeedWithHold([prison])]);

  await pressButton('Remove 1 zone');
  await pressButton('Remove from the map');

  expect(screen.queryByText('Prison')).not.toBeOnTheScreen();
  expect(screen.getByText('Up to date')).toBeOnTheScreen();
});

test('a refetch behind the dialog does not change the confirmed hold', async () => {
  const feed = buildFeedWithHold([prison]);
  const { api } = await openFeedList([feed]);
  await pressButton('Remove 1 zone');
  api.records.feeds = [buildFeedWithHold([prison, harbour])];
  await advanceClock(61_000);

  await pressButton('Remove from the map');

  expect(api.requests).toContainEqual(
    expect.objectContaining({ path: CONFIRM_PATH, body: { holdId: feed.heldRemovals?.id } }),
  );
});

test('a conflict reloads the hold and says so', async () => {
  const { api } = await openFeedList([buildFeedWithHold([prison])]);
  await pressButton('Remove 1 zone');
  api.records.feeds = [buildFeedWithHold([prison, harbour])];
  api.failNextRequest('POST', CONFIRM_PATH, { status: 409, code: 'versionConflict' });

  await pressButton('Remove from the map');

  expect(screen.getByText('Your confirmation wasn’t applied')).toBeOnTheScreen();
  expect(screen.getByText('Harbour')).toBeOnTheScreen();
});

test('a network failure leaves the dialog open for a retry', async () => {
  const { api } = await openFeedList([buildFeedWithHold([prison])]);
  await pressButton('Remove 1 zone');
  api.failNextRequest('POST', CONFIRM_PATH, 'network');

  await pressButton('Remove from the map');

  expect(screen.getByRole('button', { name: 'Remove from the map' })).toBeEnabled();
});

test('removals cannot be confirmed offline', async () => {
  const { device } = await openFeedList([buildFeedWithHold([prison])]);

  act(() => device.setState({ isOnline: false }));

  expect(screen.getByRole('button', { name: 'Remove 1 zone' })).toBeDisabled();
});
