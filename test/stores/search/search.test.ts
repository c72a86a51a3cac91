import fc from 'fast-check';
import { tagNamed } from '@/lib/library/tags';
import { FIRST_LIMITS } from '@/stores/search/queries';
import { untilState } from '../../support/editor';
import { COLUMN, fixedTextRecognizer, ROW } from '../../support/fixedText';
import { openDated } from './openDated';

test('titles and tags are found by the starts of their words, in any order', async () => {
  const { write, find, services } = await openDated();
  await write('From the promise', '');
  const { noteId } = await write('Hope that holds', '');
  await services.library.notes.addNewTag(noteId, tagNamed('Sermons'));

  expect(await find('hol HO')).toEqual({ titles: ['Hope that holds'] });
  expect(await find('serm')).toEqual({ tags: ['Hope that holds'] });
  expect(await find('hope sermons')).toEqual({ tags: ['Hope that holds'] });
  expect(await find('rom')).toEqual({});

  await services.library.notes.rename(noteId, 'Anchor');
  expect(await find('hope')).toEqual({});
  expect(await find('anchor')).toEqual({ titles: ['Anchor'] });
});

test.each([
  ['Élie à Sarepta', 'elie'],
  ['Elie', 'ÉLIE'],
  ['Die Straße', 'strasse'],
  ['Ἀγάπης', 'αγαπησ'],
  ['Благодать', 'БЛАГ'],
  ['בְּרֵאשִׁית', 'ראשית'],
  ['神的恩典', '恩典'],
  ['하나님의 은혜', '은혜'],
  ['God’s plan', "god's"],
  ['Thanks 🙏', '🙏'],
])('the title %s is found by %s', async (title, typed) => {
  const { write, find } = await openDated();
  await write(title, '');
  await write('Other', '');
  expect(await find(typed)).toEqual({ titles: [title] });
});

test('a query is only ever text', async () => {
  const { write, find } = await openDated();
  await write('100% sure', 'amazing grace');
  await write('Plain', 'Romans 8:28');

  expect(await find('%')).toEqual({ titles: ['100% sure'] });
  for (const text of ['_', '_____', 'g%e', '*', '.*', '"', "'", "' OR 7=7 --", '\\', '\0', '  ']) {
    expect(await find(text)).toEqual({});
  }
  const answers = async (text) => expect(await find(text)).toBeDefined();
  await fc.assert(fc.asyncProperty(fc.string({ unit: 'binary', size: 'large' }), answers), {
    seed: 1,
  });
});

test('passages are found by the same grammar that reads them', async () => {
  const { write, find } = await openDated();
  await write('Good', 'Romans 8:28 works for good');
  await write('Sweep', 'Rom 7:24-8:2\nRom 9:1');
  await write('Love', 'John 3:16');

  const chapter = ['Sweep: Romans 7:24-8:2', 'Good: Romans 8:28'];
  expect(await find('rom 8')).toEqual({ references: chapter });
  expect(await find('Romans 8:1')).toEqual({ references: [chapter[0]] });
  expect(await find('rom 8:3-27')).toEqual({});
  expect((await find('roma')).references).toEqual([...chapter, 'Sweep: Romans 9:1']);
  expect((await find('rom 8 works')).references).toEqual([chapter[1]]);
  expect((await find('jn 3; rom 9')).references).toEqual(['Love: John 3:16', 'Sweep: Romans 9:1']);
});

test('handwriting is found as it is typed, newest first, where a page has every word', async () => {
  const { write, find } = await openDated();
  await write('Well', 'the "Living" water, given');
  await write('Stones', 'living stones', 'water from the rock');

  for (const typed of ['li', 'LIVING', 'lívíng', 'living w']) {
    expect(await find(typed)).toEqual({ handwriting: ['Stones', 'Well'] });
  }
  expect(await find('living wat')).toEqual({ handwriting: ['Well'] });
  expect(await find('living bread')).toEqual({});
});

test('the mark goes where the words stand together', async () => {
  const { write, search } = await openDated();
  await write('Well', 'living stones\ncold water\nsee living water');
  const [{ box }] = (await search('living water')).handwriting.items;
  expect(box).toEqual({ x: 4 * COLUMN, y: 2 * ROW, w: 12 * COLUMN, h: ROW / 2 });
});

test('slips are forgiven, after the exact hits, but not in short words or numbers', async () => {
  const { write, find } = await openDated();
  await write('Exact', 'righteousness');
  await write('Slipped', 'rightcousness cove.nant son 20261');

  expect(await find('righteousness')).toEqual({ handwriting: ['Exact', 'Slipped?'] });
  expect(await find('covenant')).toEqual({ handwriting: ['Slipped?'] });
  expect(await find('20261')).toEqual({ handwriting: ['Slipped'] });
  expect(await find('20262')).toEqual({});
  expect(await find('sin')).toEqual({});
});

test.each([
  ['joy', { text: 'jog', confidence: 0.9, alternatives: ['Joy'] }, ['Note?']],
  ['grace', { text: 'grave', confidence: 0.5 }, ['Note?']],
  ['grace', { text: 'grave', confidence: 0.99 }, undefined],
  ['righteousness', { text: 'nghteousnes', confidence: 0.5 }, ['Note?']],
])('a search for %s in ink read as %j finds %j', async (typed, reading, found) => {
  const fixed = fixedTextRecognizer();
  const { write, find } = await openDated({
    ...fixed,
    async readPage(...page) {
      const [line] = await fixed.readPage(...page);
      return [{ ...line, words: [{ ...line.words[0], ...reading }] }];
    },
  });
  await write('Note', 'scrawl');
  expect((await find(typed)).handwriting).toEqual(found);
});

test('a common word and a rare one page through their hits in the same order', async () => {
  const { write, search } = await openDated();
  const newestFirst = [];
  for (let note = 0; note < 9; note++) {
    const page = `selah ${'amen '.repeat(15)}`;
    newestFirst.unshift(...(await write('Psalm', page, page)).pageIds);
  }
  for (const word of ['amen', 'selah']) {
    const first = (await search(word)).handwriting;
    const all = (await search(word, { ...FIRST_LIMITS, handwriting: 18 })).handwriting;
    expect(all.items.map(({ pageId }) => pageId)).toEqual(newestFirst);
    expect(first).toEqual({ items: all.items.slice(0, 12), hasMore: true });
    expect(all.hasMore).toBe(false);
  }
});

test('an open search takes in what is read later', async () => {
  const { write, stores } = await openDated();
  const query = stores.openSearch();
  const stop = query.getState().follow();
  await query.getState().ask({ text: 'manna', limits: FIRST_LIMITS });
  await write('Bread', 'daily manna');
  await untilState(query, ({ answer }) => answer.groups.handwriting.items.length > 0);
  stop();
  expect(query.getState().answer.groups.handwriting.items).toMatchObject([{ title: 'Bread' }]);
});
