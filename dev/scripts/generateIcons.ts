import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { COLORS } from '../../src/constants/theme';
import { findChromiumPath } from './chromium';
import { REPOSITORY_ROOT } from './paths';
import { runScript } from './script';

const ASSETS_DIRECTORY = path.join(REPOSITORY_ROOT, 'assets');
const IMAGE_SIZE_PX = 1024;
const ICON_BACKGROUND = `linear-gradient(${COLORS.surfaceRaised}, ${COLORS.backgroundDeep})`;

const IMAGES = [
  { fileName: 'icon.png', logoSizePx: 740, background: ICON_BACKGROUND },
  // Android may crop an adaptive icon to a circle of 61% of its width.
  { fileName: 'adaptive-icon.png', logoSizePx: 500, background: 'transparent' },
  { fileName: 'splash.png', logoSizePx: IMAGE_SIZE_PX, background: 'transparent' },
];

runScript(async () => {
  const logoSvg = await readFile(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage({
      viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX },
    });
    for (const { fileName, logoSizePx, background } of IMAGES) {
      await page.setContent(`
        <style>
          body { display: grid; place-items: center; height: 100vh; margin: 0; }
          body { background: ${background}; }
          svg { width: ${logoSizePx}px; }
        </style>
        ${logoSvg}`);
      await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
});
