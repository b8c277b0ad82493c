import { createTypeScriptCommand, runCommand } from './commands';

export async function generateChartData(): Promise<void> {
  await runCommand(createTypeScriptCommand('dev/preview/generateChartData.ts', []));
}
