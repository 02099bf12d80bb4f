import { spawn } from 'node:child_process';

/** Runs a TypeScript entry point with `environment` as its only variables. */
export function startProcess(entryPath: string, environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: { NODE_ENV: 'production', ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => {
      output += chunk;
    });
  }
  const exited = new Promise<{ exitCode: number | null; output: string }>((resolve) => {
    child.on('close', (exitCode) => resolve({ exitCode, output }));
  });

  /** Resolves with the first match of `pattern` in the output so far or to come. */
  function waitForOutput(pattern: RegExp): Promise<string> {
    return new Promise((resolve, reject) => {
      function checkOutput() {
        const match = output.match(pattern);
        if (match) {
          resolve(match[0]);
        }
      }
      checkOutput();
      child.stdout.on('data', checkOutput);
      void exited.then(() => reject(new Error(`no match of ${pattern} in:\n${output}`)));
    });
  }

  return {
    waitForOutput,
    waitForUrl: () => waitForOutput(/http:\/\/[^\s"]+/),
    waitForExit: () => exited,
    stopProcess() {
      child.kill('SIGTERM');
      return exited;
    },
  };
}
