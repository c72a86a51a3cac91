import Share from 'lucide-react-native/icons/share';
import { useStore } from 'zustand';
import { Card, CardBody } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/hooks/useStores';
import { t } from '@/locales';
import { BackupProgress } from './BackupProgress';
import { CardButton } from './CardButton';
import { ProblemNotice } from './ProblemNotice';

export function ExportCard() {
  const { backup, backupHistory, saves } = useStores();
  const { step, exportProblem, exportAll, cancel } = useStore(backup);
  const { lastExportAt } = useStore(backupHistory);
  const { failing: unsaved, flush } = useStore(saves);
  return (
    <Card title={t('backup.export.heading')} footnote={t('backup.export.footnote')}>
      <CardBody>
        <Text>{t('backup.export.about')}</Text>
        <CardButton
          label={t('backup.export.button')}
          variant="filled"
          glyph={Share}
          disabled={step !== null}
          onPress={() => exportAll(flush())}
        />
        <Text variant="small" tone="muted">
          {lastExportAt === null
            ? t('backup.export.never')
            : t('backup.export.last', { date: new Date(lastExportAt) })}
        </Text>
      </CardBody>
      {step?.name === 'exporting' && <BackupProgress {...step} onCancel={cancel} />}
      {exportProblem && <ProblemNotice {...exportProblem} />}
      {unsaved && (
        <ProblemNotice title={t('backup.export.incomplete')} cause={t('backup.export.unsaved')} />
      )}
    </Card>
  );
}
