import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { IconButton } from '@/components/ui/IconButton';
import { useEditor, useEditorState } from '@/hooks/editor/useEditor';
import { t } from '@/locales';

export function UndoRedo() {
  const { undo, redo } = useEditor();
  const [canUndo, canRedo] = useEditorState(({ past, future }) => [
    past.length > 0,
    future.length > 0,
  ]);
  return (
    <>
      <IconButton glyph={Undo} label={t('editor.undo')} disabled={!canUndo} onPress={undo} />
      <IconButton glyph={Redo} label={t('editor.redo')} disabled={!canRedo} onPress={redo} />
    </>
  );
}
