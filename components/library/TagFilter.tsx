import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Pill } from '@/components/ui/Pill';
import { useStores } from '@/hooks/useStores';
import { sortTags } from '@/lib/library/tags';
import { t } from '@/locales';
import { useLayout } from '@/theme/recipes';
import { space } from '@/theme/tokens';

export function TagFilter() {
  const { tags, filter, count, filterBy } = useStore(useStores().noteList);
  const { margin } = useLayout();
  // The chosen tag keeps its pill after its last note has gone, to say why the list is empty.
  const offered = filter && count === 0 ? sortTags([...tags, filter]) : tags;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('tags.filter')}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={[styles.pills, { paddingHorizontal: margin }]}
    >
      <Pill label={t('tags.all')} selected={!filter} onPress={() => filterBy(null)} />
      {offered.map((tag) => (
        <Pill
          key={tag.id}
          label={tag.name}
          dotColor={tag.color}
          selected={tag.id === filter?.id}
          onPress={() => filterBy(tag)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  pills: { gap: space.sm, paddingVertical: space.sm },
});
