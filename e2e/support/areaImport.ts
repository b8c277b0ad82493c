import { expect, type Page } from '@playwright/test';

import { buildKml, buildKmlPolygon, buildPlacemark } from '../../dev/fakes/areaFileFactory';
import type { Position } from '../../src/types/geometry';
import { chooseFile } from './documents';
import { pressButton } from './signIn';

/** The roof survey covers the prison in the sample country. */
export const SURVEY_OUTLINES: Record<string, Position[]> = {
  'North field': [
    [6.085, 49.65],
    [6.105, 49.65],
    [6.1, 49.638],
  ],
  'Roof survey': [
    [6.235, 49.615],
    [6.241, 49.615],
    [6.241, 49.6175],
    [6.238, 49.6175],
    [6.238, 49.619],
    [6.235, 49.619],
  ],
};

async function expandSheet(page: Page): Promise<void> {
  await expect(page.getByRole('button', { name: 'Plan this flight' })).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: 'Show the details' }).hover();
  await page.mouse.down();
  await page.mouse.move(160, 150, { steps: 10 });
  await page.mouse.up();
}

/** Starts a polygon check on the map and imports a KML file with one placemark per outline. */
export async function importKml(
  page: Page,
  outlineByName: Record<string, Position[]>,
): Promise<void> {
  const placemarks = Object.entries(outlineByName).map(([name, outline]) =>
    buildPlacemark(name, buildKmlPolygon(outline)),
  );
  const file = {
    name: 'Spring survey.KML',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(buildKml(...placemarks)),
  };
  await pressButton(page, 'Draw an area');
  await expandSheet(page);
  await chooseFile(page, file, 'Import a KML or GeoJSON file');
}
