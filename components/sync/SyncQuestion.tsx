import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSync } from '@/hooks/sync/useSync';
import { t } from '@/locales';
import { isQuestion } from '@/stores/sync/status';
import { SignIn } from './SignIn';
import { StatusRow } from './StatusRow';

/**
 * Asks whatever sync needs to know: whether to sign in, to retry, or to upload to another account.
 * It is one sheet throughout, since iOS cannot present a modal while another is leaving.
 */
export function SyncQuestion() {
  const { status, staysSignedIn, isSheetOpen, closeSheet, uploadHere, signOut } = useSync();
  if (!isSheetOpen) return null;
  if (isQuestion(status)) {
    const answers = (
      <>
        <Button label={t('sync.signOut')} onPress={signOut} />
        <Button variant="filled" label={t('sync.question.upload')} onPress={uploadHere} />
      </>
    );
    return (
      <Sheet title={t(`sync.question.${status}.title`)} onClose={closeSheet} footer={answers}>
        <Text>{t(`sync.question.${status}.message`)}</Text>
        <Text>{t(`sync.question.${status}.effect`)}</Text>
      </Sheet>
    );
  }
  return (
    <Sheet title={t('sync.title')} onClose={closeSheet}>
      {status === 'off' ? <SignIn /> : <StatusRow style={styles.flush} />}
      {!staysSignedIn && (
        <Text variant="small" tone="muted">
          {t('sync.forgetsSignIn')}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ flush: { paddingHorizontal: 0 } });
