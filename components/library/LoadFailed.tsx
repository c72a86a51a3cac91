import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/locales';

export function LoadFailed({ onRetry }: { onRetry(): void }) {
  return (
    <EmptyState title={t('notes.failed.title')} message={t('notes.failed.message')}>
      <Button label={t('app.retry')} onPress={() => onRetry()} />
    </EmptyState>
  );
}
