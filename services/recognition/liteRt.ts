import { getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import type { RunWindow } from './InkNetwork';

const ROUTINE_LOG = /^(INFO|WARNING):/;

async function startRuntime(wasmFolder: string) {
  // Emscripten takes its settings from this global, and would look beside the running script.
  const Module = {
    locateFile: (file: string) => wasmFolder + file,
    printErr: (line: string) => ROUTINE_LOG.test(line) || console.error(line),
  };
  Object.assign(globalThis, { Module });
  // The loader always asks for a GPU, which is never used, and warns when there is none.
  const { warn } = console;
  console.warn = () => {};
  try {
    await loadLiteRt(wasmFolder);
  } finally {
    console.warn = warn;
  }
}

/** Loads a model, from its address or bytes, into LiteRT's WebAssembly runtime on this thread. */
export async function loadLiteRtModel(
  wasmFolder: string,
  source: string | Uint8Array
): Promise<RunWindow> {
  await (getGlobalLiteRtPromise() ?? startRuntime(wasmFolder));
  const model = await loadAndCompile(source, { accelerator: 'wasm' });
  const [{ shape }] = model.getInputDetails();
  return async (window) => {
    const input = new Tensor(window, shape);
    const [output] = await model.run(input).finally(() => input.delete());
    const scores = new Float32Array(output.toTypedArray());
    output.delete();
    return scores;
  };
}
