import { existsSync } from 'node:fs';
import path from 'node:path';

import { ScriptError } from './script';

// The headless shell comes first, because it starts no browser interface for each test.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromiumPath(): string {
  const configuredPath = process.env.CLEARWAY_CHROMIUM_PATH;
  if (configuredPath) {
    if (existsSync(configuredPath)) return configuredPath;
    throw new ScriptError(`CLEARWAY_CHROMIUM_PATH=${configuredPath} does not exist.`);
  }

  const searchPath: string = process.env.PATH ?? '';
  const executablePath = searchPath
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (executablePath) return executablePath;
  throw new ScriptError('No Chromium on PATH. Install it or set CLEARWAY_CHROMIUM_PATH.');
}
