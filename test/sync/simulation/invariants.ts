import assert from 'node:assert/strict';
import { isNewer } from '@/contract/order';
import { standingVerdicts } from '@/lib/references/verdicts';
import { openEditor } from '../../support/editor';

const survives = ({ tablet }) => !tablet.isLost;

const deletionsOver = (ledger, { pageId, noteId }) =>
  [...ledger.edits.values()].filter(
    ({ record }) => record.deletedAt && [pageId, noteId].includes(record.id)
  );

/** Whether no tablet that held this stroke deleted its page or note. */
const isUnseen = (ledger, stroke) =>
  !ledger.masked.has(stroke.pageId) &&
  !ledger.masked.has(stroke.noteId) &&
  deletionsOver(ledger, stroke).every(({ heldInk }) => !heldInk.includes(stroke));

function allAgree({ tablets, server }, fresh) {
  const rows = JSON.stringify(fresh.rows());
  assert.equal(fresh.rows().length, server.recordsOf('main').length);
  for (const tablet of tablets) {
    assert.equal(tablet.unsent().length, 0, 'Records stayed unsent');
    assert.equal(JSON.stringify(tablet.rows()), rows, 'Tablets disagree');
  }
}

function inkIsKept({ ledger }, fresh) {
  const visible = new Set(fresh.pages().flatMap(({ ink }) => ink));
  for (const stroke of ledger.strokes.values()) {
    const isErased = stroke.erasures.some((erasure) => !(erasure.isUndone && survives(erasure)));
    if (isErased || !survives(stroke) || !isUnseen(ledger, stroke)) continue;
    assert(visible.has(stroke.id), `Stroke ${stroke.id} was lost`);
    for (const id of stroke.saw) {
      const wasErased = ledger.strokes.get(id).erasures.length > 0;
      assert(wasErased || visible.has(id), `Stroke ${id} was lost from around ${stroke.id}`);
    }
  }
}

function noInkAppears({ ledger }, fresh) {
  for (const id of fresh.pages().flatMap(({ ink }) => ink)) {
    assert(ledger.strokes.has(id), `Nobody wrote stroke ${id}`);
    const { erasures } = ledger.strokes.get(id);
    const mayShow = !erasures.some(survives) || erasures.some(({ isUndone }) => isUndone);
    assert(mayShow, `Erased stroke ${id} came back`);
  }
}

async function tagsAreSingle(_world, fresh) {
  const { tags } = await fresh.library.listing.filters();
  const names = new Set(tags.map(({ name }) => name.normalize().toLowerCase()));
  assert.equal(names.size, tags.length, 'A tag is doubled');
}

async function correctionsStand({ ledger }, fresh) {
  for (const { id: pageId, noteId, ink } of fresh.pages()) {
    const verdicts = await fresh.verdicts.on(pageId);
    const chips = standingVerdicts(verdicts, new Set(ink));
    const claimed = chips.flatMap(({ strokeIds }) => strokeIds);
    assert.equal(new Set(claimed).size, claimed.length, 'A chip is doubled');

    for (const { id, page, strokeIds, saw } of ledger.corrections.filter(survives)) {
      if (page.id !== pageId || !strokeIds.some((it) => ink.includes(it))) continue;
      const mayBePurged =
        deletionsOver(ledger, { pageId, noteId }).length > 0 &&
        !strokeIds.some((it) => isUnseen(ledger, ledger.strokes.get(it)));
      if (mayBePurged && !verdicts.some((verdict) => verdict.id === id)) continue;
      const isItOrLater = (chip) =>
        chip.source === 'user' &&
        !saw.includes(chip.id) &&
        chip.strokeIds.some((it) => strokeIds.includes(it));
      assert(chips.some(isItOrLater), `Correction ${id} was lost`);
    }
  }
}

function editsStand({ ledger }, fresh) {
  const edits = [...ledger.edits.values()];
  for (const { record, saw } of edits.filter(survives)) {
    const { rev, body } = fresh.row(record.id);
    const winner = ledger.edits.get(rev);
    assert(!saw.includes(winner), `An edit of ${record.id} yielded to one that it saw`);
    const wasDeleted = edits.some((it) => it.record.id === record.id && it.record.deletedAt);
    if (record.kind !== 'note' || wasDeleted) continue;
    assert(winner, `Note ${record.id} was rewritten by no user`);
    assert.deepEqual(JSON.parse(body), JSON.parse(winner.record.body));
  }
}

function lastWordsStand({ ledger }, fresh) {
  const latest = new Map();
  for (const edit of ledger.edits.values()) {
    const rival = latest.get(edit.record.id);
    if (!rival || isNewer(edit.record, rival.record)) latest.set(edit.record.id, edit);
  }
  const rows = fresh.rows();
  const withAllUnder = (row) => [
    row,
    ...rows.filter(({ parentId }) => parentId === row.id).flatMap(withAllUnder),
  ];
  // Between deletions stamped in the same millisecond, reviving either one outranks both.
  const withSameStamp = ({ id, updatedAt }) =>
    deletionsOver(ledger, { pageId: id }).filter(({ record }) => record.updatedAt === updatedAt);
  const sawEverything = ({ record, heldInk }) =>
    heldInk.length === ledger.strokesUnder(record.id).length;
  for (const { record } of [...latest.values()].filter(survives)) {
    const { id, kind, deletedAt } = record;
    if (!deletedAt) {
      assert(kind !== 'note' || fresh.noteIds().includes(id), `Note ${id} is gone`);
    } else if (withSameStamp(record).every(sawEverything)) {
      assert(fresh.row(id).deletedAt, `The deletion of ${id} saw everything, yet was undone`);
      for (const row of withAllUnder(fresh.row(id)))
        assert.equal(row.body, null, `The body of ${row.id} outlived its purge`);
    }
  }
}

async function notesShowAPage(_world, fresh) {
  const withPages = fresh.pages().map(({ noteId }) => noteId);
  for (const id of fresh.noteIds().filter((noteId) => !withPages.includes(noteId))) {
    const { pageIds, close } = await openEditor(fresh, id);
    assert.equal(pageIds().length, 1, `Note ${id} shows no page`);
    close();
  }
}

/** Each is given the world at rest, and a new tablet that has just synced. */
export const INVARIANTS = [
  allAgree,
  inkIsKept,
  noInkAppears,
  tagsAreSingle,
  correctionsStand,
  editsStand,
  lastWordsStand,
  notesShowAPage,
];
