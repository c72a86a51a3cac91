import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useSync } from '@/hooks/sync/useSync';
import { t } from '@/locales';
import { isQuestion } from '@/stores/sync/status';
import { describeProgress } from './describeProgress';
import { LOOKS } from './looks';

export function SyncBanner() {
  const { providers, provider, status, progress, signingInWith, signIn, openSheet } = useSync();
  const { state, glyph } = LOOKS[status];
  if (progress) return <Banner glyph={glyph} message={describeProgress(progress)} />;
  if (providers.length === 0 || state !== 'off') return null;
  return (
    <Banner glyph={glyph} message={t('sync.banner')}>
      {isQuestion(status) ? (
        <Button variant="plain" label={t('sync.review')} onPress={openSheet} />
      ) : (
        <Button
          variant="plain"
          label={t('sync.signIn')}
          busy={signingInWith !== null}
          onPress={provider ? () => signIn(provider) : openSheet}
        />
      )}
    </Banner>
  );
}
