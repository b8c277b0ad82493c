import { act, screen } from '@testing-library/react-native';

import { buildAccount } from '../../../dev/fakes/accountFactory';
import { buildZone } from '../../../dev/fakes/zoneFactory';
import { buildZoneDelta } from '../../../dev/stub-api/records';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { advanceClock, launchApp, launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { fillField, openTab, pressButton } from '../../../dev/testing/screenSteps';
import type { Site } from '../../types/api';
import type { Position } from '../../types/geometry';

const INSIDE_ZONE: Position = [6.13, 49.61];
const SITE: Site = {
  id: 'site-1',
  name: 'Quarry',
  area: { type: 'Circle', center: INSIDE_ZONE, radiusM: 100 },
  maxHeightM: 60,
};

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openSites(...launchArguments: Parameters<typeof launchSignedIn>) {
  await launchSignedIn(...launchArguments);
  await openTab('Profile');
  await pressButton('Saved sites');
}

test('a site shows its verdict and the zone that causes it', async () => {
  const zoneDelta = buildZoneDelta({ zones: [buildZone({ name: 'Prison' })] });

  await openSites(createStubApi({ sites: [SITE], zoneDelta }));

  expect(screen.getByText('Prohibited')).toBeOnTheScreen();
  expect(screen.getByText('Prison')).toBeOnTheScreen();
});

test('the map button checks the site at its saved height', async () => {
  await openSites(createStubApi({ sites: [SITE] }));

  await pressButton('Check Quarry on the map');

  expect(screen.getByText('Up to 60 m · Today 14:32–15:32')).toBeOnTheScreen();
});

test('an offline launch lists the sites with a warning', async () => {
  const stubApi = createStubApi({ sites: [SITE] });
  const { adapters } = await launchSignedIn(stubApi);

  await openSites(stubApi, { fileStore: adapters.fileStore, deviceState: { isOnline: false } });

  expect(screen.getByText('Quarry')).toBeOnTheScreen();
  expect(screen.getByText(/May be outdated/)).toBeOnTheScreen();
});

test('a user without an operator reaches the list', async () => {
  await openSites(createStubApi({ account: buildAccount({ operator: null }) }));

  expect(screen.getByText('No saved sites yet')).toBeOnTheScreen();
});

test('a failed rename keeps the typed name for a retry', async () => {
  const stubApi = createStubApi({ sites: [SITE] });
  await openSites(stubApi);
  stubApi.failNextRequest('PUT', '/sites/{id}', 'network');
  await pressButton('Rename Quarry');
  await fillField('Site name', 'North pit');
  await pressButton('Save');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'North pit' })).toBeOnTheScreen();
});

test('a deleted site disappears even when the refetch fails', async () => {
  const stubApi = createStubApi({ sites: [SITE] });
  await openSites(stubApi);
  stubApi.failNextRequest('GET', '/sites', 'network');

  await pressButton('Delete Quarry');
  await pressButton('Delete');

  expect(screen.getByText('No saved sites yet')).toBeOnTheScreen();
});

test('a guest signs in and then saves the checked area without registering', async () => {
  const stubApi = createStubApi({ account: buildAccount({ operator: null }) });
  const { map } = await launchApp({ fetch: stubApi.fetch });
  act(() => map.getProps().onLongPress(INSIDE_ZONE));

  await pressButton('Save this site');
  await fillField('Email address', 'pilot@example.org');
  await pressButton('Send code');
  await fillField('Six-digit code', '482917');
  await advanceClock(1000);
  await fillField('Site name', 'Quarry');
  await pressButton('Save');

  expect(stubApi.records.sites).toMatchObject([{ name: 'Quarry', area: SITE.area }]);
});
