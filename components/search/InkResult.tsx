import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressArea } from '@/components/ui/PressArea';
import { Text } from '@/components/ui/Text';
import { useOpenNote } from '@/hooks/navigation';
import { formatPassage } from '@/lib/scripture/passage';
import { t } from '@/locales';
import type { InkHit, Mention } from '@/services/search/hits';
import { paper } from '@/theme/paper';
import { radius, space } from '@/theme/tokens';
import { Excerpt } from './Excerpt';

interface Props {
  hit: InkHit | Mention;
  width: number;
  /** Called just before the note opens. */
  onOpen?(): void;
}

/** A written word or reference in its surroundings. It opens the note at that ink. */
export const InkResult = memo(function InkResult({ hit, width, onOpen }: Props) {
  const openNote = useOpenNote();
  const { noteId, pageId, box, title, isGuess } = hit;
  const passage = 'passage' in hit ? formatPassage(hit.passage) : null;
  const date = t('app.date', { date: new Date(hit.changedAt) });
  const doubt = isGuess ? t(passage ? 'search.unclear' : 'search.closeMatch') : null;

  function open() {
    onOpen?.();
    openNote(noteId, { pageId, box });
  }

  return (
    <PressArea
      aria-label={[title, passage, doubt, date].filter(Boolean).join(', ')}
      onPress={open}
      style={[styles.result, { width }]}
    >
      <Excerpt hit={hit} width={width} />
      <View>
        <View style={styles.line}>
          <Text variant="smallStrong" numberOfLines={1} style={styles.name}>
            {passage ?? title}
          </Text>
          {doubt && (
            <Text variant="caption" tone="muted" style={passage !== null && styles.amber}>
              {doubt}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          {passage && (
            <Text variant="small" numberOfLines={1} style={styles.name}>
              {title}
            </Text>
          )}
          <Text variant="caption" tone="muted">
            {date}
          </Text>
        </View>
      </View>
    </PressArea>
  );
});

const styles = StyleSheet.create({
  result: { gap: space.sm, borderRadius: radius.paper },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  name: { flexShrink: 1 },
  amber: {
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    backgroundColor: paper.warning,
    color: paper.text,
    overflow: 'hidden',
  },
});
