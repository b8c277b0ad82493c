import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { openTab, pressButton } from './signIn';

/** Opens the user's only upcoming plan, which has the default purpose. */
export async function openUpcomingPlan(page: Page): Promise<void> {
  await openTab(page, 'Plans');
  await pressButton(page, /Roof inspection/);
}

export async function openFlightPass(page: Page): Promise<void> {
  await openUpcomingPlan(page);
  await pressButton(page, /^Flight pass/);
}

/** The preview downloads the HTML from which a phone prints the PDF. */
export async function downloadPassHtml(page: Page): Promise<string> {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Share as PDF');
  const download = await downloadPromise;
  return readFile(await download.path(), 'utf8');
}
