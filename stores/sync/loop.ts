import { MAX_BATCH_RECORDS } from '@/contract/sync';
import { backoffMs } from '@/lib/sync/backoff';
import { SyncFailure } from '@/lib/sync/failure';
import type { Services } from '@/services';
import type { Session } from '@/services/sync/session';
import { createAlarm } from '../alarm';
import type { CoreStores } from '../core';
import { isQuestion, type SyncProgress, type SyncStatus } from './status';

export const POLL_MS = 4000;
/** Gathers the strokes of a word into one push. */
export const EDIT_DELAY_MS = 1000;
/** A quicker check leaves the icon still. */
const SLOW_MS = 1000;

export type SyncReport = (status: SyncStatus | 'refused', progress?: SyncProgress) => void;

/** Decides when one session syncs: after an edit, every few seconds in front, and after a setback. */
export function startSyncLoop(
  { sync, changes }: Pick<Services, 'sync' | 'changes'>,
  { createPace }: CoreStores,
  session: Session,
  report: SyncReport
) {
  const alarm = createAlarm(run);
  let running: AbortController | null = null;
  let isInFront = true;
  let wasEdited = false;
  let failures = 0;
  /** Set by Retry-After, and by a question until it is answered. */
  let quietUntil = 0;
  let adopt = false;

  function synchronize(signal: AbortSignal, onProgress: (progress: SyncProgress) => void) {
    const pace = createPace();
    const strokes = { down: 0, up: 0 };
    return sync.synchronize(session.server(signal), {
      adopt,
      async pace() {
        await pace();
        if (signal.aborted) throw new Error('Sync was stopped');
      },
      onTransfer(way, records) {
        adopt = false;
        strokes[way] += records.filter(({ kind }) => kind === 'stroke').length;
        // An upload follows a download, and takes over its banner.
        const direction = strokes.up > 0 ? 'up' : 'down';
        if (strokes[direction] > MAX_BATCH_RECORDS)
          onProgress({ direction, strokes: strokes[direction] });
      },
    });
  }

  function succeed(parked: number) {
    failures = 0;
    report(parked > 0 ? 'rejected' : wasEdited ? 'syncing' : 'synced');
    if (wasEdited || isInFront) alarm.within(wasEdited ? EDIT_DELAY_MS : POLL_MS);
  }

  function fail({ reason, retryAfterMs }: SyncFailure) {
    failures += 1;
    const needsUser = reason === 'refused' || isQuestion(reason);
    quietUntil = needsUser ? Infinity : performance.now() + retryAfterMs;
    if (!needsUser) alarm.within(Math.max(backoffMs(failures, Math.random()), retryAfterMs));
    report(reason);
  }

  async function run() {
    halt();
    running = new AbortController();
    const { signal } = running;
    wasEdited = false;
    const show = (progress?: SyncProgress) => {
      clearTimeout(slow);
      if (!signal.aborted) report('syncing', progress);
    };
    const slow = setTimeout(() => failures === 0 && show(), SLOW_MS);
    const outcome = await synchronize(signal, show).catch((error: unknown) =>
      error instanceof SyncFailure ? error : new SyncFailure('storage')
    );
    clearTimeout(slow);
    if (signal.aborted) return;
    // A failed call may have left another under way.
    halt();
    running = null;
    if (outcome instanceof SyncFailure) fail(outcome);
    else succeed(outcome);
  }

  function halt() {
    alarm.cancel();
    running?.abort();
  }

  /** Starts over, since a request from before the change may never be answered. */
  function takeChance() {
    if (performance.now() >= quietUntil) run();
  }

  const subscriptions = [
    changes.subscribe(({ origin }) => {
      if (origin === 'sync' || failures > 0) return;
      wasEdited = true;
      if (running) return;
      report('syncing');
      alarm.within(EDIT_DELAY_MS);
    }),
    sync.surroundings?.onNetworkChange(takeChance),
    sync.surroundings?.onFrontChange((inFront) => {
      if (inFront === isInFront) return;
      isInFront = inFront;
      // On leaving too: the system may soon suspend the app with edits still waiting.
      if (inFront || !running) takeChance();
    }),
  ];

  run();

  return {
    runNow() {
      failures = 0;
      quietUntil = 0;
      report('syncing');
      run();
    },
    /** Lets the next run upload these notes to this session's account. */
    consent() {
      adopt = true;
    },
    stop() {
      halt();
      for (const unsubscribe of subscriptions) unsubscribe?.();
    },
  };
}

export type SyncLoop = ReturnType<typeof startSyncLoop>;
