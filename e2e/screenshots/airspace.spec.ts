import { launchApp, setDeviceState } from '../support/device';
import {
  checkPosition,
  drawPolygon,
  openMap,
  POSITIONS,
  setMaxHeight,
  showBounds,
  tapMap,
  typeSearchQuery,
} from '../support/map';
import { captureScreens } from './captureScreens';

captureScreens({
  'map-city': async (page) => {
    await openMap(page);
    await showBounds(page, [6.05, 49.6, 6.21, 49.63]);
  },
  'map-country': async (page) => {
    await openMap(page, { locationPermission: 'undetermined' });
    await showBounds(page, [5.7, 49.35, 6.56, 50.2]);
  },
  'map-location-denied': (page) => openMap(page, { locationPermission: 'denied' }),
  'map-position-failed': (page) => openMap(page, { position: null }),
  'map-offline': async (page) => {
    await openMap(page, { position: POSITIONS.prison });
    await setDeviceState(page, { isOnline: false });
  },
  'map-stale-layers': async (page) => {
    await openMap(page);
    await setDeviceState(page, { isOnline: false, clockOffsetMs: 7.1 * 3_600_000 });
    await page.getByText('7 hours old').waitFor();
    await page.getByRole('button', { name: 'Layers' }).click();
  },
  'map-time-filter': async (page) => {
    await openMap(page);
    await page.getByRole('button', { name: 'Time filter' }).click();
  },
  'map-height-filter': async (page) => {
    await openMap(page);
    await page.getByRole('button', { name: 'Height filter' }).click();
    await setMaxHeight(page, 30);
  },
  'map-loading': async (page) => {
    await page.route('**/zones', () => undefined);
    await launchApp(page);
    await page.getByText('Loading the airspace').waitFor();
  },
  'map-first-launch-offline': async (page) => {
    await launchApp(page, { isOnline: false });
    await page.getByText('You’re offline').waitFor();
  },
  'check-approval': async (page) => {
    await openMap(page);
    await checkPosition(page, POSITIONS.craneInHeliport);
    await setMaxHeight(page, 90);
  },
  'check-prohibited-offline': async (page) => {
    await openMap(page);
    await setDeviceState(page, { isOnline: false });
    await checkPosition(page, POSITIONS.prison);
  },
  'check-allowed': async (page) => {
    await openMap(page);
    await page.getByRole('button', { name: 'Quick check' }).click();
  },
  'check-outside-coverage': async (page) => {
    await openMap(page);
    await checkPosition(page, [6.64, 49.75]);
  },
  'check-polygon-unfinished': async (page) => {
    await openMap(page);
    await drawPolygon(page, [
      [6.075, 49.655],
      [6.11, 49.66],
    ]);
  },
  'check-polygon': async (page) => {
    await openMap(page);
    await drawPolygon(page, [
      [6.075, 49.655],
      [6.11, 49.66],
      [6.115, 49.636],
      [6.08, 49.634],
    ]);
  },
  'check-polygon-intersecting': async (page) => {
    await openMap(page);
    await drawPolygon(page, [
      [6.075, 49.655],
      [6.115, 49.636],
      [6.11, 49.66],
      [6.08, 49.634],
    ]);
  },
  'zone-detail': async (page) => {
    await openMap(page);
    await tapMap(page, POSITIONS.heliportOuterRing);
  },
  'zone-notice': async (page) => {
    await openMap(page);
    await typeSearchQuery(page, 'crane arlon');
    await page.getByRole('button', { name: 'Crane' }).click();
  },
  'zone-schedule': async (page) => {
    await openMap(page);
    await typeSearchQuery(page, 'microlight');
    await page.getByRole('button', { name: 'Medernach' }).click();
  },
  'zone-list': async (page) => {
    await openMap(page);
    await showBounds(page, [6.08, 49.615, 6.1, 49.625]);
    await tapMap(page, POSITIONS.craneInHeliport);
  },
  'search-empty': async (page) => {
    await openMap(page);
    await typeSearchQuery(page, '');
  },
  'search-results': async (page) => {
    await openMap(page);
    await typeSearchQuery(page, 'r');
  },
  'search-no-match': async (page) => {
    await openMap(page);
    await typeSearchQuery(page, 'Main Street');
  },
  'search-coordinates': async (page) => {
    await openMap(page);
    await typeSearchQuery(page, '49.61, 6.13');
  },
  'guest-plans': async (page) => {
    await openMap(page);
    await page.getByRole('tab', { name: 'Plans' }).click();
  },
});
