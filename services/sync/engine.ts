import type { CoreServices } from '../core';
import { countParked, park } from './outbox';
import { pullToEnd } from './pull';
import { settlePurges } from './purge';
import { pushRound, type Round } from './push';
import type { SyncOptions } from './SyncOptions';
import type { SyncServer } from './SyncServer';

/** A restored server can lose a push. One that never gives a record back is not going to. */
const SENDS_BEFORE_PARKING = 3;

/** Pulls and pushes until nothing is left to send. Returns the number of records left parked. */
export async function synchronize(core: CoreServices, server: SyncServer, options: SyncOptions) {
  const { database } = core;
  const { pace } = options;

  let mark = await pullToEnd(core, server, options);
  for (let round: Round | undefined; ;) {
    await settlePurges(core, pace);
    round = await pushRound(core, server, options, mark, round);
    if (round.sent.size === 0) return countParked(database);

    await pace();
    // Only a pull shows that the server has kept a record.
    mark = await pullToEnd(core, server, { pace }, round);

    const hopeless = [...round.sent.values()].filter(
      ({ wasRejected, sends }) => wasRejected || sends >= SENDS_BEFORE_PARKING
    );
    if (hopeless.length > 0) await park(database, hopeless);
  }
}
