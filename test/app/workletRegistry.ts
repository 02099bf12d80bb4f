import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { transformFileSync } from '@babel/core';

type InitData = { code: string; location: string };

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
/** The Babel plugin names each worklet after its file and its position in that file. */
const WORKLET_NAME_PATTERN = /(?<=^function |code: "function )\w+/g;
const WORKLET_SOURCE_PATTERN = /'worklet'|react-native-(reanimated|gesture-handler|worklets)/;

/** The modules in the subdirectories of `src/` and `tv/` that can declare a worklet. */
export const MODULE_PATHS = ['src', 'tv']
  .map((name) => path.join(ROOT_DIRECTORY, name))
  .flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((filePath) => /^\w[^.]*\/[^.]+\.tsx?$/.test(filePath))
      .map((filePath) => path.join(directory, filePath)),
  )
  .filter((modulePath) => WORKLET_SOURCE_PATTERN.test(readFileSync(modulePath, 'utf8')));

export const createdWorkletNames = new Set<string>();
const pendingWorklets: Record<string, unknown>[] = [];

// The plugin assigns `__initData` to each worklet, so this setter observes the unexported and inline
// ones too. It must be defined before any module of the app is imported.
// eslint-disable-next-line no-extend-native
Object.defineProperty(Function.prototype, '__initData', {
  set(initData: InitData) {
    Object.defineProperty(this, '__initData', { value: initData, writable: true });
    if (MODULE_PATHS.includes(initData.location)) {
      const name = String(initData.code.match(WORKLET_NAME_PATTERN));
      createdWorkletNames.add(name);
      pendingWorklets.push({ [name]: this });
    }
  },
});

/** Returns the app's worklets created since the previous call, each under its name. */
export function takeCreatedWorklets(): Record<string, unknown>[] {
  return pendingWorklets.splice(0);
}

export function listDeclaredWorkletNames(): string[] {
  return MODULE_PATHS.flatMap((modulePath) => {
    const result = transformFileSync(modulePath, {
      configFile: false,
      parserOpts: { plugins: modulePath.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code?.match(WORKLET_NAME_PATTERN) ?? [];
  });
}
