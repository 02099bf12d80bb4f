import { cpSync } from 'node:fs';
import path from 'node:path';

import { PREVIEW_PORT, PREVIEW_URL } from './ports';
import { startExpo } from './startExpo';

cpSync(
  require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  path.join(__dirname, 'public', 'canvaskit.wasm'),
);

console.log(`Browser preview, as a fresh install: ${PREVIEW_URL}`);
console.log(`Browser preview, with a sample family: ${PREVIEW_URL}/?sample`);
console.log(`TV preview, driven by the arrow keys: ${PREVIEW_URL}/tv`);
startExpo([__dirname, '--web', '--localhost', '--port', String(PREVIEW_PORT)]);
