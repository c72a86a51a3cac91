import { useFocusEffect } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { LoadFailed } from '@/components/library/LoadFailed';
import { TrashRow } from '@/components/library/TrashRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/navigation';
import { useStores } from '@/hooks/useStores';
import { DAYS_IN_TRASH } from '@/lib/library/trash';
import { t } from '@/locales';
import { useLayout } from '@/theme/recipes';
import { size, space } from '@/theme/tokens';

export function TrashScreen() {
  const { status, items, follow, reload } = useStore(useStores().trashList);
  const navigation = useAppNavigation();
  const { margin } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const explanation = t('trash.explanation', { days: DAYS_IN_TRASH });
  const room = {
    maxWidth: size.column + 2 * margin,
    paddingHorizontal: margin,
    paddingBottom: bottom + space.huge,
  };

  useFocusEffect(follow);

  return (
    <Screen>
      <Header title={t('trash.title')} />
      {status === 'failed' && <LoadFailed onRetry={reload} />}
      {status === 'ready' && items.length === 0 && (
        <EmptyState title={t('trash.empty')} message={explanation}>
          <Button label={t('trash.leave')} onPress={() => navigation.popTo('Notes')} />
        </EmptyState>
      )}
      {status === 'ready' && items.length > 0 && (
        <FlatList
          data={items}
          renderItem={({ item }) => <TrashRow {...item} />}
          // Each mounted row draws a picture.
          windowSize={3}
          contentContainerStyle={[styles.column, room]}
          ListHeaderComponent={
            <Text tone="muted" style={styles.explanation}>
              {explanation}
            </Text>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%' },
  explanation: { paddingVertical: space.lg },
});
