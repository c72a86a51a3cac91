import BookOpen from 'lucide-react-native/icons/book-open';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { PressArea } from '@/components/ui/PressArea';
import { Text } from '@/components/ui/Text';
import { toggleState } from '@/components/ui/toggleState';
import { useStores } from '@/hooks/useStores';
import { needsCheck } from '@/lib/references/reference';
import { t } from '@/locales';
import { paper } from '@/theme/paper';
import { themedStyles, useLayout } from '@/theme/recipes';
import { radius, size, space } from '@/theme/tokens';
import { tally } from './wording';

/** Opens the drawer. Its count turns amber while any reference needs a check. */
export function ReferencesButton({ active, onPress }: { active: boolean; onPress(): void }) {
  const styles = useStyles();
  const { isPhone } = useLayout();
  const references = useStore(useStores().noteReferences, (note) => note.references);
  const isAmber = references.some(needsCheck);
  const tone = active ? 'accent' : 'text';
  return (
    <PressArea
      aria-label={t('references.title')}
      accessibilityHint={tally(references)}
      {...toggleState(active)}
      onPress={onPress}
      style={[styles.button, isPhone && styles.compact, active && styles.active]}
    >
      <Icon glyph={BookOpen} tone={tone} />
      {!isPhone && (
        <Text variant="smallStrong" tone={tone}>
          {t('references.title')}
        </Text>
      )}
      {references.length > 0 && (
        <View style={[styles.badge, isAmber && styles.amber]}>
          <Text variant="captionStrong" tone="onAccent" style={isAmber && styles.onAmber}>
            {references.length}
          </Text>
        </View>
      )}
    </PressArea>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  compact: { gap: space.xs, paddingHorizontal: space.xs },
  active: { backgroundColor: colors.tint },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: size.icon,
    minHeight: size.icon,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  amber: { backgroundColor: paper.warning },
  onAmber: { color: paper.text },
}));
