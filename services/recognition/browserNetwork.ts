import { Asset } from 'expo-asset';
import bundledModel from '@/assets/model/ink.tflite';
import type { WorkerReply, WorkerRequest } from './browserNetworkWorker';
import type { InkNetwork } from './InkNetwork';
import { createLazyNetwork } from './lazyNetwork';

/** A failure ends the worker, since the next attempt starts a new one. */
function ask(worker: Worker, request: WorkerRequest): Promise<Float32Array> {
  return new Promise((resolve, reject) => {
    const fail = (reason: string) => {
      worker.terminate();
      reject(new Error(`The handwriting model could not run: ${reason}`));
    };
    worker.onmessage = ({ data }: MessageEvent<WorkerReply>) =>
      'scores' in data ? resolve(data.scores) : fail(data.failure);
    worker.onerror = ({ message }) => fail(message ?? 'its worker did not load');
    worker.postMessage(request);
  });
}

/** LiteRT computes on the thread that calls it, so it runs in a worker, away from the pen. */
export function createBrowserNetwork(): InkNetwork {
  return createLazyNetwork(async () => {
    // Metro finds the worker's entry point by this exact form.
    const worker = new Worker(new URL('./browserNetworkWorker', location.href));
    await ask(worker, { modelUrl: Asset.fromModule(bundledModel).uri });
    return (window) => ask(worker, { window });
  });
}
