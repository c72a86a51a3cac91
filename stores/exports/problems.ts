import { MAX_ITEM_LENGTH, MAX_NESTING } from '@/contract/backup';
import { MAX_BODY_BYTES } from '@/contract/sync';
import { InvalidBackup } from '@/lib/backup/InvalidBackup';
import { t } from '@/locales';

export interface Problem {
  title: string;
  cause: string;
}

const LIMITS = {
  maxLength: MAX_ITEM_LENGTH,
  maxNesting: MAX_NESTING,
  maxStoredKib: MAX_BODY_BYTES / 1024,
};

export function importFailure(error: unknown): Problem {
  if (!(error instanceof InvalidBackup))
    return { title: t('backup.import.failed'), cause: t('backup.import.failedCause') };
  const flaw = t(`backup.flaw.${error.flaw.code}`, { ...LIMITS, ...error.flaw });
  return { title: t('backup.import.invalid'), cause: t('backup.import.invalidCause', { flaw }) };
}

export const exportFailure = (): Problem => ({
  title: t('backup.export.failed'),
  cause: t('backup.export.failedCause'),
});

export const incompleteExport = (count: number): Problem => ({
  title: t('backup.export.incomplete'),
  cause: t('backup.export.leftOut', { count }),
});
