import InsertAfter from 'lucide-react-native/icons/between-horizontal-end';
import InsertBefore from 'lucide-react-native/icons/between-horizontal-start';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { PageThumbnail } from '@/components/library/PageThumbnail';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Menu, useMenu } from '@/components/ui/Menu';
import { PressArea } from '@/components/ui/PressArea';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Ruling } from '@/contract/bodies';
import { useEditor, useEditorState } from '@/hooks/editor/useEditor';
import { PAGE_HEIGHT, PAGE_WIDTH } from '@/lib/ink/page';
import { t } from '@/locales';
import { themedStyles, useLayout } from '@/theme/recipes';
import { radius, size, space } from '@/theme/tokens';

const THUMBNAIL_WIDTH = 128;
const CELL_WIDTH = THUMBNAIL_WIDTH + 2 * space.sm;
const CELL_HEIGHT =
  Math.ceil((THUMBNAIL_WIDTH * PAGE_HEIGHT) / PAGE_WIDTH) + space.sm + size.target;

/** Every page of the note, to jump to, insert beside, move or delete. */
export function PageGrid({ ruling, onClose }: { ruling: Ruling; onClose(): void }) {
  const styles = useStyles();
  const editor = useEditor();
  const pages = useEditorState((state) => state.pages);
  const columns = Math.max(
    2,
    Math.floor(Math.min(useLayout().width - space.huge, size.column) / CELL_WIDTH)
  );
  const [currentId] = useState(editor.currentPageId);
  const [firstRow] = useState(
    () => Math.floor(pages.findIndex(({ id }) => id === currentId) / columns) - 1
  );
  const [movingId, setMovingId] = useState<string | null>(null);

  const choose = (pageId: string, index: number) => {
    if (movingId) {
      if (movingId !== pageId) editor.movePage(movingId, index);
      setMovingId(null);
    } else {
      editor.goToPage(pageId);
      onClose();
    }
  };
  const footer = movingId ? (
    <Button label={t('app.cancel')} onPress={() => setMovingId(null)} />
  ) : (
    <Button glyph={Plus} label={t('editor.addPage')} onPress={() => editor.addPage()} />
  );

  return (
    <Sheet
      holdsList
      title={t(movingId ? 'editor.grid.chooseNewPlace' : 'editor.grid.title')}
      footer={footer}
      onClose={onClose}
    >
      <FlatList
        key={columns}
        data={pages}
        numColumns={columns}
        windowSize={3}
        initialNumToRender={6}
        initialScrollIndex={firstRow > 2 ? firstRow : 0}
        getItemLayout={(_, index) => ({ index, length: CELL_HEIGHT, offset: index * CELL_HEIGHT })}
        contentContainerStyle={[styles.grid, { width: columns * CELL_WIDTH }]}
        renderItem={({ item: { id }, index }) => (
          <PageCell
            pageId={id}
            index={index}
            ruling={ruling}
            marked={id === (movingId ?? currentId)}
            label={t(movingId ? 'editor.grid.moveTo' : 'editor.grid.goTo', { number: index + 1 })}
            onPress={() => choose(id, index)}
            onMove={() => setMovingId(id)}
          />
        )}
      />
    </Sheet>
  );
}

interface CellProps {
  pageId: string;
  index: number;
  ruling: Ruling;
  marked: boolean;
  label: string;
  onPress(): void;
  onMove(): void;
}

function PageCell({ pageId, index, ruling, marked, label, onPress, onMove }: CellProps) {
  const styles = useStyles();
  const editor = useEditor();
  const { anchor, open, menu } = useMenu();
  const options = t('editor.grid.options', { number: index + 1 });
  const items = [
    {
      label: t('editor.grid.insertBefore'),
      glyph: InsertBefore,
      onPress: () => editor.addPage(index),
    },
    {
      label: t('editor.grid.insertAfter'),
      glyph: InsertAfter,
      onPress: () => editor.addPage(index + 1),
    },
    { label: t('editor.grid.move'), glyph: Move, onPress: onMove },
    {
      label: t('editor.deletePage'),
      glyph: Trash,
      destructive: true,
      onPress: () => editor.deletePage(pageId),
    },
  ];
  return (
    <View style={[styles.cell, marked && styles.marked]}>
      <PressArea aria-label={label} onPress={onPress} onLongPress={onMove}>
        <PageThumbnail pageId={pageId} ruling={ruling} width={THUMBNAIL_WIDTH} />
      </PressArea>
      <View style={styles.caption}>
        <Text variant="smallStrong" tone={marked ? 'accent' : 'muted'}>
          {index + 1}
        </Text>
        <IconButton ref={anchor} glyph={Ellipsis} tone="muted" label={options} onPress={open} />
      </View>
      <Menu label={options} items={items} {...menu} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { alignSelf: 'center', paddingBottom: space.lg },
  cell: {
    width: CELL_WIDTH,
    height: CELL_HEIGHT,
    paddingTop: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  marked: { backgroundColor: colors.tint },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginLeft: space.xs,
    marginRight: -space.sm,
  },
}));
