import type { CoreServices } from '../core';
import type { RecordVersion } from './idList';
import { readRound } from './outbox';
import type { SyncOptions } from './SyncOptions';
import type { SyncServer } from './SyncServer';
import { pushBatches } from './transfer';

/** What was pushed between two pulls. */
export interface Round {
  roundId: string;
  /** By record id. `sends` counts the rounds in a row that have carried this version. */
  sent: Map<string, RecordVersion & { sends: number; wasRejected: boolean }>;
}

export async function pushRound(
  { database, device }: CoreServices,
  server: SyncServer,
  { pace, onTransfer }: SyncOptions,
  mark: string,
  previous?: Round
): Promise<Round> {
  const roundId = device.newId();
  const sent: Round['sent'] = new Map();
  const readBatch = readRound(database, server.batchLimit);
  await pushBatches(server, { mark, roundId }, pace, readBatch, (records, { rejected }) => {
    const turnedDown = new Set(rejected.map(({ id }) => id));
    for (const { id, generation, updatedAt, rev } of records) {
      const before = previous?.sent.get(id);
      const sends = before?.rev === rev ? before.sends + 1 : 1;
      sent.set(id, { id, generation, updatedAt, rev, sends, wasRejected: turnedDown.has(id) });
    }
    onTransfer?.('up', records);
  });
  return { roundId, sent };
}
