import { createStore } from 'zustand/vanilla';
import type { Reference } from '@/lib/references/reference';
import { t } from '@/locales';
import type { Services } from '@/services';
import type { CoreStores } from '../core';
import type { Reader, View } from './reader';

/** Pages whose cached references are loaded in one database job. */
const BATCH = 20;

interface NoteReferences {
  noteId: string | null;
  /** In order. */
  pageIds: readonly string[];
  byPage: ReadonlyMap<string, readonly Reference[]>;
  /** All of them, in page order. */
  references: readonly Reference[];
  /** `reading` lasts until every page has been read once. */
  status: 'reading' | 'read' | 'failed';
  /** Follows a note, and reads the pages on screen first. */
  show(view: View): void;
  close(): void;
  retry(): void;
}

const CLOSED = {
  noteId: null,
  pageIds: [],
  byPage: new Map(),
  references: [],
  status: 'reading',
} satisfies Partial<NoteReferences>;

/** The references of the note that is open in the editor. */
export function createNoteReferences(services: Services, core: CoreStores, reader: Reader) {
  const { recognizer, readings } = services.references;
  const store = createStore<NoteReferences>()(() => ({ ...CLOSED, show, close, retry }));
  const { getState: get, setState: set } = store;
  const isOpen = (noteId: string) => get().noteId === noteId;

  function arrange(pageIds: readonly string[], updates: [string, Reference[]][] = []) {
    const byPage = new Map([...get().byPage, ...updates]);
    set({ pageIds, byPage, references: pageIds.flatMap((id) => byPage.get(id) ?? []) });
  }

  async function loadCached(noteId: string, pageIds: readonly string[]) {
    const missing = pageIds.filter((id) => !get().byPage.has(id));
    const pace = core.createPace();
    while (missing.length > 0) {
      const batch = missing.splice(0, BATCH);
      const found = await readings.references(batch);
      if (!isOpen(noteId)) return;
      arrange(
        get().pageIds,
        batch.map((id) => [id, found.filter(({ pageId }) => pageId === id)])
      );
      await pace();
    }
  }

  async function loadPages(noteId: string) {
    const pageIds = (await services.notebook.pages(noteId)).map(({ id }) => id);
    if (!isOpen(noteId)) return;
    arrange(pageIds);
    await loadCached(noteId, pageIds);
  }

  /** A failure is told once. Every later change tries again without a word. */
  async function refresh(noteId: string, loading?: Promise<void>) {
    const [succeeded] = await Promise.all([reader.read(noteId), loading]).catch(() => [false]);
    const status = succeeded ? 'read' : 'failed';
    if (!isOpen(noteId) || get().status === status) return;
    set({ status });
    if (succeeded) return;
    const action = { label: t('app.retry'), onPress: retry };
    core.toasts.getState().show(t('references.readFailed'), action);
  }

  function show(view: View) {
    const { noteId, pageIds } = view;
    reader.favour(view);
    if (isOpen(noteId)) {
      if (get().status !== 'read') refresh(noteId);
      return;
    }
    set({ ...CLOSED, noteId });
    // The chips on screen come first, since the rest takes longer in a longer note.
    const loadTheRest = () => refresh(noteId, loadPages(noteId));
    loadCached(noteId, pageIds).then(loadTheRest, loadTheRest);
    // If this fails, the first reading loads the model again and reports.
    recognizer.warmUp(core.createPace()).catch(() => {});
  }

  function close() {
    const { noteId } = get();
    reader.favour(null);
    set(CLOSED);
    // The last strokes may have been saved only as the note closed.
    if (noteId) reader.read(noteId);
  }

  function retry() {
    const { noteId } = get();
    if (!noteId) return;
    set({ status: 'reading' });
    refresh(noteId, loadPages(noteId));
  }

  reader.subscribe(({ noteId, pageId, references }) => {
    if (isOpen(noteId)) arrange(get().pageIds, [[pageId, references]]);
  });

  services.changes.subscribe(({ origin, touches }) => {
    const { noteId, pageIds } = get();
    if (!noteId) return;
    const isTouched = (pageId: string) => touches('stroke', pageId) || touches('reference', pageId);
    if (touches('page', noteId)) refresh(noteId, loadPages(noteId));
    else if (origin !== 'sync' || pageIds.some(isTouched)) refresh(noteId);
  });

  return store;
}
