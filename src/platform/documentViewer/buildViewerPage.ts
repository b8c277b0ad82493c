import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { COLORS, RADII_PX } from '../../constants/theme';

const STYLES = `
  body { margin: 0; padding: 16px 20px 4px; background: ${COLORS.backgroundDeep}; }
  figure { margin: 0; }
  canvas, img { display: block; width: 100%; border-radius: ${RADII_PX.badge}px; background: white; }
  figcaption {
    padding: 8px 0 14px;
    color: ${COLORS.textTertiary};
    font: 12px ui-monospace, monospace;
    text-align: center;
  }
`;

function bundleScript(): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'page', 'main.ts')],
    bundle: true,
    format: 'esm',
    minify: true,
    target: 'es2022',
    write: false,
  });
  return outputFiles.map((outputFile) => outputFile.text).join('');
}

/** Runs in Node. Writes one self-contained page, whose policy allows no request or other script. */
export function buildViewerPage(): void {
  const script = bundleScript();
  const contentSecurityPolicy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}' 'wasm-unsafe-eval'`,
    "style-src 'unsafe-inline'",
    'img-src data:',
    'font-src data:',
  ].join('; ');
  const html = `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=6">
<style>${STYLES}</style>
<script type="module">${script}</script>
`;

  const outputDirectory = path.join(__dirname, 'dist');
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, 'viewer.html'), html);
}
