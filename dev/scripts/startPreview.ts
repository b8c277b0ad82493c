import { generateChartData } from './chartData';
import { createMetroService } from './expo';
import { PREVIEW_ROOT } from './paths';
import { assertPortAvailable, formatLoopbackUrl, getPort, LOOPBACK_HOST } from './ports';
import { runScript } from './script';
import { assertDatabaseReachable, createServerService } from './server';
import { runServices } from './services';

runScript(async () => {
  assertDatabaseReachable();
  await assertPortAvailable('CLEARWAY_API_PORT');
  await assertPortAvailable('CLEARWAY_PREVIEW_PORT');
  await generateChartData();

  const apiPort = getPort('CLEARWAY_API_PORT');
  const previewPort = getPort('CLEARWAY_PREVIEW_PORT');
  const apiUrl = formatLoopbackUrl(apiPort);
  await runServices(
    [
      createServerService(LOOPBACK_HOST, apiPort),
      createMetroService({ root: PREVIEW_ROOT, apiUrl }, previewPort, ['--localhost']),
    ],
    `Clearway is running at ${formatLoopbackUrl(previewPort)} with its API at ${apiUrl}`,
  );
});
