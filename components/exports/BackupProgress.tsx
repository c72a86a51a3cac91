import { CardBody } from '@/components/ui/Card';
import { t } from '@/locales';
import type { Working } from '@/stores/exports/backup';
import { JobProgress } from './JobProgress';

export function BackupProgress({ name, done, onCancel }: Working & { onCancel(): void }) {
  return (
    <CardBody>
      <JobProgress
        label={t(`backup.working.${name}`)}
        detail={t('backup.percent', { done })}
        done={done}
        onCancel={onCancel}
      />
    </CardBody>
  );
}
