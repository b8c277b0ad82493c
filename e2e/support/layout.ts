import type { Locator } from '@playwright/test';

/** The smallest supported phone. */
export const SMALL_VIEWPORT = { width: 320, height: 568 };

export function getRect(locator: Locator): Promise<DOMRect> {
  return locator.evaluate((element) => element.getBoundingClientRect().toJSON() as DOMRect);
}

/** Negative when the elements overlap. */
export async function getVerticalGapPx(upper: Locator, lower: Locator): Promise<number> {
  return (await getRect(lower)).top - (await getRect(upper)).bottom;
}
