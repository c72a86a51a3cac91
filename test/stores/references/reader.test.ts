import { untilState } from '../../support/editor';
import { fixedText, fixedTextRecognizer } from '../../support/fixedText';
import {
  chipName,
  openReferences,
  saveStrokes,
  saveTextNote,
  testReferenceAdapters,
} from '../../support/references';
import { until } from '../../support/until';

/** Runs `interruption` in the middle of the next reading. */
function duringNextReading(recognizer, interruption) {
  recognizer.onRead = async () => {
    recognizer.onRead = async () => {};
    await interruption();
  };
}

test('lists the references of an open note in page order', async () => {
  const { openNote, chips } = await openReferences();
  await openNote('John 3:16 and Jude 3:5', 'no verse here', 'Rom 8:28');
  expect(await chips()).toEqual(['John 3:16', 'Check Jude 3:5', 'Romans 8:28']);
});

test('reads only the changed line, and only once the pen has rested', async () => {
  const { openNote, chips, services, stores, recognizer } = await openReferences();
  const { pageIds } = await openNote('John 3:16');
  await chips();
  const whileWriting = [];
  recognizer.onRead = async () => whileWriting.push(stores.pen.getState().isWriting);

  stores.pen.getState().down();
  stores.pen.getState().lift();
  await saveStrokes(services, pageIds[0], fixedText('Ps 23', { row: 3 }));

  expect(await chips()).toEqual(['John 3:16', 'Psalm 23']);
  expect(whileWriting).toEqual([false]);
  expect(recognizer.linesRead).toEqual(['John 3:16', 'Ps 23']);
});

test('never shows a reading of ink that changed while it was being read', async () => {
  const { openNote, chips, services, stores, recognizer } = await openReferences();
  const { pageIds } = await openNote('');
  await chips();
  const shown = new Set();
  stores.noteReferences.subscribe(({ references }) =>
    references.map((r) => shown.add(chipName(r)))
  );

  duringNextReading(recognizer, () =>
    saveStrokes(services, pageIds[0], fixedText('6', { column: 8 }))
  );
  await saveStrokes(services, pageIds[0], fixedText('John 3:1'));

  await chips();
  expect([...shown]).toEqual(['John 3:16']);
});

test('reads only pen strokes', async () => {
  const { openNote, chips, services } = await openReferences();
  const { pageIds } = await openNote('Rom 8:2');
  await saveStrokes(services, pageIds[0], [
    ...fixedText('8', { column: 7, tool: 'highlighter' }),
    ...fixedText('Ps 23', { row: 2, tool: 'shape', shapeKind: 'rect' }),
  ]);
  expect(await chips()).toEqual(['Romans 8:2']);
});

describe('a bare verse', () => {
  test('follows the last passage on the pages above as they change', async () => {
    const { openNote, chips, services } = await openReferences();
    const { noteId, pageIds } = await openNote('Luke 15', 'the lost son', 'v. 20');
    const page = (at, change) =>
      services.records.edit([{ kind: 'page', id: pageIds[at], parentId: noteId, ...change }]);
    expect(await chips()).toEqual(['Luke 15', 'Luke 15:20']);

    await saveStrokes(services, pageIds[1], fixedText('Acts 2:1', { row: 4 }));
    expect(await chips()).toEqual(['Luke 15', 'Acts 2:1', 'Acts 2:20']);

    await page(1, { body: { position: -1 } });
    expect(await chips()).toEqual(['Acts 2:1', 'Luke 15', 'Luke 15:20']);

    await page(0, { deleted: true });
    expect(await chips()).toEqual(['Acts 2:1', 'Acts 2:20']);
  });

  test('gets no chip while a page between it and the passage is unread', async () => {
    const { services, stores } = await openReferences();
    const { noteId, pageIds } = await saveTextNote(services, ['Luke 15', 'Acts 2:1', 'v. 20']);
    const last = async () => (await services.references.readings.references([pageIds[2]]))[0];
    await stores.reader.read(noteId, pageIds[0]);
    await stores.reader.read(noteId, pageIds[2]);
    expect(await last()).toBeUndefined();

    await stores.reader.read(noteId, pageIds[1]);
    expect(chipName(await last())).toBe('Acts 2:20');
  });

  test('costs no work on the pages that it passes over', async () => {
    const { openNote, chips, services, stores } = await openReferences();
    const { pageIds } = await openNote('Luke 15', 'prose', 'more prose', 'v. 20');
    await chips();
    const updated = [];
    stores.reader.subscribe(({ pageId }) => updated.push(pageId));
    await saveStrokes(services, pageIds[0], fixedText('Acts 2:1', { row: 4 }));
    await chips();
    expect(updated).toEqual([pageIds[0], pageIds[3]]);
  });
});

