import { spawn } from 'node:child_process';

import { API_URL } from './ports';

/** Runs `expo start` without network access, telemetry or a desktop, and exits with its status. */
export function startExpo(expoArguments: readonly string[]): void {
  const expoProcess = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', ...expoArguments],
    {
      stdio: 'inherit',
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
        EXPO_NO_METRO_LAZY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_PUBLIC_API_URL: API_URL,
        ...process.env,
      },
    },
  );
  expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  process.on('SIGTERM', () => expoProcess.kill());
}
