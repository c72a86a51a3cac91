import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Problem } from '@/stores/exports/problems';
import { space } from '@/theme/tokens';

export function ProblemNotice({ title, cause }: Problem) {
  return (
    <View role="alert" style={styles.notice}>
      <Icon glyph={CircleAlert} tone="danger" />
      <View style={styles.words}>
        <Text variant="bodyStrong" tone="danger">
          {title}
        </Text>
        <Text variant="small">{cause}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.md, padding: space.lg },
  words: { flex: 1, gap: space.xs },
});
