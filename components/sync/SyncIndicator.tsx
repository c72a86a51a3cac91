import { IconButton } from '@/components/ui/IconButton';
import { useSync } from '@/hooks/sync/useSync';
import { t } from '@/locales';
import { LOOKS } from './looks';

export function SyncIndicator() {
  const { providers, status, openSheet } = useSync();
  if (providers.length === 0) return null;
  const { state, glyph, tone } = LOOKS[status];
  const label = t('sync.indicator', { state: t(`sync.state.${state}`) });
  return <IconButton label={label} glyph={glyph} tone={tone} onPress={openSheet} />;
}
