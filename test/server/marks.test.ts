import { records } from './client';
import { serverForFile } from './serverForFile';

const { server, signIn } = serverForFile();

const conflict = (reason: string) => ({ status: 409, reply: { reason } });

const forEachTable = (statement: (table: string) => string) =>
  server.database.query(['accounts', 'marks', 'records'].map(statement).join(';'));
const backUp = () => forEachTable((table) => `CREATE TABLE saved_${table} AS TABLE ${table}`);
const restore = () =>
  forEachTable((table) => `DELETE FROM ${table}; INSERT INTO ${table} TABLE saved_${table}`);

test('after a restore, only a tablet that saw lost rows starts over', async () => {
  const tablet = await signIn();
  const [kept, lost, later] = records(3);
  await tablet.push([kept]);
  const beforeBackup = await tablet.pull();
  await backUp();
  await tablet.push([lost]);
  const afterBackup = await tablet.pull();
  await restore();
  await tablet.push([later], afterBackup.mark);

  const restarted = await tablet.pull(afterBackup);
  expect(restarted).toMatchObject({ reset: true, records: [kept, later] });
  expect(await tablet.pull(restarted)).toMatchObject({ reset: false, records: [] });
  expect(await tablet.pull(beforeBackup)).toMatchObject({ reset: false, records: [later] });
});

test('a database that lost the whole account gives a reset, not a conflict', async () => {
  const tablet = await signIn();
  await tablet.push(records(1));
  const position = await tablet.pull();
  await forEachTable((table) => `DELETE FROM ${table}`);
  expect(await tablet.pull(position)).toMatchObject({ reset: true, records: [] });
});

test('a mark that no server wrote gives a reset', async () => {
  const tablet = await signIn();
  const batch = records(1);
  await tablet.push(batch);
  const { since } = await tablet.pull();
  expect(await tablet.pull({ since, mark: 'a\0' })).toMatchObject({ reset: true, records: batch });
});

test("another account's mark is refused, and nothing is stored", async () => {
  const { mark } = await (await signIn()).pull();
  const other = await signIn();
  await expect(other.pull({ mark })).rejects.toMatchObject(conflict('other-account'));
  await expect(other.push(records(1), mark)).rejects.toMatchObject(conflict('other-account'));
  expect((await other.pull()).records).toEqual([]);
});

describe('erasing an account', () => {
  test("deletes its rows and nobody else's", async () => {
    const [tablet, other] = [await signIn(), await signIn()];
    await tablet.push(records(1, { id: 'same', body: 'mine' }));
    await other.push(records(1, { id: 'same', body: 'theirs' }));
    await tablet.erase();
    expect(await server.database.query("SELECT body FROM records WHERE id = 'same'")).toEqual([
      { body: 'theirs' },
    ]);
  });

  test('refuses every earlier mark, even once the account is in use again', async () => {
    const tablet = await signIn();
    const earlier = [await tablet.pull()];
    await tablet.push(records(1));
    earlier.push(await tablet.pull());
    await tablet.erase();
    earlier.push(await tablet.pull());
    await tablet.erase();

    const fresh = await tablet.pull();
    const batch = records(1);
    await tablet.push(batch, fresh.mark);
    for (const { mark } of earlier) {
      await expect(tablet.pull({ mark })).rejects.toMatchObject(conflict('erased'));
      await expect(tablet.push(records(1), mark)).rejects.toMatchObject(conflict('erased'));
    }
    expect(await tablet.pull(fresh)).toMatchObject({ reset: false, records: batch });
  });
});
