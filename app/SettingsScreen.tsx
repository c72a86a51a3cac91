import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { CleanupSettings } from '@/components/cleanup/CleanupSettings';
import { BibleAppSettings } from '@/components/references/BibleAppSettings';
import { PrivacySettings } from '@/components/settings/PrivacySettings';
import { WritingSettings } from '@/components/settings/WritingSettings';
import { SyncSettings } from '@/components/sync/SyncSettings';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Column, Header, Screen } from '@/components/ui/Screen';
import { useAppNavigation } from '@/hooks/navigation';
import { t } from '@/locales';

export function SettingsScreen() {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <Header title={t('settings.title')} />
      <Column>
        <BibleAppSettings />
        <WritingSettings />
        <SyncSettings />
        <CleanupSettings />
        <PrivacySettings />
        <Card>
          <Row
            label={t('settings.about')}
            trailing={<Icon glyph={ChevronRight} tone="muted" />}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </Column>
    </Screen>
  );
}
