import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Menu, type MenuItem, useMenu } from '@/components/ui/Menu';
import { PressArea } from '@/components/ui/PressArea';
import { Text } from '@/components/ui/Text';
import { useOpenNote } from '@/hooks/navigation';
import { type Tag, tagsWithIds } from '@/lib/library/tags';
import { t } from '@/locales';
import type { ListedNote } from '@/services/library/listing';
import { radius, size, space } from '@/theme/tokens';
import { typeScale } from '@/theme/type';
import { PageThumbnail, thumbnailHeight } from './PageThumbnail';
import { TagChips } from './TagChips';

const TITLE_LINES = 2;

/** With room for a full title, the date and tags, so that the grid can place cards unmeasured. */
export function cardHeight(width: number, fontScale: number) {
  const lines = TITLE_LINES * typeScale.smallStrong.lineHeight + 2 * typeScale.caption.lineHeight;
  return thumbnailHeight(width) + Math.ceil(lines * fontScale) + space.xl;
}

interface Props {
  note: ListedNote;
  /** Every tag in use. */
  tags: Tag[];
  width: number;
  inView: boolean;
  menuFor(note: ListedNote): MenuItem[];
}

export const NoteCard = memo(function NoteCard({ note, tags, width, inView, menuFor }: Props) {
  const openNote = useOpenNote();
  const { anchor, open, menu } = useMenu();
  const { title } = note;
  const date = t('app.date', { date: new Date(note.changedAt) });
  const ownTags = tagsWithIds(tags, note.tagIds);
  const menuLabel = t('notes.options', { title });
  return (
    <View style={{ width }}>
      <PressArea
        aria-label={[title, date, ...ownTags.map(({ name }) => name)].join(', ')}
        onPress={() => openNote(note.id)}
        onLongPress={open}
        // As the finger lifts, a browser would click on whatever has opened under it.
        onTouchEnd={(event) => menu.at && event.preventDefault()}
        style={styles.card}
      >
        <PageThumbnail
          pageId={note.firstPageId}
          ruling={note.ruling}
          width={width}
          inView={inView}
        />
        <Text variant="smallStrong" numberOfLines={TITLE_LINES} style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {date}
        </Text>
        <TagChips tags={ownTags} />
      </PressArea>
      <IconButton
        ref={anchor}
        label={menuLabel}
        glyph={Ellipsis}
        tone="muted"
        onPress={open}
        style={[styles.options, { top: thumbnailHeight(width) }]}
      />
      <Menu label={menuLabel} items={menu.at ? menuFor(note) : []} {...menu} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.xs, borderRadius: radius.paper, userSelect: 'none' },
  title: { marginTop: space.sm, marginRight: size.target - space.sm, textAlign: 'left' },
  options: { position: 'absolute', right: -space.sm },
});
