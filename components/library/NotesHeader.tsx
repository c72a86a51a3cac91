import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { IconButton } from '@/components/ui/IconButton';
import { Menu, useMenu } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/navigation';
import { t } from '@/locales';
import { useLayout } from '@/theme/recipes';
import { space } from '@/theme/tokens';

/** The list's title and its ways to the other screens, followed by `children`. */
export function NotesHeader({ children }: { children?: ReactNode }) {
  const { navigate } = useAppNavigation();
  const { margin } = useLayout();
  const { anchor, open, menu } = useMenu();
  const places = [
    { label: t('notes.backup'), glyph: Archive, onPress: () => navigate('Backup') },
    { label: t('trash.title'), glyph: Trash, onPress: () => navigate('Trash') },
    { label: t('settings.title'), glyph: Settings, onPress: () => navigate('Settings') },
  ];
  return (
    <View style={[styles.header, { paddingHorizontal: margin, paddingTop: margin - space.sm }]}>
      <Text role="heading" variant="display" numberOfLines={1} style={styles.title}>
        {t('notes.title')}
      </Text>
      <SyncIndicator />
      <IconButton label={t('notes.search')} glyph={Search} onPress={() => navigate('Search')} />
      <IconButton
        label={t('notes.scriptureIndex')}
        glyph={BookOpen}
        onPress={() => navigate('ScriptureIndex')}
      />
      <IconButton ref={anchor} label={t('notes.more')} glyph={CircleEllipsis} onPress={open} />
      <Menu label={t('notes.more')} items={places} {...menu} />
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingBottom: space.md },
  title: { flex: 1 },
  action: { marginLeft: space.md },
});
