import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useStore } from 'zustand';
import { Card, CardBody } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/hooks/useStores';
import { t } from '@/locales';
import { BackupProgress } from './BackupProgress';
import { CardButton } from './CardButton';
import { ImportReview } from './ImportReview';
import { ProblemNotice } from './ProblemNotice';

export function ImportCard() {
  const { step, importProblem, importFile, cancel } = useStore(useStores().backup);
  return (
    <Card title={t('backup.import.heading')}>
      <CardBody>
        <Text>{t('backup.import.about')}</Text>
        <CardButton
          label={t('backup.import.button')}
          glyph={FolderOpen}
          disabled={step !== null}
          onPress={importFile}
        />
      </CardBody>
      {(step?.name === 'reading' || step?.name === 'merging') && (
        <BackupProgress {...step} onCancel={cancel} />
      )}
      {step?.name === 'review' && <ImportReview {...step} />}
      {importProblem && <ProblemNotice {...importProblem} />}
    </Card>
  );
}
