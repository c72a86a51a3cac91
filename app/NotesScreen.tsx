import Plus from 'lucide-react-native/icons/plus';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import { NotesHeader } from '@/components/library/NotesHeader';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useNewNote } from '@/hooks/library/useNewNote';
import { useOpenNote } from '@/hooks/navigation';
import { useStores } from '@/hooks/useStores';
import { t } from '@/locales';

export function NotesScreen() {
  const { notes } = useStore(useStores().noteList);
  const openNote = useOpenNote();
  const newNote = (
    <Button variant="filled" glyph={Plus} label={t('notes.new')} onPress={useNewNote()} />
  );
  return (
    <Screen>
      <NotesHeader>{!!notes?.length && newNote}</NotesHeader>
      <SyncBanner />
      {notes?.length === 0 ? (
        <EmptyState title={t('notes.empty.title')} message={t('notes.empty.message')}>
          {newNote}
        </EmptyState>
      ) : (
        <FlatList
          data={notes}
          renderItem={({ item }) => <Row label={item.title} onPress={() => openNote(item.id)} />}
        />
      )}
    </Screen>
  );
}
