import { useCallback } from 'react';
import type { Passage } from '@/contract/passage';
import { t } from '@/locales';
import { useAppNavigation } from '../navigation';
import { useStores } from '../useStores';

/** Opens a passage in the chosen Bible app, and offers Settings if that fails. */
export function useOpenPassage() {
  const { openPassage } = useStores();
  const navigation = useAppNavigation();
  return useCallback(
    (passage: Passage) =>
      openPassage(passage, {
        label: t('settings.title'),
        onPress: () => navigation.navigate('Settings'),
      }),
    [openPassage, navigation]
  );
}
