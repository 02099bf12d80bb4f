import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

export type Runtime = 'hermes' | 'node';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

const HERMES_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermes',
  linux: 'linux64-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

/** The Hermes command line has `print` and no `console`. */
const HERMES_PRELUDE = 'var console = { log: print };\n';

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

function bundleScript(entryPath: string): string {
  const { outputFiles } = buildSync({
    absWorkingDir: PROJECT_ROOT,
    entryPoints: [entryPath],
    tsconfig: 'tsconfig.json',
    bundle: true,
    format: 'iife',
    target: 'es2016',
    write: false,
  });

  // Hermes 0.12 has no classes, and it scopes `let` and `const` like `var`.
  const transformed = transformSync(outputFiles.map((file) => file.text).join(''), {
    cwd: PROJECT_ROOT,
    babelrc: false,
    configFile: false,
    compact: false,
    plugins: [
      ['@babel/plugin-transform-classes', { loose: true }],
      '@babel/plugin-transform-block-scoping',
    ],
  });
  if (!transformed?.code) throw new Error(`Babel produced no code for entryPath ${entryPath}`);
  return transformed.code;
}

function getHermesPath(): string {
  const binary = HERMES_BINARIES[process.platform];
  if (!binary) throw new Error(`hermes-engine-cli has no binary for platform ${process.platform}`);
  return path.join(PROJECT_ROOT, 'node_modules/hermes-engine-cli', binary);
}

/**
 * Bundles the TypeScript file at `entryPath` (absolute, or relative to the project root), runs it
 * on `runtime` and returns what it wrote with `console.log`. Throws if the script throws.
 */
export function runScript(entryPath: string, runtime: Runtime): string {
  const bundle = bundleScript(entryPath);
  const { executable, flags, prelude } =
    runtime === 'hermes'
      ? { executable: getHermesPath(), flags: ['-O', '-w'], prelude: HERMES_PRELUDE }
      : { executable: process.execPath, flags: [], prelude: '' };

  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'boltlings-script-'));
  try {
    const bundlePath = path.join(outputDirectory, 'bundle.js');
    writeFileSync(bundlePath, `'use strict';\n${prelude}${bundle}`);
    return execFileSync(executable, [...flags, bundlePath], {
      encoding: 'utf8',
      maxBuffer: MAX_OUTPUT_BYTES,
    });
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
