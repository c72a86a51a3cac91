import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSync } from '@/hooks/sync/useSync';
import { t } from '@/locales';

/** What signing in means, and a button for each provider. Its parent spaces them. */
export function SignIn() {
  const { providers, provider, signingInWith, signIn } = useSync();
  return (
    <>
      <Text>{provider ? t('sync.lapsed', { provider }) : t('sync.invitation')}</Text>
      {providers.map((name) => (
        <Button
          key={name}
          label={t('sync.signInWith', { provider: name })}
          busy={signingInWith === name}
          disabled={signingInWith !== null}
          onPress={() => signIn(name)}
        />
      ))}
    </>
  );
}
