import { unpaced } from '@/lib/pace';
import { sharedNote, syncInTurn } from '../../sync/household';
import { DAY, inkBody } from '../../sync/samples';

const bodiesOf = (tablet) => tablet.rows().filter(({ body }) => body !== null);

test('a later move does not bring erased ink back', async () => {
  const { a, b, noteId, pass } = await sharedNote();
  await a.editStroke('first', { deleted: true });
  pass(DAY);
  await b.editStroke('first', { body: inkBody(500) });
  await syncInTurn(a, b, a);
  for (const tablet of [a, b]) expect(await tablet.inkOf(noteId)).toEqual([]);
});

test('ink that a deletion never saw brings the note back whole, even after the purge', async () => {
  const { a, b, noteId, pageId, passPurge } = await sharedNote();
  await b.write(pageId, 'unseen');
  await a.library.notes.delete(noteId);
  await a.syncNow();
  passPurge();
  await a.syncNow();
  expect(bodiesOf(a)).toEqual([]);
  await syncInTurn(b, a);
  expect(await a.inkOf(noteId)).toEqual(['first', 'unseen']);
});

test('the writer of unseen ink never sees the note vanish', async () => {
  const { a, b, noteId, pageId } = await sharedNote();
  await b.write(pageId, 'unseen');
  await a.library.notes.delete(noteId);
  await a.syncNow();
  await b.syncNow({ pace: async () => expect(await b.inkOf(noteId)).toEqual(['first', 'unseen']) });
});

test.each([0, -400 * DAY])(
  'a second deletion, on a clock off by %i ms, beats a late revival by a fast clock',
  async (clockErrorOfA) => {
    const { a, b, noteId, pageId, pass } = await sharedNote({ clockErrorOfB: 400 * DAY });
    await b.write(pageId, 'unseen');
    await a.library.notes.delete(noteId);
    await a.syncNow();
    await b.syncUntilFirst('down');
    expect(await b.inkOf(noteId)).not.toBeNull();

    pass(clockErrorOfA);
    await a.write(pageId, 'unseen');
    await a.syncNow();
    await a.library.notes.delete(noteId);
    await syncInTurn(a, b, a);
    for (const tablet of [a, b]) expect(await tablet.inkOf(noteId)).toBeNull();
  }
);

test('half a pull drops no body, since the ink that revives the note may be still to come', async () => {
  const { a, b, server, noteId, pageId, passPurge } = await sharedNote();
  await b.write(pageId, 'unseen');
  await a.library.notes.delete(noteId);
  await a.syncNow();
  server.push('main', { records: b.unsent() });
  passPurge();

  server.faults.pageSize = 3;
  await a.syncUntilFirst('down');
  await a.sync.leaveAccount();
  await a.sync.purgeWithoutAccount(unpaced);
  await a.syncNow();
  expect(await a.inkOf(noteId)).toEqual(['first']);
});

test('half a pull revives nothing, since a deletion that saw the ink may be still to come', async () => {
  const { a, b, server, noteId, pageId } = await sharedNote();
  await a.library.notes.delete(noteId);
  await a.syncNow();
  await b.write(pageId, 'seen by the later deletion');
  await b.library.notes.rename(noteId, 'So that its deletion is stamped later');
  await b.library.notes.delete(noteId);
  await b.syncNow();

  server.faults.pageSize = 1;
  await a.syncUntilFirst('down');
  expect(await a.notebook.note(noteId)).toBeNull();
  expect(a.unsent()).toEqual([]);
});

test('a deletion is sent only after the ink that it counted', async () => {
  const { a, b, server, noteId, pageId, passPurge } = await sharedNote();
  await b.write(pageId, 'unseen');
  await a.write(pageId, 'counted');
  await a.library.notes.delete(noteId);
  server.faults.batchLimit = 1;
  await a.syncUntilFirst('up');
  passPurge();
  await syncInTurn(b, a, b);
  expect(await b.inkOf(noteId)).toEqual(['counted', 'first', 'unseen']);
});

test("a note's deletion is sent after that of a page whose ink it counted", async () => {
  const { a, server, noteId, pageId } = await sharedNote();
  await a.records.edit([{ kind: 'page', id: pageId, parentId: noteId, deleted: true }]);
  await a.library.notes.delete(noteId);
  await a.syncUntilFirst('up');
  expect(server.recordsOf('main').filter(({ deletedAt }) => deletedAt)).toMatchObject([
    { id: pageId },
  ]);
});

test('a deletion waits while ink that it counted is parked, and holds up no other', async () => {
  const { a, b, server, noteId, pageId } = await sharedNote();
  const otherId = await a.library.notes.create('Lent', 'none');
  await syncInTurn(a, b);
  await a.write(pageId, 'counted');
  server.faults.rejects = ({ id }) => id === 'counted';
  for (const id of [noteId, otherId]) await a.library.notes.delete(id);
  await syncInTurn(a, b);
  expect([await b.inkOf(noteId), await b.inkOf(otherId)]).toEqual([['first'], null]);
});

describe('a tablet purges by itself', () => {
  async function deletedNote() {
    const household = await sharedNote();
    await household.a.library.notes.delete(household.noteId);
    await household.a.syncNow();
    async function purgeAfter(days) {
      household.pass(days * DAY);
      await household.a.sync.purgeWithoutAccount(unpaced);
      return bodiesOf(household.a).length;
    }
    return { ...household, purgeAfter };
  }

  test('after 30 days, and only what was deleted', async () => {
    const { a, purgeAfter } = await deletedNote();
    await a.library.notes.create('Lent', 'none');
    await a.sync.leaveAccount();
    expect([await purgeAfter(29), await purgeAfter(2)]).toEqual([5, 2]);
    expect(a.rows()).toHaveLength(5);
  });

  test('never while it has an account', async () => {
    expect(await (await deletedNote()).purgeAfter(400)).toBe(3);
  });

  test('sparing ink that was saved just after the deletion', async () => {
    const { a, noteId, pageId, purgeAfter } = await deletedNote();
    await a.write(pageId, 'unseen');
    await a.sync.leaveAccount();
    await purgeAfter(31);
    expect(await a.inkOf(noteId)).toEqual(['first', 'unseen']);
  });

  test('but not once it has signed in again, however far it had got', async () => {
    const { a, pass } = await deletedNote();
    await a.sync.leaveAccount();
    pass(31 * DAY);
    await a.sync.purgeWithoutAccount(a.syncNow);
    expect(bodiesOf(a)).toHaveLength(3);
  });

  test('and gets the ink back at its next sign-in if the note was restored', async () => {
    const { a, b, noteId, purgeAfter } = await deletedNote();
    await a.sync.leaveAccount();
    await b.syncNow();
    await b.library.trash.restore(noteId);
    expect(await purgeAfter(31)).toBe(0);
    await syncInTurn(b, a);
    expect(await a.inkOf(noteId)).toEqual(['first']);
  });
});

test('a move made offline outlasts repeated refills of ink from a fast clock', async () => {
  const { a, b, addTablet, noteId, pageId, passPurge } = await sharedNote({
    clockErrorOfA: 400 * DAY,
  });
  const away = await addTablet();
  await away.syncNow();
  await away.editStroke('first', { body: inkBody(700) });
  const moved = away.row('first');

  for (let refills = 0; refills < 3; refills++) {
    await b.write(pageId);
    await a.library.notes.delete(noteId);
    await a.syncNow();
    passPurge();
    await syncInTurn(b, a);
  }
  await syncInTurn(away, a, b);
  for (const tablet of [a, b, away]) expect(tablet.row('first')).toEqual(moved);
});
