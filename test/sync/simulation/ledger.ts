import assert from 'node:assert/strict';

/** What the users did and what they had seen by then. The outcome is judged against it. */
export function createLedger() {
  const ledger = {
    /** By id: `{ id, pageId, noteId, tablet, saw, erasures }`. */
    strokes: new Map(),
    /** Users' edits of notes and pages, by rev: `{ record, tablet, saw, heldInk }`. */
    edits: new Map(),
    corrections: [],
    /** Notes and pages whose deletion reached a server that lacked some of the ink it counted. */
    masked: new Set(),
    /** By a restore, or by another account. Nothing else excuses a masked deletion. */
    serverWasReplaced: false,

    strokesUnder: (id) =>
      [...ledger.strokes.values()].filter(({ pageId, noteId }) => id === pageId || id === noteId),

    /** Runs `work`, and notes the versions that it made of these notes or pages. */
    async watch(tablet, ids, work) {
      const before = ids.map((id) => ledger.edits.get(tablet.row(id)?.rev));
      await work();
      for (const [index, id] of ids.entries()) {
        const record = tablet.row(id);
        if (ledger.edits.has(record.rev) || record.rev.startsWith('!')) continue;
        const saw = before[index] ? [before[index], ...before[index].saw] : [];
        const isHeld = (stroke) => tablet.row(stroke.id) && tablet.row(stroke.pageId);
        const heldInk = record.deletedAt ? ledger.strokesUnder(id).filter(isHeld) : [];
        ledger.edits.set(record.rev, { record, tablet, saw, heldInk });
      }
    },

    inspectServer(records) {
      const ids = new Set(records.map(({ id }) => id));
      const isMissing = ({ id, pageId }) => !ids.has(id) || !ids.has(pageId);
      for (const { id, rev } of records) {
        if (!ledger.edits.get(rev)?.heldInk.some(isMissing)) continue;
        assert(ledger.serverWasReplaced, `The deletion of ${id} overtook the ink that it counted`);
        ledger.masked.add(id);
      }
    },
  };
  return ledger;
}
