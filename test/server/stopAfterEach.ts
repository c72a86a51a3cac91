interface Stoppable {
  stop(): unknown;
}

/** Returns a function that takes whatever a test starts, and stops it when the test ends. */
export function stopAfterEach() {
  const started: Stoppable[] = [];
  afterEach(async () => {
    while (started.length > 0) await started.pop().stop();
  });
  return async <Thing extends Stoppable>(starting: Promise<Thing>) => {
    started.push(await starting);
    return starting;
  };
}
