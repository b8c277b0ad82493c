import { createMailCatcherService } from './mailCatcher';
import { getPort, LOOPBACK_HOST } from './ports';
import { runPreview } from './preview';
import { runScript } from './script';
import { assertDatabaseReachable, createServerService } from './server';

runScript(async () => {
  assertDatabaseReachable();
  const apiPort = getPort('CLEARWAY_API_PORT');
  await runPreview(apiPort, [
    createMailCatcherService(apiPort),
    createServerService(LOOPBACK_HOST, apiPort),
  ]);
});
