import { type Page, test } from '@playwright/test';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

/** Sheets and the map camera report no end of their movement to the page. */
const SETTLE_DURATION_MS = 700;

/** Saves `screenshots/WIDTH/NAME.png` for each named way to reach a screen. */
export function captureScreens(screens: Record<string, (page: Page) => Promise<void>>): void {
  for (const viewport of VIEWPORTS) {
    for (const [name, reachScreen] of Object.entries(screens)) {
      test(`${name} at ${viewport.width}`, async ({ page }) => {
        await page.setViewportSize(viewport);
        await reachScreen(page);
        await page.waitForTimeout(SETTLE_DURATION_MS);
        await page.screenshot({ path: `screenshots/${viewport.width}/${name}.png` });
      });
    }
  }
}
