import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { ScriptError } from '../scripts/script';

const CASES_FILE_NAME = 'cases.json';

/** Returns the sorted absolute paths of every cases.json at or under `directory`. */
export function findCaseFiles(directory: string): string[] {
  // npm runs a script in the repository root and passes the caller's directory as INIT_CWD.
  const root = path.resolve(process.env.INIT_CWD ?? '.', directory);
  if (!statSync(root, { throwIfNoEntry: false })?.isDirectory()) {
    throw new ScriptError(`${root} is not a directory`);
  }
  const casesPaths = readdirSync(root, { encoding: 'utf8', recursive: true })
    .filter((entry) => path.basename(entry) === CASES_FILE_NAME)
    .map((entry) => path.join(root, entry))
    .sort();
  if (casesPaths.length === 0) throw new ScriptError(`No ${CASES_FILE_NAME} at or under ${root}`);
  return casesPaths;
}
