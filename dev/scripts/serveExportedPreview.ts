import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { generateChartData } from './chartData';
import { runCommand } from './commands';
import { E2E_API_URL, E2E_PREVIEW_PORT, E2E_RUN_NAME } from './e2eEnvironment';
import { createExpoCommand } from './expo';
import { PREVIEW_ROOT } from './paths';
import { LOOPBACK_HOST } from './ports';
import { runScript } from './script';

runScript(async () => {
  const outputDirectory = path.join(PREVIEW_ROOT, 'dist', E2E_RUN_NAME);
  const exportArgs = ['export', '--platform', 'web', '--output-dir', outputDirectory];

  await generateChartData();
  await runCommand(createExpoCommand({ root: PREVIEW_ROOT, apiUrl: E2E_API_URL }, exportArgs));
  createServer(sirv(outputDirectory)).listen(E2E_PREVIEW_PORT, LOOPBACK_HOST);
});
