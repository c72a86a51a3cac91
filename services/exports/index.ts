import type { ByteSource } from '@/lib/backup/readBackup';
import type { Progress } from '@/lib/progress';
import type { CoreServices } from '../core';
import { exportBackup } from './exportBackup';
import type { Files } from './Files';
import { mergeImport, type StagedImport, stageImport } from './importBackup';
import type { Printer } from './Printer';
import { dropStaging } from './staging';

export interface ExportAdapters {
  files: Files;
  printer: Printer;
}

export function createExportServices(core: CoreServices, { files, printer }: ExportAdapters) {
  return {
    printer,

    async saveBackup(name: string, progress: Progress) {
      const file = files.createJson(name);
      try {
        const outcome = await exportBackup(core, progress, file.write);
        await file.deliver();
        return outcome;
      } catch (error) {
        file.discard();
        throw error;
      }
    },

    pickFile: () => files.pick(),
    stageImport: (file: ByteSource, progress: Progress) => stageImport(core, file, progress),
    mergeImport: (staged: StagedImport, progress: Progress) => mergeImport(core, staged, progress),
    /** It only frees storage, so if it fails, the next start or import will do. */
    discardImport: () => dropStaging(core.database).catch(() => {}),
  };
}
