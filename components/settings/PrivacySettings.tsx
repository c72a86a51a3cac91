import { Card, CardBody } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { t } from '@/locales';

export function PrivacySettings() {
  return (
    <Card title={t('settings.privacy')}>
      <CardBody>
        <Text>{t('settings.privacyDevice')}</Text>
        <Text variant="small" tone="muted">
          {t('settings.privacySync')}
        </Text>
        <Text variant="small" tone="muted">
          {t('settings.privacyAi')}
        </Text>
        <Text variant="small" tone="muted">
          {t('settings.privacyLinks')}
        </Text>
      </CardBody>
    </Card>
  );
}
