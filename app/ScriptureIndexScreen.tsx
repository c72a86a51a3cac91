import { Header, Screen } from '@/components/ui/Screen';

export function ScriptureIndexScreen() {
  return (
    <Screen>
      <Header />
    </Screen>
  );
}
