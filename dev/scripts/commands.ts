import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

import { REPOSITORY_ROOT } from './paths';
import { ScriptError } from './script';

export interface Command {
  /** Identifies the command in error messages. */
  name: string;
  executable: string;
  args: string[];
  /** Defaults to the repository root. */
  cwd?: string;
  /** Added to the environment of the current process. */
  env?: Record<string, string>;
}

/** `scriptPath` is relative to the repository root. */
export function createTypeScriptCommand(scriptPath: string, args: string[]): Command {
  return {
    name: scriptPath,
    executable: process.execPath,
    args: ['--import', 'tsx', scriptPath, ...args],
  };
}

export function spawnCommand(command: Command): ChildProcess {
  return spawn(command.executable, command.args, {
    cwd: command.cwd ?? REPOSITORY_ROOT,
    env: { ...process.env, ...command.env },
    stdio: 'inherit',
  });
}

export function describeExit(command: Command, child: ChildProcess): string {
  const cause = child.signalCode ? `signal ${child.signalCode}` : `code ${child.exitCode}`;
  return `${command.name} exited with ${cause}`;
}

export async function runCommand(command: Command): Promise<void> {
  const child = spawnCommand(command);
  await once(child, 'exit');
  if (child.exitCode !== 0) throw new ScriptError(describeExit(command, child));
}
