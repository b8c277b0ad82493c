import type { Page } from '@playwright/test';
import { addDays, subHours } from 'date-fns';

import {
  buildFeedReport,
  buildFeedWithHold,
  buildRejectedRecord,
} from '../../dev/fakes/feedFactory';
import { buildNotamDetail, buildVolume, buildZone } from '../../dev/fakes/zoneFactory';
import { buildZoneDelta } from '../../dev/stub-api/records';
import type { FeedReport } from '../../src/types/api';
import { createUser, launchAs } from '../support/accounts';
import { launchApp, setDeviceState } from '../support/device';
import { typeSearchQuery } from '../support/map';
import { openTab, pressButton } from '../support/signIn';
import { captureScreens } from './captureScreens';

const NOTAM_ZONE = buildZone({
  kind: 'notam',
  name: 'Restricted area S0042/27',
  restriction: 'approvalRequired',
  ruleText:
    'RESTRICTED AREA FOR A SAMPLE EXERCISE ALONG THE RIVER, FROM THE NORTHERN BRIDGE TO THE STATE BORDER. SEE AIP SUP 004/27.',
  validFrom: subHours(new Date(), 30).toISOString(),
  schedule: 'MON-FRI 0800-1600 AND OTHER TIMES ON REQUEST',
  volumes: [
    buildVolume({
      lowerM: 243.84,
      upperM: 20116.8,
      publishedLower: { value: 800, unit: 'ft', reference: 'ground' },
      publishedUpper: { value: 660, unit: 'fl', reference: 'standardPressure' },
    }),
  ],
  notam: buildNotamDetail({
    number: 'S0042/27',
    originalText: [
      'S0042/27 NOTAMN',
      'Q) ELLX/QRRCA/IV/BO/W/008/660/4937N00608E002',
      'D) MON-FRI 0800-1600 AND OTHER TIMES ON REQUEST',
      'E) RESTRICTED AREA FOR A SAMPLE EXERCISE ALONG THE RIVER, FROM THE',
      'NORTHERN BRIDGE TO THE STATE BORDER. SEE AIP SUP 004/27.',
      'F) 800FT SFC G) FL660',
    ].join('\n'),
    isApproximate: true,
    isEndEstimated: true,
    estimatedEnd: addDays(new Date(), 40).toISOString(),
    isScheduleUnderstood: false,
    supplementReference: 'AIP SUP 004/27',
  }),
});

const HELD_FEED = buildFeedWithHold([
  buildZone({
    name: 'Bird sanctuary along the upper reservoir, between the old mill and the north dam',
  }),
  ...Array.from({ length: 11 }, (_, index) =>
    buildZone({
      name: `Heliport ${index + 1}`,
      sourceId: `HEL${index + 1}`,
      restriction: 'approvalRequired',
    }),
  ),
]);

const FAULTY_FEEDS = [
  buildFeedReport({
    status: 'stale',
    alerts: ['unreadableZones'],
    rejectedRecords: [
      buildRejectedRecord({ recordIndex: 2, sourceId: null, isPreviousVersionKept: false }),
      buildRejectedRecord(),
    ],
  }),
  buildFeedReport({
    id: 'notams',
    format: 'notam',
    status: 'failing',
    lastSuccessAt: subHours(new Date(), 2).toISOString(),
    lastError: { code: 'httpStatus', detail: 'status_code=503' },
  }),
];

async function launchApprover(page: Page, feeds?: FeedReport[]): Promise<void> {
  if (feeds) await page.route('**/feeds', (route) => route.fulfill({ json: { items: feeds } }));
  await launchAs(page, await createUser(page.request, 'approver'));
}

async function openFeedList(page: Page, feeds?: FeedReport[]): Promise<void> {
  await launchApprover(page, feeds);
  await openTab(page, 'Profile');
  await pressButton(page, /Zone feeds/);
}

async function openConfirmation(page: Page): Promise<void> {
  await openFeedList(page, [HELD_FEED]);
  await pressButton(page, 'Remove 12 zones');
}

async function searchNotam(page: Page): Promise<void> {
  await page.route(/\/zones(\?|$)/, (route) =>
    route.fulfill({ json: buildZoneDelta({ zones: [NOTAM_ZONE] }) }),
  );
  await launchApp(page);
  await typeSearchQuery(page, 'S0042');
}

async function openNotam(page: Page): Promise<void> {
  await searchNotam(page);
  await pressButton(page, /^Restricted area S0042/);
}

captureScreens({
  'notam-row': searchNotam,
  'notam-detail': openNotam,
  'notam-limits': async (page) => {
    await openNotam(page);
    await page.getByText('Approximate outline').hover();
    await page.mouse.wheel(0, 310);
  },
  'notam-original-text': async (page) => {
    await openNotam(page);
    await page.getByText('NOTAMN').hover();
  },
  'feeds-profile': async (page) => {
    await launchApprover(page, [HELD_FEED]);
    await openTab(page, 'Profile');
  },
  'feeds-queue': async (page) => {
    await launchApprover(page, [HELD_FEED]);
    await openTab(page, 'Queue');
  },
  'feeds-healthy': (page) =>
    openFeedList(page, [
      buildFeedReport({ zoneCount: 3642 }),
      buildFeedReport({
        id: 'notams',
        format: 'notam',
        status: 'pending',
        lastSuccessAt: null,
        zoneCount: 0,
      }),
    ]),
  'feeds-faults': async (page) => {
    await openFeedList(page, FAULTY_FEEDS);
    await pressButton(page, /2 rejected records/);
  },
  'feeds-technical-details': async (page) => {
    await openFeedList(page, FAULTY_FEEDS);
    await pressButton(page, 'Show technical details');
  },
  'feeds-held': (page) => openFeedList(page, [HELD_FEED]),
  'feeds-submitting': async (page) => {
    await page.route('**/confirm-removals', () => undefined);
    await openConfirmation(page);
    await pressButton(page, 'Remove from the map');
  },
  'feeds-conflict': async (page) => {
    await page.route('**/confirm-removals', (route) =>
      route.fulfill({
        status: 409,
        json: { code: 'versionConflict', detail: 'hold_id is outdated' },
      }),
    );
    await openConfirmation(page);
    await pressButton(page, 'Remove from the map');
  },
  'feeds-offline': async (page) => {
    await openFeedList(page, [HELD_FEED]);
    await page.getByText('Heliport 1').waitFor();
    await setDeviceState(page, { isOnline: false });
  },
  'feeds-empty': (page) => openFeedList(page, []),
  'feeds-loading': async (page) => {
    await page.route('**/feeds', () => undefined);
    await openFeedList(page);
  },
  'feeds-error': async (page) => {
    await page.route('**/feeds', (route) => route.abort());
    await openFeedList(page);
  },
});
