import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Command } from './commands';
import { REPOSITORY_ROOT } from './paths';
import { ScriptError } from './script';

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock';

/** Returns the absolute path of the interpreter in the server's virtual environment. */
export function getPythonPath(): string {
  const pythonPath = path.join(REPOSITORY_ROOT, 'server/.venv/bin/python');
  if (!existsSync(pythonPath)) {
    throw new ScriptError(`No virtual environment at server/.venv. Run: ${INSTALL_COMMAND}`);
  }
  return pythonPath;
}

export function createPythonCommand(moduleName: string, args: string[]): Command {
  return { name: moduleName, executable: getPythonPath(), args: ['-m', moduleName, ...args] };
}
