import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import TagGlyph from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import type { MenuItem } from '@/components/ui/Menu';
import { useExportPdf } from '@/hooks/exports/useExportPdf';
import { useStores } from '@/hooks/useStores';
import { DAYS_IN_TRASH } from '@/lib/library/trash';
import { t } from '@/locales';
import type { ListedNote } from '@/services/library/listing';
import { RenameSheet } from './RenameSheet';
import { TagSheet } from './TagSheet';

interface Task {
  kind: 'rename' | 'tags' | 'delete';
  note: ListedNote;
}

/**
 * A card's menu, and the sheet that it has opened. The screen mounts `sheet`, because an edit may
 * move the card out of sight or out of the list.
 */
export function useNoteMenu() {
  const exportPdf = useExportPdf();
  const [task, setTask] = useState<Task | null>(null);

  const menuFor = useCallback(
    (note: ListedNote): MenuItem[] => {
      const start = (kind: Task['kind']) => () => setTask({ kind, note });
      return [
        { label: t('notes.rename'), glyph: Pencil, onPress: start('rename') },
        { label: t('tags.edit'), glyph: TagGlyph, onPress: start('tags') },
        { label: t('notes.exportPdf'), glyph: Share, onPress: () => exportPdf(note.id) },
        { label: t('app.delete'), glyph: Trash, destructive: true, onPress: start('delete') },
      ];
    },
    [exportPdf]
  );

  return { menuFor, sheet: task && <TaskSheet {...task} onClose={() => setTask(null)} /> };
}

function TaskSheet({ kind, note, onClose }: Task & { onClose(): void }) {
  const { noteActions } = useStores();
  if (kind === 'tags') return <TagSheet note={note} onClose={onClose} />;
  if (kind === 'rename') {
    const rename = (title: string) => noteActions.rename(note.id, title);
    return <RenameSheet noteId={note.id} title={note.title} onRename={rename} onClose={onClose} />;
  }
  const deleteNote = () => {
    onClose();
    noteActions.delete(note.id);
  };
  return (
    <Dialog
      title={t('notes.confirmDelete.title', { title: note.title })}
      message={t('notes.confirmDelete.message', { days: DAYS_IN_TRASH })}
      onCancel={onClose}
      confirm={{ label: t('app.delete'), destructive: true, onPress: deleteNote }}
    />
  );
}
