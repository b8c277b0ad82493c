import { once } from 'node:events';
import { createServer } from 'node:net';

import { getInboxPort, getSmtpPort } from '../mail-catcher/ports';
import { ScriptError } from './script';

export const LOOPBACK_HOST = '127.0.0.1';

const MAX_PORT = 65535;

const DEFAULT_PORTS = {
  CLEARWAY_API_PORT: 8000,
  CLEARWAY_PREVIEW_PORT: 8081,
  CLEARWAY_E2E_API_PORT: 8100,
  CLEARWAY_E2E_PREVIEW_PORT: 8181,
};

type PortVariable = keyof typeof DEFAULT_PORTS;

export function getPort(variable: PortVariable): number {
  const value = process.env[variable];
  if (!value) return DEFAULT_PORTS[variable];

  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new ScriptError(`${variable}=${value} is not a port number from 1 to ${MAX_PORT}.`);
  }
  return port;
}

export function formatLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Checks the ports of the API, the mail catcher and the preview. */
export async function assertPortsAvailable(
  apiVariable: PortVariable,
  previewVariable: PortVariable,
): Promise<void> {
  const apiPort = getPort(apiVariable);
  for (const port of [apiPort, getSmtpPort(apiPort), getInboxPort(apiPort)]) {
    await assertPortAvailable(port, apiVariable);
  }
  await assertPortAvailable(getPort(previewVariable), previewVariable);
}

async function assertPortAvailable(port: number, variable: PortVariable): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port, LOOPBACK_HOST), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new ScriptError(
      `Port ${port} is not available (${code}). Stop the process that uses it or set ${variable}.`,
    );
  }
  await once(server.close(), 'close');
}
