import { useState } from 'react';
import { Card, CardBody } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/hooks/useStores';
import { t } from '@/locales';
import type { ProviderName } from '@/stores/cleanup/setup';
import { ProviderChoice } from './ProviderChoice';

/** The only way in which a provider is turned on. */
export function Consent({ proposed, onClose }: { proposed: ProviderName; onClose(): void }) {
  const { settings } = useStores().cleanupSetup;
  const [name, setName] = useState(proposed);
  const provider = t(`cleanup.providers.${name}`);
  const agree = () => {
    settings.setState({ provider: name });
    onClose();
  };
  return (
    <Dialog
      title={t('cleanup.consent.title', { provider })}
      message={t(name === 'device' ? 'cleanup.consent.onDevice' : 'cleanup.consent.hosted', {
        provider,
      })}
      confirm={{ label: t('cleanup.consent.agree'), onPress: agree }}
      onCancel={onClose}
    >
      <Card title={t('cleanup.consent.exampleTitle')}>
        <CardBody>
          <Text variant="small">{t('cleanup.consent.example')}</Text>
        </CardBody>
      </Card>
      <Card title={t('cleanup.provider')}>
        <ProviderChoice value={name} onChange={setName} />
      </Card>
    </Dialog>
  );
}
