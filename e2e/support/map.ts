import { expect, type Locator, type Page } from '@playwright/test';

import type { DeviceState } from '../../dev/fakes/simulatedDevice';
import { HEIGHT_STEPS_M } from '../../src/domain/flight/heightSteps';
import type { Bounds, Position } from '../../src/types/geometry';
import { launchApp } from './device';

const SLIDER_THUMB_SIZE_PX = 20;
const HOUR_CELL_COUNT = 24;

/** Positions in the sample country. */
export const POSITIONS = {
  prison: [6.2378, 49.6168],
  helicopterRoute: [5.93, 49.93],
  endedCyclingRace: [6.1, 49.75],
  heliportOuterRing: [6.1007, 49.6255],
  microlightField: [6.2414, 49.7908],
  craneInHeliport: [6.0905, 49.6205],
} satisfies Record<string, Position>;

export async function openMap(page: Page, deviceState?: Partial<DeviceState>): Promise<void> {
  await launchApp(page, deviceState);
  await expect(getMapShapes(page).first()).toBeAttached();
}

export function getMapShapes(page: Page): Locator {
  return page.locator('[data-shape-key]');
}

export async function showBounds(page: Page, bounds: Bounds): Promise<void> {
  await page.evaluate((value) => window.clearwayPreview.showBounds(value), bounds);
}

function projectPosition(page: Page, position: Position): Promise<{ x: number; y: number }> {
  return page.evaluate((value) => window.clearwayPreview.projectPosition(value), position);
}

export async function tapMap(page: Page, position: Position): Promise<void> {
  const { x, y } = await projectPosition(page, position);
  await page.mouse.click(x, y);
}

export async function longPressMap(page: Page, position: Position): Promise<void> {
  const { x, y } = await projectPosition(page, position);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect(page.getByRole('radio', { name: 'Circle' })).toBeVisible();
  await page.mouse.up();
}

export async function dragOnMap(page: Page, origin: Position, target: Position): Promise<void> {
  const start = await projectPosition(page, origin);
  const end = await projectPosition(page, target);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 5 });
  await page.mouse.up();
}

export async function drawPolygon(page: Page, vertices: Position[]): Promise<void> {
  await page.getByRole('button', { name: 'Draw an area' }).click();
  await expect(page.getByRole('heading', { name: 'Draw your area' })).toBeVisible();
  for (const vertex of vertices) await tapMap(page, vertex);
}

export async function typeSearchQuery(page: Page, query: string): Promise<void> {
  await page.getByRole('button', { name: 'Search zones or coordinates' }).click();
  await page.getByRole('searchbox').fill(query);
}

export async function checkPosition(page: Page, [longitude, latitude]: Position): Promise<void> {
  await typeSearchQuery(page, `${latitude}, ${longitude}`);
  await page.getByRole('button', { name: 'Check a flight here' }).click();
}

/** Taps the cell of the hour strip that starts in `hour` of the page's time zone. */
export async function selectTakeOffHour(page: Page, hour: number): Promise<void> {
  const strip = page.getByRole('slider', { name: 'Take-off hour' });
  const { widthPx, currentHour } = await strip.evaluate((element) => ({
    widthPx: element.clientWidth,
    currentHour: new Date().getHours(),
  }));
  const cellIndex = (hour - currentHour + HOUR_CELL_COUNT) % HOUR_CELL_COUNT;
  await strip.click({ position: { x: ((cellIndex + 0.5) / HOUR_CELL_COUNT) * widthPx, y: 12 } });
}

export async function setMaxHeight(page: Page, heightM: number): Promise<void> {
  const slider = page.getByRole('slider', { name: 'Max height' });
  const share = HEIGHT_STEPS_M.indexOf(heightM) / (HEIGHT_STEPS_M.length - 1);
  await slider.hover();
  const box = await slider.boundingBox();
  if (box === null) throw new Error('The height slider has no bounding box');
  await page.mouse.down();
  await page.mouse.move(
    box.x + SLIDER_THUMB_SIZE_PX / 2 + share * (box.width - SLIDER_THUMB_SIZE_PX),
    box.y + box.height / 2,
    { steps: 3 },
  );
  await page.mouse.up();
  await expect(slider).toHaveAttribute('aria-valuetext', `${heightM} m`);
}
