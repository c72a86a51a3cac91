import type { InkNetwork, RunWindow } from './InkNetwork';

/**
 * Loads the model when it is first needed, and afresh after any failure. Windows run one at a time,
 * because an interpreter has a single set of buffers.
 */
export function createLazyNetwork(load: () => Promise<RunWindow>): InkNetwork {
  let model: RunWindow | undefined;
  let last: Promise<unknown> = Promise.resolve();

  function withModel<T>(work: (run: RunWindow) => Promise<T> | T): Promise<T> {
    const result = last.then(async () => {
      model ??= await load();
      return work(model);
    });
    last = result.catch(() => {
      model = undefined;
    });
    return result;
  }

  return {
    warmUp: () => withModel(() => {}),
    run: (window) => withModel((run) => run(window)),
  };
}
