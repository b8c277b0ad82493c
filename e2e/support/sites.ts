import type { Page } from '@playwright/test';

import type { Position } from '../../src/types/geometry';
import { checkPosition } from './map';
import { fillField, openTab, pressButton } from './signIn';

/** Starts on the map, and stops before the dialog is confirmed. */
export async function fillNewSite(page: Page, position: Position, name: string): Promise<void> {
  await checkPosition(page, position);
  await pressButton(page, 'Save this site');
  await fillField(page, 'Site name', name);
}

export async function openSavedSites(page: Page): Promise<void> {
  await openTab(page, 'Profile');
  await pressButton(page, /Saved sites/);
}
