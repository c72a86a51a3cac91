import { useEffect } from 'react';
import { useStore } from 'zustand';
import { ExportCard } from '@/components/exports/ExportCard';
import { ImportCard } from '@/components/exports/ImportCard';
import { Column, Header, Screen } from '@/components/ui/Screen';
import { useStores } from '@/hooks/useStores';
import { t } from '@/locales';
import { useLayout } from '@/theme/recipes';

export function BackupScreen() {
  const { backup } = useStores();
  const { isPhone } = useLayout();
  const importing = useStore(backup, ({ step }) => step !== null && step.name !== 'exporting');
  useEffect(() => () => backup.getState().leave(), [backup]);
  return (
    <Screen>
      <Header title={t('backup.title')} />
      <Column>
        {/* The summary and its buttons need the whole of a phone's screen. */}
        {!(isPhone && importing) && <ExportCard />}
        <ImportCard />
      </Column>
    </Screen>
  );
}
