import { findChromiumPath } from './chromium';
import { runCommand } from './commands';
import { assertPortsAvailable } from './ports';
import { runScript } from './script';
import { assertDatabaseReachable } from './server';

runScript(async () => {
  const chromiumPath = findChromiumPath();
  assertDatabaseReachable();
  await assertPortsAvailable('CLEARWAY_E2E_API_PORT', 'CLEARWAY_E2E_PREVIEW_PORT');

  await runCommand({
    name: 'playwright',
    executable: process.execPath,
    args: [require.resolve('@playwright/test/cli'), 'test', ...process.argv.slice(2)],
    env: { CLEARWAY_CHROMIUM_PATH: chromiumPath },
  });
});
