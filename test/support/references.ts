import { strokeToBody } from '@/lib/ink/stroke';
import { needsCheck } from '@/lib/references/reference';
import { formatPassage } from '@/lib/scripture/passage';
import { createReferenceServices } from '@/services/references';
import { createCoreStores } from '@/stores/core';
import { createReferenceStores } from '@/stores/references';
import { openCore } from './device';
import { fixedText, fixedTextRecognizer } from './fixedText';
import { saveNote } from './notes';
import { until } from './until';

/** `links.opened` collects what would have gone to a Bible app. */
export function testReferenceAdapters(recognizer = fixedTextRecognizer()) {
  const opened = [];
  return { recognizer, links: { kind: 'app', opened, open: async (url) => opened.push(url) } };
}

export const chipName = (reference) =>
  `${needsCheck(reference) ? 'Check ' : ''}${formatPassage(reference.passage)}`;

/** Adds, moves or brings back strokes, or with `{ deleted: true }` erases them. */
export const saveStrokes = ({ records }, pageId, strokes, { deleted = false } = {}) =>
  records.edit(
    strokes.map((stroke) => {
      const body = strokeToBody(stroke);
      return { kind: 'stroke', id: stroke.id, parentId: pageId, body, deleted };
    }),
    'editor'
  );

/** Saves a note with a page for each text, in ink that the fixed-text recogniser reads. */
export async function saveTextNote(services, texts: string[], fields = {}) {
  const note = await saveNote(services, { ...fields, pages: texts.map(() => []) });
  const ink = texts.map((text) => fixedText(text));
  for (const [at, strokes] of ink.entries()) await saveStrokes(services, note.pageIds[at], strokes);
  return { ...note, ink };
}

/** The real reference services and stores, over an empty database unless `storage` is given. */
export async function openReferences(adapters = testReferenceAdapters(), storage = undefined) {
  const base = storage ?? (await openCore());
  const services = { ...base, references: createReferenceServices(base, adapters) };
  const core = createCoreStores(services);
  const references = createReferenceStores(services, core);
  const { noteReferences, reader } = references;

  /** The open note's references, once the reader has caught up. */
  async function settled() {
    await until(() => noteReferences.getState().status !== 'reading');
    await reader.read(noteReferences.getState().noteId);
    return noteReferences.getState().references;
  }

  return {
    ...adapters,
    services,
    stores: { ...core, ...references },
    settled,
    chips: async () => (await settled()).map(chipName),

    /** Saves a note of `texts` and opens it at its first page. */
    async openNote(...texts: string[]) {
      const note = await saveTextNote(services, texts);
      noteReferences.getState().show({ noteId: note.noteId, pageIds: [note.pageIds[0]] });
      return note;
    },
  };
}
