import { cpSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

const MODULES = join(__dirname, '../node_modules');
const LITERT = join(MODULES, '@litertjs/core/wasm');

/** Puts the drawing and reading engines beside the web app, so that it loads them from nobody else. */
export function preparePublicFolder(folder: string) {
  cpSync(join(MODULES, 'canvaskit-wasm/bin/full/canvaskit.wasm'), join(folder, 'canvaskit.wasm'));
  for (const file of readdirSync(LITERT)) {
    if (/^litert_wasm_(compat_)?internal\./.test(file))
      cpSync(join(LITERT, file), join(folder, 'litert', file));
  }
}
