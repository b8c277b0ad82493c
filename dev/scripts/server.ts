import { spawnSync } from 'node:child_process';

import { REPOSITORY_ROOT } from './paths';
import { formatLoopbackUrl } from './ports';
import { createPythonCommand, getPythonPath } from './python';
import { ScriptError } from './script';
import type { Service } from './services';

/** The development server accepts no connection before its first ingestion has ended. */
export const SERVER_READINESS_PATH = '/country';

export function assertDatabaseReachable(): void {
  const result = spawnSync(getPythonPath(), ['-m', 'dev.server.check_database'], {
    cwd: REPOSITORY_ROOT,
    encoding: 'utf8',
  });
  if (result.status !== 0) throw new ScriptError(result.stderr.trim());
}

export function createServerService(host: string, port: number): Service {
  return {
    command: createPythonCommand('dev.server', ['--host', host, '--port', String(port)]),
    readinessUrl: formatLoopbackUrl(port) + SERVER_READINESS_PATH,
  };
}
