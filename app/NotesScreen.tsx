import { Header, Screen } from '@/components/ui/Screen';

export function NotesScreen() {
  return (
    <Screen>
      <Header />
    </Screen>
  );
}
