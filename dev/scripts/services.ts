import { setTimeout as sleep } from 'node:timers/promises';

import { type Command, describeExit, spawnCommand } from './commands';

const STOP_SIGNALS = ['SIGHUP', 'SIGINT', 'SIGTERM'];
const POLL_INTERVAL_MS = 200;

export interface Service {
  command: Command;
  /** Responds with a 2xx status once the service is usable. */
  readinessUrl: string;
}

/** Starts `services` in order. A stop signal or the exit of any service stops them all. */
export async function runServices(
  services: Service[],
  onReady: () => Promise<void>,
): Promise<void> {
  const shutdown = new AbortController();
  for (const signalName of STOP_SIGNALS) process.on(signalName, () => shutdown.abort());

  for (const service of services) {
    startService(service.command, shutdown);
    await waitUntilReady(service.readinessUrl, shutdown.signal);
    if (shutdown.signal.aborted) return;
  }
  await onReady().catch((error: unknown) => {
    shutdown.abort();
    throw error;
  });
}

function startService(command: Command, shutdown: AbortController): void {
  const child = spawnCommand(command);
  shutdown.signal.addEventListener('abort', () => child.kill());
  child.on('exit', () => {
    if (shutdown.signal.aborted) return;
    console.error(describeExit(command, child));
    process.exitCode = 1;
    shutdown.abort();
  });
}

async function waitUntilReady(url: string, signal: AbortSignal): Promise<void> {
  while (!signal.aborted && !(await isResponding(url, signal))) await sleep(POLL_INTERVAL_MS);
}

async function isResponding(url: string, signal: AbortSignal): Promise<boolean> {
  try {
    const response = await fetch(url, { signal });
    return response.ok;
  } catch {
    return false;
  }
}
