import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { Tag } from '@/lib/library/tags';
import { t } from '@/locales';
import { themedStyles } from '@/theme/recipes';
import { radius, size, space } from '@/theme/tokens';

const SHOWN = 2;

/** A card's first tags, and how many more it has. */
export function TagChips({ tags }: { tags: Tag[] }) {
  const styles = useStyles();
  if (tags.length === 0) return null;
  return (
    <View style={styles.chips}>
      {tags.slice(0, SHOWN).map(({ id, name, color }) => (
        <View key={id} style={styles.chip}>
          <View style={[styles.dot, { backgroundColor: color }]} />
          <Text variant="caption" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
        </View>
      ))}
      {tags.length > SHOWN && (
        <Text variant="caption" tone="muted">
          {t('tags.others', { others: tags.length - SHOWN })}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chips: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: size.hairline,
    borderRadius: radius.round,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.round },
  name: { flexShrink: 1 },
}));