describe('the queue', () => {
  test('takes the pages on screen first', async () => {
    const { services, stores, recognizer, settled } = await openReferences();
    const { noteId, pageIds } = await saveTextNote(services, ['one', 'two', 'three', 'four']);
    stores.noteReferences.getState().show({ noteId, pageIds: [pageIds[2]] });
    await settled();
    expect(recognizer.linesRead).toEqual(['three', 'two', 'one', 'four']);
  });

  test('sets another note aside for the open one, and then finishes it', async () => {
    const { services, stores, recognizer, openNote } = await openReferences();
    const other = await saveTextNote(services, ['old one', 'old two']);
    duringNextReading(recognizer, () => openNote('open').then(services.device.nextTurn));
    expect(await stores.reader.read(other.noteId)).toBe(true);
    expect(recognizer.linesRead).toEqual(['open', 'old one', 'old two']);
  });

  test('still reads what was written just before the note closed', async () => {
    const { services, stores, openNote, settled } = await openReferences();
    const { noteId, pageIds } = await openNote('Jude 3:5');
    await settled();
    stores.pen.getState().down();
    stores.pen.getState().lift();
    stores.noteReferences.getState().close();
    await saveStrokes(services, pageIds[0], fixedText('Rom 8:28', { row: 2 }));

    await until(() => stores.firstReference(noteId));
    expect(chipName(await stores.firstReference(noteId))).toBe('Romans 8:28');
    expect(stores.noteReferences.getState().references).toEqual([]);
  });
});

describe('the cache', () => {
  async function restartWith(version) {
    const first = await openReferences();
    const { noteId, pageIds } = await first.openNote('John 3:16', 'Ps 23');
    await first.settled();
    const adapters = testReferenceAdapters(fixedTextRecognizer(version));
    const second = await openReferences(adapters, first.services);
    const backlog = await second.services.references.readings.backlog();
    second.stores.noteReferences.getState().show({ noteId, pageIds: [pageIds[0]] });
    expect(await second.chips()).toEqual(['John 3:16', 'Psalm 23']);
    return { backlog: backlog.map(({ pages }) => pages), read: adapters.recognizer.linesRead };
  }

  test('spares a restart from reading anything', async () => {
    expect(await restartWith('fixed')).toEqual({ backlog: [], read: [] });
  });

  test('is rebuilt for a new recogniser', async () => {
    expect(await restartWith('newer')).toEqual({ backlog: [2], read: ['John 3:16', 'Ps 23'] });
  });

  test('counts a reordered note as behind, and a deleted one not at all', async () => {
    const { services, stores } = await openReferences();
    const { records, references } = services;
    const { noteId, pageIds } = await saveTextNote(services, ['Luke 15', 'v. 20']);
    await stores.reader.read(noteId);
    await records.edit([{ kind: 'page', id: pageIds[0], parentId: noteId, body: { position: 5 } }]);
    expect(await references.readings.backlog()).toEqual([{ noteId, pages: 2 }]);
    await records.edit([{ kind: 'note', id: noteId, parentId: null, deleted: true }]);
    expect(await references.readings.backlog()).toEqual([]);
  });

  test('keeps no text of a purged page, even one that was being read', async () => {
    const { services, stores, recognizer } = await openReferences();
    const { noteId, pageIds } = await saveTextNote(services, ['John 3:16', 'private']);
    await stores.reader.read(noteId, pageIds[0]);
    duringNextReading(recognizer, () => services.database.run('UPDATE records SET body = NULL'));
    await stores.reader.read(noteId);
    const left = 'SELECT pageId FROM page_readings UNION SELECT pageId FROM page_references';
    expect(await services.database.all(left)).toEqual([]);
  });
});

describe('a failure', () => {
  test('of the model is told once, and Retry reads the ink', async () => {
    const { services, stores, recognizer, openNote, chips } = await openReferences();
    const told = [];
    stores.toasts.subscribe(({ current }) => current && told.push(current));
    recognizer.onRead = () => Promise.reject(new Error('No model'));
    const { pageIds } = await openNote('John 3:16');
    await untilState(stores.noteReferences, ({ status }) => status === 'failed');
    await saveStrokes(services, pageIds[0], fixedText('Ps 23', { row: 2 }));
    expect(await chips()).toEqual([]);
    expect(told).toMatchObject([{ message: expect.stringContaining('could not be read') }]);

    recognizer.onRead = async () => {};
    stores.toasts.getState().dismiss();
    told[0].action.onPress();
    await untilState(stores.noteReferences, ({ status }) => status === 'read');
    expect(await chips()).toEqual(['John 3:16', 'Psalm 23']);
  });

  test('leaves no chip on ink that has changed since it was last read', async () => {
    const { services, stores, recognizer, openNote, chips } = await openReferences();
    const { pageIds } = await openNote('John 3:1');
    await chips();
    recognizer.onRead = () => Promise.reject(new Error('No model'));
    await saveStrokes(services, pageIds[0], fixedText('6', { column: 8 }));
    expect(await chips()).toEqual([]);
    stores.toasts.getState().dismiss();
  });

  test('on one page does not keep the others from being read', async () => {
    const { services, stores, recognizer } = await openReferences();
    const { noteId } = await saveTextNote(services, ['bad', 'good']);
    duringNextReading(recognizer, () => Promise.reject(new Error('Unreadable')));
    expect(await stores.reader.read(noteId)).toBe(false);
    expect(recognizer.linesRead).toEqual(['good']);
  });

  test('of the disk ends the job early, and the next one succeeds', async () => {
    const { services, stores, recognizer } = await openReferences();
    const { noteId } = await saveTextNote(services, Array(10).fill('John 3:16'));
    services.disk.full = true;
    expect(await stores.reader.read(noteId)).toBe(false);
    expect(recognizer.linesRead).toHaveLength(1);
    services.disk.full = false;
    expect(await stores.reader.read(noteId)).toBe(true);
  });
});
