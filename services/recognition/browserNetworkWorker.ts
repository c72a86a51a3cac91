import type { RunWindow } from './InkNetwork';
import { loadLiteRtModel } from './liteRt';

/** The first request names the model. Each is answered before the next is sent. */
export type WorkerRequest = { modelUrl: string } | { window: Float32Array<ArrayBuffer> };
export type WorkerReply = { scores: Float32Array } | { failure: string };

const WASM_FOLDER = '/litert/';

let run: RunWindow;

async function answer(request: WorkerRequest): Promise<WorkerReply> {
  try {
    if ('window' in request) return { scores: await run(request.window) };
    run = await loadLiteRtModel(WASM_FOLDER, request.modelUrl);
    return { scores: new Float32Array() };
  } catch (error) {
    return { failure: String(error) };
  }
}

self.onmessage = async ({ data }: MessageEvent<WorkerRequest>) => {
  self.postMessage(await answer(data));
};
