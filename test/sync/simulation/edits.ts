import assert from 'node:assert/strict';
import { tagNamed } from '@/lib/library/tags';
import { exportText, importText } from '../../support/backup';
import { correctionOf, inkBody } from '../samples';

const strokeEdit = (id, pageId, change) => [{ kind: 'stroke', id, parentId: pageId, ...change }];

function pickInk({ dice }, tablet) {
  const page = dice.pick(tablet.pages().filter(({ ink }) => ink.length > 0));
  return { page, id: page && dice.pick(page.ink) };
}

function editNote({ dice, ledger }, tablet, edit) {
  const id = dice.pick(tablet.noteIds());
  return id && ledger.watch(tablet, [id], () => edit(id));
}

function editPage({ ledger }, tablet, { id, noteId }, change) {
  const edit = { kind: 'page', id, parentId: noteId, ...change };
  return ledger.watch(tablet, [id], () => tablet.records.edit([edit]));
}

/** All that a user can do to notes. Each does nothing where the app would not offer it. */
export const EDITS = {
  async newNote({ dice, ledger }, tablet) {
    const id = await tablet.library.notes.create(dice.id(), 'medium');
    await ledger.watch(tablet, [id], () => {});
  },

  rename: (world, tablet) =>
    editNote(world, tablet, (id) => tablet.library.notes.rename(id, world.dice.id())),

  tag(world, tablet) {
    const tag = tagNamed(world.dice.pick(['Psalms', 'psalms', 'Caf\u00e9', 'CAFE\u0301']));
    return editNote(world, tablet, (id) => tablet.library.notes.addNewTag(id, tag));
  },

  deleteNote: (world, tablet) => editNote(world, tablet, tablet.library.notes.delete),

  addPage(world, tablet) {
    const page = { id: world.dice.id(), noteId: world.dice.pick(tablet.noteIds()) };
    return (
      page.noteId && editPage(world, tablet, page, { body: { position: world.dice.below(4) } })
    );
  },

  deletePage(world, tablet) {
    const pages = tablet.pages();
    const hasSibling = (page) => pages.some((it) => it !== page && it.noteId === page.noteId);
    const page = world.dice.pick(pages.filter(hasSibling));
    return page && editPage(world, tablet, page, { deleted: true });
  },

  async restoreFromTrash({ dice, ledger }, tablet) {
    const item = dice.pick(await tablet.library.trash.items());
    if (item) await ledger.watch(tablet, [item.id], () => tablet.library.trash.restore(item.id));
  },

  async write({ dice, ledger }, tablet) {
    const page = dice.pick(tablet.pages());
    if (!page) return;
    const { id: pageId, noteId, ink } = page;
    const id = dice.id();
    await tablet.records.edit(strokeEdit(id, pageId, { body: inkBody(dice.below(900)) }));
    ledger.strokes.set(id, { id, pageId, noteId, tablet, saw: ink, erasures: [] });
  },

  move(world, tablet) {
    const { page, id } = pickInk(world, tablet);
    const body = inkBody(world.dice.below(900));
    return id && tablet.records.edit(strokeEdit(id, page.id, { body }));
  },

  async erase(world, tablet) {
    const { page, id } = pickInk(world, tablet);
    if (!id) return;
    const undo = strokeEdit(id, page.id, { body: JSON.parse(tablet.row(id).body), deleted: false });
    await tablet.records.edit(strokeEdit(id, page.id, { deleted: true }));
    const erasure = { tablet, undo, isUndone: false };
    world.ledger.strokes.get(id).erasures.push(erasure);
    tablet.undoable.push(erasure);
  },

  async undoErase(_world, tablet) {
    const erasure = tablet.undoable.pop();
    if (!erasure) return;
    await tablet.records.edit(erasure.undo);
    erasure.isUndone = true;
  },

  async judgeInk(world, tablet) {
    const { dice, ledger } = world;
    const { page } = pickInk(world, tablet);
    if (!page) return;
    const strokeIds = dice.shuffled(page.ink).slice(0, 1 + dice.below(3));
    const status = dice.pick(['corrected', 'dismissed', 'confirmed']);
    const saw = (await tablet.verdicts.on(page.id)).map(({ id }) => id);
    const id = await tablet.verdicts.add(page.id, correctionOf(strokeIds, status));
    if (status !== 'confirmed') ledger.corrections.push({ id, page, strokeIds, tablet, saw });
  },

  async exportBackup({ backups }, tablet) {
    backups.push({ text: await exportText(tablet), noteIds: tablet.noteIds() });
  },

  async importBackup({ dice, ledger, backups }, tablet) {
    const backup = dice.pick(backups);
    if (!backup) return;
    await ledger.watch(tablet, backup.noteIds, () => importText(tablet, backup.text));
    const shown = tablet.noteIds();
    for (const id of backup.noteIds) assert(shown.includes(id), `An import left out note ${id}`);
  },
};
