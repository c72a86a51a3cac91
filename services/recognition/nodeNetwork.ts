import { readFileSync } from 'node:fs';
import path from 'node:path';
import { compileFunction } from 'node:vm';
import type { InkNetwork } from './InkNetwork';
import { createLazyNetwork } from './lazyNetwork';
import { loadLiteRtModel } from './liteRt';

const BUNDLED_MODEL = path.join(__dirname, '../../assets/model/ink.tflite');
const WASM_FOLDER = path.join(require.resolve('@litertjs/core/package.json'), '../wasm/');

/** LiteRT's loader expects a Web Worker, where this call leaves `ModuleFactory` on `self`. */
function importScripts(file: string) {
  const source = `${readFileSync(file, 'utf8')}\nreturn ModuleFactory;`;
  const script = compileFunction(source, ['require', '__dirname'], { filename: file });
  Object.assign(globalThis, { ModuleFactory: script(require, WASM_FOLDER) });
}

export function createNodeNetwork(modelFile = BUNDLED_MODEL): InkNetwork {
  return createLazyNetwork(() => {
    Object.assign(globalThis, { self: globalThis, importScripts });
    return loadLiteRtModel(WASM_FOLDER, new Uint8Array(readFileSync(modelFile)));
  });
}
