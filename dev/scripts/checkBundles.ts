import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { runCommand } from './commands';
import { createExpoCommand } from './expo';
import { PHONE_ROOT, REPOSITORY_ROOT } from './paths';
import { runScript, ScriptError } from './script';

const PLATFORMS = ['ios', 'android'] as const;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

async function readJson<T>(filePath: string): Promise<T> {
  return JSON.parse(await readFile(filePath, 'utf8')) as T;
}

async function exportBundles(projectRoot: string): Promise<void> {
  const project = { root: projectRoot, apiUrl: 'https://clearway.example.org' };
  // Hermes ships no bytecode compiler for Linux on Arm.
  await runCommand(createExpoCommand(project, ['export', '--source-maps', '--no-bytecode']));
}

/** Returns the modules under dev/ that the source map of an exported bundle lists. */
async function listDevModules(projectRoot: string, platform: Platform): Promise<string[]> {
  const outputDirectory = path.join(projectRoot, 'dist');
  const metadata = await readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const sourceMap = await readJson<{ sources: string[] }>(`${bundlePath}.map`);
  return sourceMap.sources
    .map((source) => path.relative(REPOSITORY_ROOT, path.join(projectRoot, source)))
    .filter((modulePath) => modulePath.startsWith('dev/'));
}

runScript(async () => {
  await exportBundles(REPOSITORY_ROOT);
  for (const platform of PLATFORMS) {
    const devModules = await listDevModules(REPOSITORY_ROOT, platform);
    if (devModules.length > 0) {
      throw new ScriptError(`The ${platform} production bundle contains ${devModules.join(', ')}`);
    }
  }

  // dev/phone's own entry is under dev/, so it is also the positive control of the check above.
  await exportBundles(PHONE_ROOT);
  for (const platform of PLATFORMS) {
    const devModules = await listDevModules(PHONE_ROOT, platform);
    if (!devModules.includes('dev/phone/index.tsx')) {
      throw new ScriptError(`The ${platform} source map of dev/phone omits dev/phone/index.tsx`);
    }
  }
  console.log('The production bundles contain nothing from dev/, and dev/phone bundles.');
});
