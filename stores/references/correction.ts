import { createStore } from 'zustand/vanilla';
import type { Passage } from '@/contract/passage';
import { boxOfStrokes, type Stroke } from '@/lib/ink/stroke';
import type { Reference } from '@/lib/references/reference';
import { type ReadInk, verdictOn } from '@/lib/references/verdicts';
import { isInCanon } from '@/lib/scripture/canon';
import { t } from '@/locales';
import type { Services } from '@/services';
import type { CoreStores } from '../core';
import type { createNoteReferences } from './noteReferences';

/** Lassoed ink that has no chip. */
export interface UnlinkedInk extends ReadInk {
  pageId: string;
}

export type CorrectionSubject = Reference | UnlinkedInk;

interface Correction {
  /** What the Correction sheet is open on. */
  subject: CorrectionSubject | null;
  open(reference: Reference): void;
  /** Opens the sheet on any ink, with the recogniser's best guesses. */
  link(pageId: string, strokes: readonly Stroke[]): Promise<void>;
  close(): void;
  /** These two resolve to whether the verdict was saved. */
  confirm(subject: CorrectionSubject, passage: Passage): Promise<boolean>;
  dismiss(reference: Reference): Promise<boolean>;
}

/** A few lines' worth, so that the sheet opens at once however much was lassoed. */
const STROKES_GUESSED_AT = 200;

const NO_GUESS = { text: '', candidates: [] };

export function createCorrection(
  { references: { recognizer, verdicts } }: Services,
  { toasts }: CoreStores,
  noteReferences: ReturnType<typeof createNoteReferences>
) {
  function tellUnsaved() {
    toasts.getState().show(t('correction.notSaved'));
    return null;
  }

  async function guessAt(pageId: string, strokes: readonly Stroke[]): Promise<UnlinkedInk> {
    // Without the model, the writer can still pick the passage by hand.
    const { text, candidates } = await recognizer
      .guessPassage(strokes.filter(({ tool }) => tool === 'pen').slice(0, STROKES_GUESSED_AT))
      .catch(() => NO_GUESS);
    const box = boxOfStrokes(strokes);
    return { pageId, strokeIds: strokes.map(({ id }) => id), box, rawText: text, candidates };
  }

  return createStore<Correction>()((set) => ({
    subject: null,
    open: (subject) => set({ subject }),
    close: () => set({ subject: null }),

    async link(pageId, strokes) {
      const isSelection = ({ strokeIds }: Reference) =>
        strokeIds.length === strokes.length && strokes.every(({ id }) => strokeIds.includes(id));
      const { noteId, byPage } = noteReferences.getState();
      const subject = byPage.get(pageId)?.find(isSelection) ?? (await guessAt(pageId, strokes));
      if (noteReferences.getState().noteId === noteId) set({ subject });
    },

    async confirm(subject, passage) {
      if (!isInCanon(passage)) return false;
      const verdict = verdictOn(subject, passage, 'corrected');
      return (await verdicts.add(subject.pageId, verdict).catch(tellUnsaved)) !== null;
    },

    async dismiss(reference) {
      const { pageId, passage } = reference;
      const verdict = verdictOn(reference, passage, 'dismissed');
      const id = await verdicts.add(pageId, verdict).catch(tellUnsaved);
      if (id === null) return false;
      toasts.getState().show(t('correction.dismissed'), {
        label: t('correction.undoDismissal'),
        onPress: () => verdicts.withdraw(pageId, id).catch(tellUnsaved),
      });
      return true;
    },
  }));
}
