import { Header, Screen } from '@/components/ui/Screen';

export function BackupScreen() {
  return (
    <Screen>
      <Header />
    </Screen>
  );
}
