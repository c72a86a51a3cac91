import { SyncFailure } from '@/lib/sync/failure';
import { openReplica } from '../replica';
import { inSteps } from './steps';

/** The real services on a wrong clock, with a sync that moves only when it is stepped. */
export async function openTablet(world) {
  const tablet = {
    ...(await openReplica({ now: () => world.time + tablet.clockError, newId: world.dice.id })),
    clockError: 0,
    account: 'main',
    isOffline: false,
    isLost: false,
    /** The server answered 409, and the user has not answered yet. */
    isAsked: false,
    hasConsented: false,
    hasSynced: false,
    /** Erasures that can still be undone. */
    undoable: [],
    run: null,

    /** Resolves to whether the run goes on. */
    async step() {
      tablet.run ??= inSteps(world.dice, (pace) =>
        tablet.sync.synchronize(world.network.serverFor(tablet, pace), {
          pace,
          adopt: tablet.hasConsented,
          onTransfer: () => Object.assign(tablet, { hasConsented: false, hasSynced: true }),
        })
      );
      try {
        if ((await tablet.run.step()) === 'paused') return true;
      } catch (error) {
        if (!(error instanceof SyncFailure || tablet.disk.full)) throw error;
        tablet.isAsked = ['other-account', 'erased'].includes(error.reason);
      }
      tablet.run = null;
      return false;
    },

    async stop() {
      await tablet.run?.stop();
      tablet.run = null;
    },

    async restart() {
      await tablet.stop();
      Object.assign(tablet, { isAsked: false, hasConsented: false });
      await tablet.sync.retryParked();
      await tablet.sync.purgeWithoutAccount(() => {});
    },

    async signOut() {
      await tablet.stop();
      Object.assign(tablet, { account: null, isAsked: false, hasConsented: false });
      await tablet.sync.leaveAccount();
    },

    consent() {
      world.ledger.serverWasReplaced = true;
      return Object.assign(tablet, { isAsked: false, hasConsented: true });
    },

    /** The pages that a user can open, each with the ids of its visible strokes. */
    pages: () =>
      tablet.sqlite
        .prepare(
          `SELECT page.id, noteId, (SELECT json_group_array(id) FROM records
               WHERE kind = 'stroke' AND parentId = page.id AND deletedAt IS NULL AND body NOT NULL) AS ink
           FROM live_pages AS page JOIN live_notes AS note ON note.id = noteId`
        )
        .all()
        .map((page) => ({ ...page, ink: JSON.parse(page.ink) })),

    noteIds: () => tablet.sqlite.prepare('SELECT id AS noteId FROM live_notes').pluck().all(),
  };
  return tablet;
}
