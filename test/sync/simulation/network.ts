import assert from 'node:assert/strict';
import { SyncFailure } from '@/lib/sync/failure';

/** What lies between the tablets and the server. While `isRough`, it loses and delays things. */
export function createNetwork({ dice, server, ledger }) {
  const batchLimit = dice.pick([1, 2, 5, 500, 500]);
  const late = new Set();
  /** By tablet and account, the server's clock when uploads were last known to be allowed. */
  const allowed = new Map();
  const mayUpload = (tablet, account) => allowed.get(tablet)[account] >= server.erasedAt(account);

  function deliverPull(tablet, account, query) {
    if (!allowed.has(tablet)) allowed.set(tablet, {});
    if (tablet.hasConsented || !tablet.hasSynced || mayUpload(tablet, account))
      allowed.get(tablet)[account] = server.clock();
    return server.pull(account, query);
  }

  function deliverPush(tablet, account, { records, ...heading }) {
    const reply = server.push(account, { ...heading, records: dice.shuffled(records) });
    assert(mayUpload(tablet, account), 'Notes were uploaded unasked');
    ledger.inspectServer(server.recordsOf(account));
    return reply;
  }

  const network = {
    isRough: true,

    serverFor(tablet, pause) {
      const { account } = tablet;
      const isCut = () => tablet.isOffline || (network.isRough && dice.chance(0.03));
      async function cross(deliver, mayArriveLate) {
        // Once a push has left, it may arrive whatever becomes of its sender.
        if (mayArriveLate && !tablet.isOffline) late.add(deliver);
        await pause();
        if (isCut()) throw new SyncFailure('unreachable');
        late.delete(deliver);
        const reply = deliver();
        await pause();
        if (isCut()) throw new SyncFailure('unreachable');
        return reply;
      }
      return {
        batchLimit,
        pull: (query) => cross(() => deliverPull(tablet, account, query), false),
        push: (request) => cross(() => deliverPush(tablet, account, request), true),
      };
    },

    deliverLate() {
      const deliver = dice.pick([...late]);
      late.delete(deliver);
      try {
        deliver?.();
      } catch (error) {
        if (!(error instanceof SyncFailure)) throw error;
      }
    },
  };
  return network;
}
