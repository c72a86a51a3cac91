import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CardBody } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { t } from '@/locales';
import type { Review } from '@/stores/exports/backup';
import { themedStyles } from '@/theme/recipes';
import { radius, space } from '@/theme/tokens';

const COUNTS = ['added', 'updated', 'skipped'] as const;

export function ImportReview({ fileName, summary, answer }: Review) {
  const styles = useStyles();
  const changesNotes = summary.added + summary.updated > 0;
  return (
    <CardBody>
      <Text variant="smallStrong" numberOfLines={2}>
        {t('backup.import.notesIn', { fileName })}
      </Text>
      <View role="status" style={styles.counts}>
        {COUNTS.map((count) => (
          <View key={count} accessible style={styles.count}>
            <Text variant="display" tone={summary[count] > 0 ? 'text' : 'muted'}>
              {summary[count]}
            </Text>
            <Text variant="small" tone="muted">
              {/* The spaces keep the counts apart where they are read out as one text. */}
              {` ${t(`backup.import.${count}`)} `}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="small" tone="muted">
        {t(changesNotes ? 'backup.import.howItMerges' : 'backup.import.nothingNew')}
      </Text>
      <View style={styles.buttons}>
        <Button label={t('app.cancel')} onPress={() => answer(false)} />
        <Button label={t('backup.import.merge')} variant="filled" onPress={() => answer(true)} />
      </View>
    </CardBody>
  );
}

const useStyles = themedStyles((colors) => ({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  count: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingVertical: space.lg,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
}));
