import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { COLORS } from '../../src/constants/theme';
import { findChromiumPath } from './chromium';
import { REPOSITORY_ROOT } from './paths';
import { runScript } from './script';

const ASSETS_DIRECTORY = path.join(REPOSITORY_ROOT, 'assets');
const ICON_BACKGROUND = `linear-gradient(${COLORS.surfaceRaised}, ${COLORS.backgroundDeep})`;

const DEFAULT_IMAGE = { sizePx: 1024, color: COLORS.accent, background: 'transparent' };

const IMAGES = [
  { ...DEFAULT_IMAGE, fileName: 'icon.png', logoSizePx: 740, background: ICON_BACKGROUND },
  // Android may crop an adaptive icon to a circle of 61% of its width.
  { ...DEFAULT_IMAGE, fileName: 'adaptive-icon.png', logoSizePx: 500 },
  { ...DEFAULT_IMAGE, fileName: 'splash.png', logoSizePx: 1024 },
  {
    ...DEFAULT_IMAGE,
    fileName: 'notification-icon.png',
    sizePx: 96,
    logoSizePx: 96,
    color: 'white',
  },
];

runScript(async () => {
  const logoSvg = await readFile(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage();
    for (const { fileName, sizePx, logoSizePx, color, background } of IMAGES) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(`
        <style>
          body { display: grid; place-items: center; height: 100vh; margin: 0; }
          body { background: ${background}; }
          svg { width: ${logoSizePx}px; color: ${color}; }
        </style>
        ${logoSvg}`);
      await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
});
