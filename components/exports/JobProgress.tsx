import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { t } from '@/locales';
import { space } from '@/theme/tokens';

interface Props {
  label: string;
  /** How far the job has come, in words. */
  detail: string;
  done: number;
  onCancel(): void;
}

export function JobProgress({ label, detail, done, onCancel }: Props) {
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <View style={styles.words}>
          <Text variant="smallStrong">{label}</Text>
          <Text variant="small" tone="muted" style={styles.detail}>
            {detail}
          </Text>
        </View>
        <ProgressBar label={label} done={done} />
      </View>
      <Button label={t('app.cancel')} variant="plain" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  progress: { flex: 1, gap: space.sm },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  detail: { fontVariant: ['tabular-nums'] },
});
