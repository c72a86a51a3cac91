import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Progress } from '@/lib/progress';
import { t } from '@/locales';
import type { Services } from '@/services';
import type { PickedFile } from '@/services/exports/Files';
import type { ImportSummary } from '@/services/exports/importBackup';
import type { CoreStores } from '../core';
import { createJob, type Job } from './job';
import { exportFailure, importFailure, incompleteExport, type Problem } from './problems';

export interface Working {
  name: 'exporting' | 'reading' | 'merging';
  done: number;
}

export interface Review {
  name: 'review';
  fileName: string;
  summary: ImportSummary;
  answer(merge: boolean): void;
}

interface Backup {
  step: Working | Review | null;
  exportProblem: Problem | null;
  importProblem: Problem | null;
  /** Waits for `saved`, since the last strokes may still be on their way to the database. */
  exportAll(saved: Promise<void>): Promise<void>;
  /** Picks a file, checks it, and waits at the review for an answer. */
  importFile(): Promise<void>;
  cancel(): void;
  /** The screen has closed. Only a merge, which the user has agreed to, carries on. */
  leave(): void;
}

const historySchema = z.object({ lastExportAt: z.number().nullable().catch(null) });

const NO_PROBLEMS = { exportProblem: null, importProblem: null };

/** The local date, year first, so that backups sort by name. */
function dayOf(time: number) {
  const offsetMs = new Date(time).getTimezoneOffset() * 60_000;
  return new Date(time - offsetMs).toISOString().slice(0, 10);
}

export function createBackup(
  { exports: service, device }: Pick<Services, 'exports' | 'device'>,
  core: CoreStores
) {
  const backupHistory = core.settings('backup', historySchema);
  const say = (message: string) => core.toasts.getState().show(message);
  let job: Job | undefined;

  const backup = createStore<Backup>()((set, get) => {
    function begin(name: Working['name']): Progress {
      job = createJob(core.createPace());
      const { pace } = job;
      let shown = 0;
      set({ step: { name, done: shown }, ...NO_PROBLEMS });
      return (done) => {
        if (Math.abs(done - shown) >= 0.01) {
          shown = done;
          set({ step: { name, done } });
        }
        return pace();
      };
    }

    const review = (fileName: string, summary: ImportSummary) =>
      new Promise<boolean>((answer) =>
        set({ step: { name: 'review', fileName, summary, answer } })
      );

    async function runExport(saved: Promise<void>): Promise<Problem | null> {
      const progress = begin('exporting');
      await saved;
      const now = device.now();
      try {
        const name = t('backup.fileName', { day: dayOf(now) });
        const { leftOut } = await service.saveBackup(name, progress);
        backupHistory.setState({ lastExportAt: now });
        if (leftOut > 0) return incompleteExport(leftOut);
      } catch {
        if (!job?.isCancelled()) return exportFailure();
        say(t('backup.export.canceled'));
      }
      return null;
    }

    async function runImport(file: PickedFile): Promise<Problem | null> {
      try {
        const staged = await service.stageImport(file, begin('reading'));
        if (await review(file.name, staged.summary)) {
          await service.mergeImport(staged, begin('merging'));
          say(t('backup.import.merged'));
        }
      } catch (error) {
        if (!job?.isCancelled()) return importFailure(error);
        say(t('backup.import.canceled'));
      }
      return null;
    }

    return {
      step: null,
      ...NO_PROBLEMS,

      async exportAll(saved) {
        if (!get().step) set({ exportProblem: await runExport(saved), step: null });
      },

      async importFile() {
        const file = await service
          .pickFile()
          .catch((error) => set({ importProblem: importFailure(error) }));
        if (!file) return;
        if (!get().step) {
          const importProblem = await runImport(file);
          // A merge may outlast the screen.
          if (importProblem && get().step?.name === 'merging') say(t('backup.import.notMerged'));
          set({ importProblem, step: null });
          await service.discardImport();
        }
        file.release();
      },

      cancel() {
        const { step } = get();
        if (step?.name === 'review') step.answer(false);
        else job?.cancel();
      },

      leave() {
        if (get().step?.name !== 'merging') get().cancel();
        set(NO_PROBLEMS);
      },
    };
  });

  // An import that the app's closing cut short has left its staged records behind.
  core.whenReady(service.discardImport);
  return { backup, backupHistory };
}
