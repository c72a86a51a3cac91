import { View } from 'react-native';
import { RadioRow } from '@/components/ui/Row';
import { useStores } from '@/hooks/useStores';
import { t } from '@/locales';
import type { ProviderName } from '@/stores/cleanup/setup';

export function ProviderChoice({
  value,
  onChange,
}: {
  value: ProviderName;
  onChange(name: ProviderName): void;
}) {
  const { offered } = useStores().cleanupSetup;
  return (
    <View role="radiogroup" aria-label={t('cleanup.provider')}>
      {offered().map((name) => (
        <RadioRow
          key={name}
          label={t(`cleanup.providers.${name}`)}
          checked={name === value}
          onPress={() => name !== value && onChange(name)}
        />
      ))}
    </View>
  );
}
