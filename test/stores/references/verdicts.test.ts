import { parsePassage } from '@/lib/scripture/typed';
import { openCore } from '../../support/device';
import { fixedText, ROW } from '../../support/fixedText';
import { openReferences, saveStrokes, testReferenceAdapters } from '../../support/references';

/** Ink written after any verdict that a test has given so far. */
const later = (text, place) =>
  fixedText(text, { ...place, createdAt: new Date(Date.now() + 1000).toISOString() });

const opened = [];
afterEach(() => opened.pop()?.stores.toasts.getState().dismiss());

async function openWith(text, device = {}) {
  const app = await openReferences(testReferenceAdapters(), await openCore(device));
  opened.push(app);
  const { pageIds, ink } = await app.openNote(text);
  const [reference] = await app.settled();
  const correction = app.stores.correction.getState();
  return {
    ...app,
    ...correction,
    reference,
    pageId: pageIds[0],
    ink: ink[0],
    save: (strokes, how) => saveStrokes(app.services, pageIds[0], strokes, how),
    correct: async (to) => correction.confirm((await app.settled())[0], parsePassage(to)),
    toast: () => app.stores.toasts.getState().current,
  };
}

describe('a correction', () => {
  test('turns an amber reference plain, and outlives re-reading', async () => {
    const { correct, settled, chips, save } = await openWith('Jude 3:5');
    expect(await correct('Jude 1:5')).toBe(true);
    await save(later('and Ps 23', { column: 9 }));
    expect(await chips()).toEqual(['Jude 1:5', 'Psalm 23']);
    expect((await settled())[0]).toMatchObject({ status: 'corrected', source: 'user' });
  });

  test('follows its strokes when they move', async () => {
    const { correct, settled, save, ink } = await openWith('Jude 3:5');
    await correct('Jude 1:5');
    await save(fixedText('Jude 3:5', { row: 9 }).map((one, at) => ({ ...one, id: ink[at].id })));
    expect(await settled()).toMatchObject([{ status: 'corrected', box: { y: 9 * ROW } }]);
  });

  test('lasts until all its strokes are erased, and returns with them', async () => {
    const { correct, chips, save, ink } = await openWith('Jude 3:5');
    await correct('Jude 1:5');
    await save(ink.slice(1), { deleted: true });
    expect(await chips()).toEqual(['Jude 1:5']);
    await save(ink, { deleted: true });
    expect(await chips()).toEqual([]);
    await save(ink);
    expect(await chips()).toEqual(['Jude 1:5']);
  });

  test('replaces an earlier one even when the clock has gone back', async () => {
    let now = Date.now();
    const { correct, chips } = await openWith('Jude 3:5', { now: () => now });
    await correct('Jude 1:5');
    now -= 86_400_000;
    await correct('Judges 3:5');
    expect(await chips()).toEqual(['Judges 3:5']);
  });

  test('gives the bare verses under it their passage', async () => {
    const { correct, chips } = await openWith('Luke 16\n\nv. 20');
    await correct('Luke 15');
    expect(await chips()).toEqual(['Luke 15', 'Luke 15:20']);
  });

  test('turns amber, offering both, when added ink plainly makes another reference', async () => {
    const { correct, settled, chips, save } = await openWith('John 3:1');
    await correct('1 John 3:1');
    const six = later('6', { column: 8 });
    await save(six);
    expect(await chips()).toEqual(['Check John 3:16']);
    expect((await settled())[0].candidates).toMatchObject([{ book: 'JHN' }, { book: '1JN' }]);

    await save(six, { deleted: true });
    expect(await chips()).toEqual(['1 John 3:1']);
    await save(six);
    await correct('1 John 3:16');
    expect(await chips()).toEqual(['1 John 3:16']);
  });

  test('shrugs off a stray mark, but turns amber when its numbers are rewritten', async () => {
    const { correct, chips, save, ink } = await openWith('Jude 3:5');
    await correct('Jude 1:5');
    await save(later('1', { column: 8 }));
    expect(await chips()).toEqual(['Jude 1:5']);
    await save(ink.slice(-1), { deleted: true });
    await save(later('2', { column: 7 }));
    expect(await chips()).toEqual(['Check Jude 3:21']);
  });

  test('outside the canon is refused', async () => {
    const { confirm, reference, chips } = await openWith('Jude 3:5');
    expect(await confirm(reference, reference.passage)).toBe(false);
    expect(await chips()).toEqual(['Check Jude 3:5']);
  });

  test('that cannot be saved says so', async () => {
    const { correct, services, toast } = await openWith('Jude 3:5');
    services.disk.full = true;
    expect(await correct('Jude 1:5')).toBe(false);
    expect(toast().message).toContain('could not be saved');
  });
});

test('a dismissal outlives re-reading, and its toast undoes it', async () => {
  const { dismiss, reference, chips, save, toast } = await openWith('Mark 3');
  await dismiss(reference);
  await save(later('see Ps 23', { column: 12 }));
  expect(await chips()).toEqual(['Psalm 23']);
  await toast().action.onPress();
  expect(await chips()).toEqual(['Mark 3', 'Psalm 23']);
});

describe('linking lassoed ink', () => {
  test('brings back a dismissed reference, with its guesses', async () => {
    const { dismiss, link, confirm, reference, pageId, ink, stores, chips } =
      await openWith('Mark 3');
    await dismiss(reference);
    await chips();
    await link(pageId, ink);
    const { subject } = stores.correction.getState();
    expect(subject).toMatchObject({ rawText: 'Mark 3', strokeIds: reference.strokeIds });
    await confirm(subject, subject.candidates[0]);
    expect(await chips()).toEqual(['Mark 3']);
  });

  test('works without the model', async () => {
    const { link, confirm, pageId, save, stores, chips, recognizer } = await openWith('');
    recognizer.onRead = () => Promise.reject(new Error('No model'));
    const ink = fixedText('the shepherd');
    await save(ink);
    await link(pageId, ink);
    await confirm(stores.correction.getState().subject, parsePassage('Ps 23'));
    expect(await chips()).toEqual(['Psalm 23']);
  });
});

describe('an AI verdict', () => {
  const answer = ({ stores, reference }) => stores.addAiVerdict(reference, parsePassage('Jude 5'));

  test('confirms an amber reference, which can still be corrected', async () => {
    const app = await openWith('Jude 3:5');
    await app.save(later('more words', { row: 4 }));
    expect(await answer(app)).toBe(true);
    expect(await app.settled()).toMatchObject([{ status: 'confirmed', source: 'ai' }]);
    await app.correct('Judges 3:5');
    expect(await app.chips()).toEqual(['Judges 3:5']);
  });

  test.each([
    ['a correction', (app) => app.correct('Judges 3:5'), ['Judges 3:5']],
    ['a dismissal', (app) => app.dismiss(app.reference), []],
    ['added ink', (app) => app.save(later('1', { column: 8 })), ['Check Jude 3:51']],
    ['an erasure', (app) => app.save(app.ink, { deleted: true }), []],
  ])('is refused after %s', async (_, change, chips) => {
    const app = await openWith('Jude 3:5');
    await change(app);
    expect(await answer(app)).toBe(false);
    expect(await app.chips()).toEqual(chips);
  });
});
