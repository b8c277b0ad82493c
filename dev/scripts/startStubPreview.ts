import { createTypeScriptCommand } from './commands';
import { formatLoopbackUrl, getPort } from './ports';
import { runPreview } from './preview';
import { runScript } from './script';
import { SERVER_READINESS_PATH } from './server';

runScript(async () => {
  const apiPort = getPort('CLEARWAY_API_PORT');
  await runPreview(apiPort, [
    {
      command: createTypeScriptCommand('dev/stub-api/main.ts', []),
      readinessUrl: formatLoopbackUrl(apiPort) + SERVER_READINESS_PATH,
    },
  ]);
});
