import { spawn } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

import { PREVIEW_URL } from '../../dev/ports';

const POLL_INTERVAL_MS = 500;

function isPreviewReachable(): Promise<boolean> {
  return fetch(PREVIEW_URL).then(
    () => true,
    () => false,
  );
}

/** Reuses a running preview server, or starts one that stops when this process exits. */
export async function ensurePreviewServer(): Promise<void> {
  if (await isPreviewReachable()) {
    return;
  }
  const scriptPath = require.resolve('../../dev/startPreview');
  const server = spawn(process.execPath, ['--import', 'tsx', scriptPath], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  server.unref();
  process.on('exit', () => server.kill());

  while (!(await isPreviewReachable())) {
    if (server.exitCode !== null) {
      throw new Error(`The preview server exited with code ${server.exitCode}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
