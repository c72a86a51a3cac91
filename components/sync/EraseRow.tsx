import { useState } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useSync } from '@/hooks/sync/useSync';
import { t } from '@/locales';

export function EraseRow() {
  const { provider, isErasing, eraseAccount } = useSync();
  const [isAsking, setAsking] = useState(false);
  function erase() {
    setAsking(false);
    eraseAccount();
  }
  return (
    <>
      <Row
        label={t('sync.erase.action')}
        detail={t(isErasing ? 'sync.erase.working' : 'sync.erase.detail')}
        tone="danger"
        disabled={isErasing}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Dialog
          title={t('sync.erase.title')}
          message={t('sync.erase.message')}
          onCancel={() => setAsking(false)}
          confirm={{ label: t('sync.erase.confirm'), destructive: true, onPress: erase }}
        >
          <Text tone="muted">{t('sync.erase.revoke', { provider })}</Text>
        </Dialog>
      )}
    </>
  );
}
