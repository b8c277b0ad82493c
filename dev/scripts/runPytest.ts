import { runCommand } from './commands';
import { createPythonCommand } from './python';
import { runScript } from './script';
import { assertDatabaseReachable } from './server';

// The server's own configuration knows nothing of dev/, so its test paths are extended here.
const PYTEST_ARGS = [
  '--config-file=server/pyproject.toml',
  '--rootdir=.',
  '--numprocesses=auto',
  // Keeps the tests that share a fault scenario in one process.
  '--dist=loadgroup',
  '--override-ini=testpaths=server/tests dev/server/tests dev/deployment/tests',
];

runScript(async () => {
  assertDatabaseReachable();
  await runCommand(createPythonCommand('pytest', [...PYTEST_ARGS, ...process.argv.slice(2)]));
});
