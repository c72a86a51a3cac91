import { Card, CardBody } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useSync } from '@/hooks/sync/useSync';
import { t } from '@/locales';
import { EraseRow } from './EraseRow';
import { SignIn } from './SignIn';
import { StatusRow } from './StatusRow';

export function SyncSettings() {
  const { providers, provider, status, staysSignedIn, isErasing, signOut } = useSync();
  if (providers.length === 0) {
    return (
      <Card title={t('sync.title')}>
        <Row label={t('sync.notSetUp')} detail={t('sync.notSetUpDetail')} />
      </Card>
    );
  }
  const footnote = staysSignedIn ? undefined : t('sync.forgetsSignIn');
  if (status === 'off') {
    return (
      <Card title={t('sync.title')} footnote={footnote}>
        <CardBody>
          <SignIn />
        </CardBody>
      </Card>
    );
  }
  return (
    <Card title={t('sync.title')} footnote={footnote}>
      <StatusRow />
      <Row
        label={t('sync.signOut')}
        detail={t('sync.signedInWith', { provider })}
        tone="accent"
        disabled={isErasing}
        onPress={signOut}
      />
      <EraseRow />
    </Card>
  );
}
