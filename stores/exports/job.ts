import type { Pace } from '@/lib/pace';

/** Long work that the user may cancel. Once they have, `pace` throws. */
export function createJob(giveWay: Pace) {
  let cancelled = false;
  const stopIfCancelled = () => {
    if (cancelled) throw new Error('Cancelled');
  };
  const pace: Pace = () => giveWay()?.then(stopIfCancelled) ?? stopIfCancelled();
  return {
    pace,
    isCancelled: () => cancelled,
    cancel() {
      cancelled = true;
    },
  };
}

export type Job = ReturnType<typeof createJob>;
