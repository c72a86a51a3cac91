import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import FilePlus from 'lucide-react-native/icons/file-plus';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Rows from 'lucide-react-native/icons/rows-4';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RulingPicker } from '@/components/ink/RulingPicker';
import { RenameSheet } from '@/components/library/RenameSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Menu, useMenu } from '@/components/ui/Menu';
import { PressArea } from '@/components/ui/PressArea';
import { Header } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useEditor } from '@/hooks/editor/useEditor';
import { useExportPdf } from '@/hooks/exports/useExportPdf';
import type { Note } from '@/lib/notes/note';
import { t } from '@/locales';
import { useLayout } from '@/theme/recipes';
import { radius, space } from '@/theme/tokens';
import { PageGrid } from './PageGrid';
import { UndoRedo } from './UndoRedo';

/** `children` go before the page buttons. */
export function EditorHeader({ note, children }: { note: Note; children: ReactNode }) {
  const editor = useEditor();
  const exportPdf = useExportPdf();
  const { isPhone } = useLayout();
  const { anchor, open, menu } = useMenu();
  const [sheet, setSheet] = useState<'rename' | 'pages' | 'ruling' | null>(null);
  const close = () => setSheet(null);

  const allPages = {
    label: t('editor.allPages'),
    glyph: LayoutGrid,
    onPress: () => setSheet('pages'),
  };
  const items = [
    ...(isPhone ? [allPages] : []),
    { label: t('editor.addPage'), glyph: FilePlus, onPress: () => editor.addPage() },
    { label: t('editor.ruling'), glyph: Rows, onPress: () => setSheet('ruling') },
    { label: t('editor.exportPdf'), glyph: FileDown, onPress: () => exportPdf(note.id) },
    {
      label: t('editor.deletePage'),
      glyph: Trash,
      destructive: true,
      onPress: () => editor.deletePage(editor.currentPageId()),
    },
  ];

  return (
    <Header>
      <View style={styles.titleRoom}>
        <PressArea
          aria-label={t('editor.rename', { title: note.title })}
          onPress={() => setSheet('rename')}
          style={styles.title}
        >
          <Text variant="title" numberOfLines={1}>
            {note.title}
          </Text>
        </PressArea>
      </View>
      {isPhone && <UndoRedo />}
      {children}
      {!isPhone && <IconButton {...allPages} />}
      <IconButton ref={anchor} glyph={Ellipsis} label={t('editor.pageMenu')} onPress={open} />

      <Menu label={t('editor.pageMenu')} items={items} {...menu} />
      {sheet === 'rename' && (
        <RenameSheet noteId={note.id} title={note.title} onRename={editor.rename} onClose={close} />
      )}
      {sheet === 'pages' && <PageGrid ruling={note.ruling} onClose={close} />}
      {sheet === 'ruling' && (
        <Sheet title={t('editor.ruling')} onClose={close}>
          <RulingPicker
            label={t('editor.ruling')}
            value={note.ruling}
            onChange={(ruling) => {
              editor.setRuling(ruling);
              close();
            }}
          />
        </Sheet>
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  titleRoom: { flex: 1, alignItems: 'flex-start' },
  title: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingRight: space.sm,
    borderRadius: radius.control,
  },
});
