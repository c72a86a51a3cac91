import { Header, Screen } from '@/components/ui/Screen';

export function EditorScreen() {
  return (
    <Screen>
      <Header />
    </Screen>
  );
}
