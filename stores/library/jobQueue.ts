interface Job {
  urgency(): number;
  run(): Promise<void>;
}

/** Runs one job at a time: the most urgent at that moment, and among equals the oldest. */
export function createJobQueue() {
  const waiting = new Set<Job>();
  let isWorking = false;

  async function work() {
    isWorking = true;
    while (waiting.size > 0) {
      const next = [...waiting].reduce((a, b) => (b.urgency() > a.urgency() ? b : a));
      waiting.delete(next);
      await next.run();
    }
    isWorking = false;
  }

  return <Result>(urgency: () => number, job: () => Promise<Result>) =>
    new Promise<Result>((resolve, reject) => {
      waiting.add({ urgency, run: () => job().then(resolve, reject) });
      if (!isWorking) work();
    });
}
