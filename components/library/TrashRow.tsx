import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/hooks/useStores';
import { t } from '@/locales';
import type { TrashItem } from '@/services/library/trash';
import { themedStyles } from '@/theme/recipes';
import { size, space } from '@/theme/tokens';
import { PageThumbnail } from './PageThumbnail';

export function TrashRow({ id, title, pageNumber, pageId, ruling, daysLeft }: TrashItem) {
  const styles = useStyles();
  const { noteActions } = useStores();
  const name = pageNumber === null ? title : t('trash.page', { pageNumber, title });
  return (
    <View style={styles.row}>
      <PageThumbnail pageId={pageId} ruling={ruling} width={size.bar} />
      <View style={styles.words}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" tone="muted">
          {daysLeft === 1 ? t('trash.lastDay') : t('trash.daysLeft', { days: daysLeft })}
        </Text>
      </View>
      <Button
        label={t('trash.restore')}
        aria-label={t('trash.restoreItem', { name })}
        onPress={() => noteActions.restore(id)}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: space.md,
    borderTopWidth: size.hairline,
    borderTopColor: colors.hairline,
  },
  words: { flex: 1 },
}));
