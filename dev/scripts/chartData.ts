import path from 'node:path';

import { runCommand } from './commands';
import { PREVIEW_ROOT } from './paths';

export async function generateChartData(): Promise<void> {
  await runCommand({
    name: 'generateChartData.ts',
    executable: process.execPath,
    args: ['--import', 'tsx', path.join(PREVIEW_ROOT, 'generateChartData.ts')],
  });
}
