import { useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Desk } from '@/components/editor/Desk';
import { EditorHeader } from '@/components/editor/EditorHeader';
import { Toolbar } from '@/components/editor/Toolbar';
import { CorrectionSheet } from '@/components/references/CorrectionSheet';
import { ReferencesButton } from '@/components/references/ReferencesButton';
import { ReferencesDrawer } from '@/components/references/ReferencesDrawer';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header, Screen } from '@/components/ui/Screen';
import { EditorContext, useEditor, useEditorState } from '@/hooks/editor/useEditor';
import { useAppNavigation, useRouteParams } from '@/hooks/navigation';
import { useStores } from '@/hooks/useStores';
import type { Note } from '@/lib/notes/note';
import { t } from '@/locales';
import { useLayout } from '@/theme/recipes';

export function EditorScreen() {
  const { noteId } = useRouteParams<'Editor'>();
  const { key } = useRoute();
  const { createEditor } = useStores();
  const editor = useMemo(() => createEditor(noteId), [createEditor, noteId]);
  useEffect(() => editor.open(), [editor]);

  // Under another screen the note keeps its undo history, but gives up its canvas.
  const covered = useNavigationState(({ routes }) =>
    routes.slice(0, -1).some((route) => route.key === key)
  );

  return (
    <EditorContext value={editor}>
      <Screen>{!covered && <Contents key={noteId} />}</Screen>
    </EditorContext>
  );
}

function Contents() {
  const { reload } = useEditor();
  const navigation = useAppNavigation();
  const [status, note] = useEditorState((state) => [state.status, state.note] as const);
  if (status === 'ready' && note) return <Workspace note={note} />;
  return (
    <>
      <Header />
      {status === 'failed' && (
        <EmptyState title={t('editor.failed.title')} message={t('editor.failed.message')}>
          <Button variant="filled" label={t('app.retry')} onPress={reload} />
        </EmptyState>
      )}
      {status === 'ready' && (
        <EmptyState title={t('editor.missing.title')} message={t('editor.missing.message')}>
          <Button label={t('editor.missing.action')} onPress={() => navigation.navigate('Trash')} />
        </EmptyState>
      )}
    </>
  );
}

function Workspace({ note }: { note: Note }) {
  const { isPhone } = useLayout();
  const [drawerOpen, setDrawerOpen] = useState(false);
  return (
    <>
      <EditorHeader note={note}>
        <ReferencesButton active={drawerOpen} onPress={() => setDrawerOpen(!drawerOpen)} />
      </EditorHeader>
      {!isPhone && <Toolbar />}
      <View style={styles.workspace}>
        <Desk />
        {drawerOpen && <ReferencesDrawer noteId={note.id} onClose={() => setDrawerOpen(false)} />}
      </View>
      {isPhone && <Toolbar />}
      <CorrectionSheet />
    </>
  );
}

const styles = StyleSheet.create({ workspace: { flex: 1, flexDirection: 'row' } });
