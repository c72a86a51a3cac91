import { useEffect } from 'react';
import { ExportCard } from '@/components/exports/ExportCard';
import { ImportCard } from '@/components/exports/ImportCard';
import { Column, Header, Screen } from '@/components/ui/Screen';
import { useStores } from '@/hooks/useStores';
import { t } from '@/locales';

export function BackupScreen() {
  const { backup } = useStores();
  useEffect(() => () => backup.getState().leave(), [backup]);
  return (
    <Screen>
      <Header title={t('backup.title')} />
      <Column>
        <ExportCard />
        <ImportCard />
      </Column>
    </Screen>
  );
}
