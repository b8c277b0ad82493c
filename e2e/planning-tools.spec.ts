import { expect, test } from '@playwright/test';

import type { Plan } from '../src/types/api';
import { createUser, launchAs, sendRequestAs } from './support/accounts';
import { importKml, SURVEY_OUTLINES } from './support/areaImport';
import { createActiveFlight } from './support/clearance';
import { setDeviceState } from './support/device';
import { downloadPassHtml, openFlightPass } from './support/flightPass';
import { checkPosition, openMap, POSITIONS, selectTakeOffHour, setMaxHeight } from './support/map';
import { launchConflictingCopy } from './support/planCopy';
import { createPlan, reserveOpenPosition } from './support/plans';
import { openTab, pressButton } from './support/signIn';
import { fillNewSite, openSavedSites } from './support/sites';
import { waitForStoredText } from './support/storedFiles';
import { createTemporaryZone } from './support/temporaryZones';

test('one tap lowers a flight to the greatest Allowed height', async ({ page }) => {
  await openMap(page);
  await checkPosition(page, POSITIONS.heliportOuterRing);
  await setMaxHeight(page, 90);
  const slider = page.getByRole('slider', { name: 'Max height' });
  const initialBox = await slider.boundingBox();

  await page.getByRole('button', { name: 'Allowed up to 50 m' }).click();

  await expect(page.getByRole('heading', { name: 'Allowed' })).toBeVisible();
  await expect(slider).toHaveAttribute('aria-valuetext', /^50\sm$/);
  expect(await slider.boundingBox()).toEqual(initialBox);
});

test('the hour strip selects a restricted hour and a chip the next Allowed start', async ({
  page,
}) => {
  await openMap(page);
  await checkPosition(page, POSITIONS.microlightField);

  await selectTakeOffHour(page, 12);
  await expect(page.getByRole('heading', { name: 'Approval required' })).toBeVisible();
  await page.getByRole('button', { name: 'Allowed from' }).click();

  await expect(page.getByRole('heading', { name: 'Allowed' })).toBeVisible();
});

test('a drag along the hour strip moves the start', async ({ page }) => {
  await openMap(page);
  await checkPosition(page, POSITIONS.microlightField);
  const strip = page.getByRole('slider', { name: 'Take-off hour' });

  await strip.hover({ position: { x: 4, y: 12 } });
  await page.mouse.down();
  await page.mouse.move(200, (await strip.boundingBox())!.y + 12, { steps: 8 });
  await page.mouse.up();

  await pressButton(page, 'Close');
  await expect(page.getByRole('button', { name: /^Time filter: .*:00$/ })).toBeVisible();
});

test('a tap on the handle expands a collapsed sheet', async ({ page }) => {
  await openMap(page);
  await pressButton(page, 'Draw an area');

  await pressButton(page, 'Show the details');

  await expect(page.getByRole('slider', { name: 'Max height' })).toBeInViewport();
});

test('a night flight shows the sun times and the darkness note', async ({ page }) => {
  await openMap(page);
  await checkPosition(page, POSITIONS.microlightField);

  await selectTakeOffHour(page, 23);

  await expect(page.getByText(/Sunset \d\d:\d\d/)).toBeVisible();
  await expect(page.getByText('This flight runs into darkness')).toBeVisible();
});

test('a guest reads the rules of a class offline', async ({ page }) => {
  await openMap(page);
  await setDeviceState(page, { isOnline: false });
  await checkPosition(page, POSITIONS.endedCyclingRace);

  await page.getByRole('button', { name: 'All rules' }).click();
  await page.getByRole('button', { name: 'C2' }).click();

  await expect(page.getByRole('heading', { name: 'Open category A2' })).toBeVisible();
  await expect(page.getByText('Never fly over crowds.', { exact: true }).last()).toBeVisible();
});

test('a saved site shows its verdict, reports a new zone and starts a plan', async ({ page }) => {
  const approver = await createUser(page.request, 'approver');
  const position = await reserveOpenPosition();
  await launchAs(page, await createUser(page.request, 'operator'));
  await fillNewSite(page, position, 'Quarry');
  await pressButton(page, 'Save');
  await expect(page.getByText('Site saved')).toBeVisible();
  await page.reload();
  await openSavedSites(page);
  await expect(page.getByText('Allowed', { exact: true }).filter({ visible: true })).toBeVisible();

  await createTemporaryZone(page.request, approver, 'Quarry rescue', position);

  await expect(page.getByText('affects your saved site “Quarry”')).toBeVisible();
  await expect(
    page.getByText('Prohibited', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await pressButton(page, 'Plan here');
  await expect(page.getByRole('heading', { name: 'New flight plan' })).toBeVisible();
});

test('a shape chosen from a KML file gets its verdict', async ({ page }) => {
  await openMap(page);
  await importKml(page, SURVEY_OUTLINES);

  await pressButton(page, /^Roof survey/);

  await expect(page.getByRole('heading', { name: 'Prohibited' })).toBeVisible();
});

test('a rejected plan is copied and submitted as a new plan', async ({ page, request }) => {
  const user = await createUser(request, 'operator');
  const source = await createPlan(request, user, { site: 'heliport', status: 'rejected' });
  await launchAs(page, user);
  await openTab(page, 'Plans');
  await page.getByText('Past', { exact: true }).click();
  await pressButton(page, /Roof inspection/);

  await pressButton(page, 'Copy to a new date');
  await pressButton(page, 'Submit');

  await expect(page.getByText('In review', { exact: true })).toBeVisible();
  const pending = await sendRequestAs<{ items: Plan[] }>(
    request,
    user,
    'GET',
    '/plans?tab=pending',
  );
  expect(pending).toMatchObject({
    items: [{ area: source.area, purpose: source.purpose, droneId: source.droneId }],
  });
  expect(await sendRequestAs(request, user, 'GET', '/plans?tab=past')).toMatchObject({
    items: [{ id: source.id }],
  });
});

test('booking warnings do not block a submission', async ({ page }) => {
  await launchConflictingCopy(page);
  await expect(page.getByText('This drone is already booked')).toBeVisible();
  await expect(page.getByText('Another operator plans to fly here')).toBeVisible();
  const responsePromise = page.waitForResponse('**/plans/*/submit');

  await pressButton(page, 'Submit');

  expect(await (await responsePromise).json()).toMatchObject({ status: 'approved' });
  await expect(page.getByRole('heading', { name: 'Roof inspection' })).toBeVisible();
});

test('a flight pass that was never opened works offline after a restart', async ({
  page,
  request,
}) => {
  const user = await createUser(request, 'operator');
  const plan = await createActiveFlight(request, user);
  await launchAs(page, user);
  await waitForStoredText(page, 'queries', '"operatorRegistrationNo"');
  await setDeviceState(page, { isOnline: false });
  await page.reload();

  await openFlightPass(page);

  await expect(page.getByRole('heading', { name: 'Valid now' })).toBeVisible();
  await expect(page.getByText(plan.operatorRegistrationNo)).toBeVisible();
  expect(await downloadPassHtml(page)).toContain('Last confirmed');
});

test('short and long values of a flight pass are aligned on a small phone', async ({
  page,
  request,
}) => {
  const user = await createUser(request, 'operator');
  await createActiveFlight(request, user);
  await launchAs(page, user);
  await openFlightPass(page);

  await page.setViewportSize({ width: 320, height: 568 });

  const shortValueBox = await page.getByText('Active', { exact: true }).last().boundingBox();
  const longValueBox = await page
    .getByText(/°\sN, /)
    .last()
    .boundingBox();
  expect(shortValueBox!.x).toBe(longValueBox!.x);
});
