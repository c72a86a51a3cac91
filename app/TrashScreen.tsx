import { Header, Screen } from '@/components/ui/Screen';

export function TrashScreen() {
  return (
    <Screen>
      <Header />
    </Screen>
  );
}
