import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/hooks/useStores';
import { t } from '@/locales';
import { useLayout } from '@/theme/recipes';
import { space } from '@/theme/tokens';

/** Says so while some pages are still unread, and hurries them along. */
export function ReadingNotice() {
  const { status, pagesLeft, pagesRead, catchUp } = useStore(useStores().backgroundReading);
  const { margin } = useLayout();
  useFocusEffect(useCallback(() => void catchUp(), [catchUp]));

  if (status !== 'failed' && pagesLeft === 0) return null;
  return (
    <View style={[styles.notice, { paddingHorizontal: margin }]}>
      {status === 'failed' ? (
        <Banner message={t('backgroundReading.failed')}>
          <Button variant="plain" label={t('app.retry')} onPress={catchUp} />
        </Banner>
      ) : (
        <>
          <Text variant="small" tone="muted">
            {t('backgroundReading.left', { count: pagesLeft })}
          </Text>
          <ProgressBar
            label={t('backgroundReading.label')}
            done={pagesRead / (pagesRead + pagesLeft)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: space.sm, paddingVertical: space.sm } });
