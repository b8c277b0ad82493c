import { networkInterfaces } from 'node:os';

import { URL_SCHEME } from '../../src/domain/links/deepLink';
import { createMetroService } from './expo';
import { createMailCatcherService } from './mailCatcher';
import { PHONE_ROOT } from './paths';
import { assertPortsAvailable, getPort } from './ports';
import { printReadyMessage } from './readyMessage';
import { runScript, ScriptError } from './script';
import { assertDatabaseReachable, createServerService } from './server';
import { runServices } from './services';

const ALL_INTERFACES_HOST = '0.0.0.0';

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) {
    throw new ScriptError(
      "No local network address. Join the phone's network or set REACT_NATIVE_PACKAGER_HOSTNAME.",
    );
  }
  return lanInterface.address;
}

runScript(async () => {
  assertDatabaseReachable();
  await assertPortsAvailable('CLEARWAY_API_PORT', 'CLEARWAY_PREVIEW_PORT');

  // Expo CLI reads this variable too, so Metro and the API are announced at the same address.
  process.env.REACT_NATIVE_PACKAGER_HOSTNAME ||= findLanAddress();
  const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME;
  const apiPort = getPort('CLEARWAY_API_PORT');
  const metroPort = getPort('CLEARWAY_PREVIEW_PORT');
  const apiUrl = `http://${host}:${apiPort}`;
  const metroArgs = ['--lan', '--dev-client', '--scheme', URL_SCHEME];
  const message = `Open http://${host}:${metroPort} in the development build. Its API is at ${apiUrl}`;
  await runServices(
    [
      createMailCatcherService(apiPort),
      createServerService(ALL_INTERFACES_HOST, apiPort),
      createMetroService({ root: PHONE_ROOT, apiUrl }, metroPort, metroArgs),
    ],
    () => printReadyMessage(apiPort, message),
  );
});
