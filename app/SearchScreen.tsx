import { Header, Screen } from '@/components/ui/Screen';

export function SearchScreen() {
  return (
    <Screen>
      <Header />
    </Screen>
  );
}
