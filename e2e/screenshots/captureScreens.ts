import { type Page, test } from '@playwright/test';

import { SMALL_VIEWPORT } from '../support/layout';

/** Sheets and the map camera report no end of their movement to the page. */
const SETTLE_DURATION_MS = 700;

export async function saveScreenshot(
  page: Page,
  directoryName: string,
  name: string,
): Promise<void> {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.screenshot({ path: `screenshots/${directoryName}/${name}.png` });
}

/** Captures each screen as it is reached, and again in German on the smallest supported phone. */
export function captureScreens(screens: Record<string, (page: Page) => Promise<void>>): void {
  for (const [name, reachScreen] of Object.entries(screens)) {
    test(name, async ({ page }) => {
      await reachScreen(page);
      await saveScreenshot(page, '390-en', name);

      await page.setViewportSize(SMALL_VIEWPORT);
      await page.evaluate(() => window.clearwayPreview.setLanguagePreference('de'));
      await saveScreenshot(page, '320-de', name);
    });
  }
}
