import { useState } from 'react';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/Row';
import { useStores } from '@/hooks/useStores';
import { t } from '@/locales';
import type { ProviderName } from '@/stores/cleanup/setup';
import { AccountFields } from './AccountFields';
import { Consent } from './Consent';
import { ProviderChoice } from './ProviderChoice';

export function CleanupSettings() {
  const { settings, offered } = useStores().cleanupSetup;
  const { provider } = useStore(settings);
  const [proposed, setProposed] = useState<ProviderName | null>(null);
  return (
    <>
      <Card title={t('cleanup.title')}>
        <SwitchRow
          label={t('cleanup.title')}
          detail={t('cleanup.detail')}
          value={provider !== null}
          onChange={(on) =>
            on ? setProposed(offered()[0]) : settings.setState({ provider: null })
          }
        />
        {provider && <ProviderChoice value={provider} onChange={setProposed} />}
        {provider && provider !== 'device' && <AccountFields key={provider} vendor={provider} />}
      </Card>
      {proposed && <Consent proposed={proposed} onClose={() => setProposed(null)} />}
    </>
  );
}
