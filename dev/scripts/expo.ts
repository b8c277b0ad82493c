import type { Command } from './commands';
import { formatLoopbackUrl } from './ports';
import type { Service } from './services';

// Without these, Expo CLI contacts Expo's servers and downloads React Native DevTools.
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

interface ExpoProject {
  root: string;
  apiUrl: string;
}

export function createExpoCommand(project: ExpoProject, args: string[]): Command {
  return {
    name: `expo ${args[0]}`,
    executable: process.execPath,
    args: [require.resolve('expo/bin/cli'), ...args],
    // NativeWind omits all native styles unless the working directory is the project root.
    cwd: project.root,
    env: { ...OFFLINE_ENVIRONMENT, EXPO_PUBLIC_API_URL: project.apiUrl },
  };
}

export function createMetroService(project: ExpoProject, port: number, args: string[]): Service {
  return {
    command: createExpoCommand(project, ['start', '--port', String(port), ...args]),
    readinessUrl: `${formatLoopbackUrl(port)}/status`,
  };
}
