import { createStore } from 'zustand/vanilla';
import { fileNameFor } from '@/lib/pdf/fileName';
import { pageMarkup } from '@/lib/pdf/pageMarkup';
import { t } from '@/locales';
import type { Services } from '@/services';
import type { CoreStores } from '../core';
import { createJob, type Job } from './job';

interface PdfExport {
  /** The page in hand, while a PDF is being made. */
  making: { number: number; pageCount: number } | null;
  exportNote(noteId: string): Promise<void>;
  cancel(): void;
}

export function createPdfExport(
  { notebook, exports: { printer } }: Pick<Services, 'notebook' | 'exports'>,
  core: CoreStores
) {
  const { show } = core.toasts.getState();
  let current: Job | null = null;

  return createStore<PdfExport>()((set, get) => {
    async function prepare(noteId: string, { pace }: Job) {
      const [note, pages] = await Promise.all([notebook.note(noteId), notebook.pages(noteId)]);
      if (!note) return null;
      const { title, ruling } = note;
      // A note with no stored page shows a blank one.
      const pageCount = Math.max(1, pages.length);
      return printer.prepare({
        title,
        fileName: fileNameFor(title) || t('pdf.untitled'),
        pageCount,
        async page(index) {
          await pace();
          set({ making: { number: index + 1, pageCount } });
          const strokes = index < pages.length ? await notebook.strokes(pages[index].id, pace) : [];
          return pageMarkup(ruling, strokes, pace);
        },
      });
    }

    function finish(job: Job | null) {
      if (current !== job) return;
      current = null;
      set({ making: null });
    }

    return {
      making: null,

      async exportNote(noteId) {
        if (current) return show(t('pdf.busy'));
        const job = createJob(core.createPace());
        current = job;
        try {
          const printout = await prepare(noteId, job).finally(() => finish(job));
          if (job.isCancelled()) printout?.discard?.();
          else await printout?.deliver();
        } catch {
          const retry = { label: t('app.retry'), onPress: () => get().exportNote(noteId) };
          if (!job.isCancelled()) show(t('pdf.failed'), retry);
        }
      },

      // The system's printer cannot be interrupted, so the job is left to end out of sight.
      cancel() {
        current?.cancel();
        finish(current);
      },
    };
  });
}
