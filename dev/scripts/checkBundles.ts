import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from './commands';
import { createExpoCommand } from './expo';
import { PHONE_ROOT, REPOSITORY_ROOT } from './paths';
import { runScript, ScriptError } from './script';

/** NativeWind's compiled rule for a class that the app uses. */
const COMPILED_STYLE_PATTERN = /injectData\)\(\{.*"bg-background":/;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

function readJson<T>(filePath: string): T {
  return JSON.parse(readFileSync(filePath, 'utf8')) as T;
}

/** Returns the paths of the exported iOS and Android bundles. */
async function exportBundles(projectRoot: string): Promise<string[]> {
  const project = { root: projectRoot, apiUrl: 'https://clearway.example.org' };
  // Hermes ships no bytecode compiler for Linux on Arm.
  await runCommand(createExpoCommand(project, ['export', '--source-maps', '--no-bytecode']));

  const outputDirectory = path.join(projectRoot, 'dist');
  const { ios, android } = readJson<ExportMetadata>(
    path.join(outputDirectory, 'metadata.json'),
  ).fileMetadata;
  return [ios, android].map(({ bundle }) => path.join(outputDirectory, bundle));
}

function listDevModules(projectRoot: string, bundlePath: string): string[] {
  const sourceMap = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  return sourceMap.sources
    .map((source) => path.relative(REPOSITORY_ROOT, path.join(projectRoot, source)))
    .filter((modulePath) => modulePath.startsWith('dev/'));
}

/** An export succeeds even when NativeWind emits no styles, which only a phone would show. */
function assertStylesCompiled(bundlePath: string): void {
  if (!COMPILED_STYLE_PATTERN.test(readFileSync(bundlePath, 'utf8'))) {
    throw new ScriptError(`${bundlePath} contains no NativeWind styles`);
  }
}

runScript(async () => {
  for (const bundlePath of await exportBundles(REPOSITORY_ROOT)) {
    assertStylesCompiled(bundlePath);
    const devModules = listDevModules(REPOSITORY_ROOT, bundlePath);
    if (devModules.length > 0) {
      throw new ScriptError(`${bundlePath} contains development code: ${devModules.join(', ')}`);
    }
  }

  for (const bundlePath of await exportBundles(PHONE_ROOT)) {
    assertStylesCompiled(bundlePath);
    // This entry point is under dev/, which makes it the positive control of the check above.
    if (!listDevModules(PHONE_ROOT, bundlePath).includes('dev/phone/index.tsx')) {
      throw new ScriptError(`${bundlePath}.map does not list dev/phone/index.tsx`);
    }
  }
  console.log('Both entry points bundle, and the production bundles contain nothing from dev/.');
});
