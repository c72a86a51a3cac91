import { Header, Screen } from '@/components/ui/Screen';

export function AboutScreen() {
  return (
    <Screen>
      <Header />
    </Screen>
  );
}
