import { generateChartData } from './chartData';
import { createMetroService } from './expo';
import { PREVIEW_ROOT } from './paths';
import { assertPortsAvailable, formatLoopbackUrl, getPort } from './ports';
import { printReadyMessage } from './readyMessage';
import { runServices, type Service } from './services';

/** Starts `apiServices`, which serve the API on `apiPort`, and then the browser preview. */
export async function runPreview(apiPort: number, apiServices: Service[]): Promise<void> {
  await assertPortsAvailable('CLEARWAY_API_PORT', 'CLEARWAY_PREVIEW_PORT');
  await generateChartData();

  const previewPort = getPort('CLEARWAY_PREVIEW_PORT');
  const apiUrl = formatLoopbackUrl(apiPort);
  const metro = createMetroService({ root: PREVIEW_ROOT, apiUrl }, previewPort, ['--localhost']);
  const message = `Clearway is running at ${formatLoopbackUrl(previewPort)} with its API at ${apiUrl}`;
  await runServices([...apiServices, metro], () => printReadyMessage(apiPort, message));
}
