import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { drawThumbnail } from '@/components/library/drawThumbnail';
import { LoadFailed } from '@/components/library/LoadFailed';
import { LoadingCards } from '@/components/library/LoadingCards';
import { NewNoteButton } from '@/components/library/NewNoteButton';
import { NoteGrid } from '@/components/library/NoteGrid';
import { NotesHeader } from '@/components/library/NotesHeader';
import { TagFilter } from '@/components/library/TagFilter';
import { useNoteMenu } from '@/components/library/useNoteMenu';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useNewNote } from '@/hooks/library/useNewNote';
import { useStores } from '@/hooks/useStores';
import { t } from '@/locales';
import { useLayout } from '@/theme/recipes';

export function NotesScreen() {
  const { noteList, thumbnails } = useStores();
  const { status, total, count, filter, showing, filterBy, follow, reload } = useStore(noteList);
  const { isPhone, margin } = useLayout();
  const { menuFor, sheet } = useNoteMenu();
  const newNote = useNewNote();
  const hasNotes = total > 0;

  useFocusEffect(follow);
  useFocusEffect(useCallback(() => thumbnails.drawAhead(drawThumbnail), [thumbnails]));

  function content() {
    if (status === 'loading') return <LoadingCards />;
    if (status === 'failed') return <LoadFailed onRetry={reload} />;
    if (count > 0) return <NoteGrid key={showing} menuFor={menuFor} />;
    return filter ? (
      <EmptyState title={t('notes.emptyFilter')}>
        <Button label={t('notes.clearFilter')} onPress={() => filterBy(null)} />
      </EmptyState>
    ) : (
      <EmptyState title={t('notes.empty.title')} message={t('notes.empty.message')}>
        <NewNoteButton onPress={newNote} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <NotesHeader>{hasNotes && !isPhone && <NewNoteButton onPress={newNote} />}</NotesHeader>
      <View style={{ paddingHorizontal: margin }}>
        <SyncBanner />
      </View>
      {hasNotes && <TagFilter />}
      {content()}
      {hasNotes && isPhone && <NewNoteButton floating onPress={newNote} />}
      {sheet}
    </Screen>
  );
}
