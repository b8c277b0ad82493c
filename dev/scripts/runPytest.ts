import { runCommand } from './commands';
import { createPythonCommand } from './python';
import { runScript } from './script';
import { assertDatabaseReachable } from './server';

const TEST_DIRECTORIES = ['server/tests', 'dev/server/tests'];

runScript(async () => {
  assertDatabaseReachable();
  await runCommand(
    createPythonCommand('pytest', [
      '--config-file',
      'server/pyproject.toml',
      ...TEST_DIRECTORIES,
      ...process.argv.slice(2),
    ]),
  );
});
