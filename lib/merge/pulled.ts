import { isNewer } from '@/contract/order';
import type { SyncRecord } from '@/contract/record';

interface PullOutcome {
  /** The server's versions, to be stored in place of the tablet's. */
  taken: SyncRecord[];
  /** The server holds these just as the tablet does. */
  confirmed: SyncRecord[];
  /** Newer on the tablet, which had lost their bodies and now has them from the server. */
  refilled: SyncRecord[];
  /** Those taken or confirmed whose bodies the tablet holds and the server has purged. */
  purged: SyncRecord[];
}

/** Decides what pulled records do to the ones that a tablet holds. It never drops a body. */
export function mergePulled(
  pulled: readonly SyncRecord[],
  held: ReadonlyMap<string, SyncRecord>
): PullOutcome {
  const outcome: PullOutcome = { taken: [], confirmed: [], refilled: [], purged: [] };
  for (const theirs of pulled) {
    const ours = held.get(theirs.id);
    if (!ours) {
      outcome.taken.push(theirs);
    } else if (isNewer(ours, theirs)) {
      if (ours.body === null && theirs.body !== null)
        outcome.refilled.push({ ...ours, body: theirs.body });
    } else {
      const body = theirs.body ?? ours.body;
      if (isNewer(theirs, ours) || body !== ours.body) outcome.taken.push({ ...theirs, body });
      else outcome.confirmed.push(theirs);
      if (body !== theirs.body) outcome.purged.push(theirs);
    }
  }
  return outcome;
}
