import { getInboxUrl } from '../mail-catcher/inboxClient';
import { createTypeScriptCommand } from './commands';
import { formatLoopbackUrl } from './ports';
import type { Service } from './services';

export function createMailCatcherService(apiPort: number): Service {
  return {
    command: createTypeScriptCommand('dev/mail-catcher/main.ts', [String(apiPort)]),
    readinessUrl: getInboxUrl(formatLoopbackUrl(apiPort)),
  };
}
