import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { t } from '@/locales';

interface Props {
  reason: 'failed' | 'openElsewhere' | 'tooNew' | 'crashed';
  cause: string;
  onRetry(): void;
}

/** Stands in the app's place when it cannot go on. */
export function Stopped({ reason, cause, onRetry }: Props) {
  return (
    <Screen>
      <EmptyState title={t(`startup.${reason}.title`)} message={t(`startup.${reason}.message`)}>
        <Button variant="filled" label={t('app.retry')} onPress={() => onRetry()} />
        <Text selectable variant="caption" tone="muted">
          {cause}
        </Text>
      </EmptyState>
    </Screen>
  );
}
