import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PageThumbnail } from '@/components/library/PageThumbnail';
import { TagChips } from '@/components/library/TagChips';
import { PressArea } from '@/components/ui/PressArea';
import { Text } from '@/components/ui/Text';
import { useOpenNote } from '@/hooks/navigation';
import { t } from '@/locales';
import type { NoteHit } from '@/services/search/hits';
import { radius, size, space } from '@/theme/tokens';

/** A note that was found by its title or its tags. */
export const NoteResult = memo(function NoteResult({
  hit,
  width,
}: {
  hit: NoteHit;
  width: number;
}) {
  const openNote = useOpenNote();
  const { noteId, title, tags } = hit;
  const date = t('app.date', { date: new Date(hit.changedAt) });
  return (
    <PressArea
      aria-label={[title, date, ...tags.map(({ name }) => name)].join(', ')}
      onPress={() => openNote(noteId)}
      style={[styles.result, { width }]}
    >
      <PageThumbnail pageId={hit.firstPageId} ruling={hit.ruling} width={size.bar} />
      <View style={styles.words}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {date}
        </Text>
        <TagChips tags={tags} />
      </View>
    </PressArea>
  );
});

const styles = StyleSheet.create({
  result: { flexDirection: 'row', alignItems: 'center', gap: space.lg, borderRadius: radius.paper },
  words: { flex: 1, gap: space.xs },
});
