import { spawnSync } from 'node:child_process';
import path from 'node:path';

import type { Zone } from '../../src/types/api';
import { getPythonPath } from '../scripts/python';
import type { FeedCase, Outcome } from './feedCase';
import type { RecordReport } from './skippedRecord';

/** The output of server_check.py. */
interface ServerReport extends RecordReport {
  now: string;
  zones: Zone[];
  results: { feedCase: FeedCase; serverOutcome: Outcome }[];
}

/** Parses the feed of `casesPath` and runs its cases, both with the server's code. */
export function runServerCheck(casesPath: string): ServerReport | { error: string } {
  const scriptPath = path.join(__dirname, 'server_check.py');
  const { error, status, signal, stdout, stderr } = spawnSync(
    getPythonPath(),
    [scriptPath, casesPath],
    { encoding: 'utf8', maxBuffer: Infinity },
  );
  if (error) throw error;
  if (status !== 0) return { error: stderr.trim() || `${scriptPath} exited with signal ${signal}` };
  return JSON.parse(stdout) as ServerReport;
}
