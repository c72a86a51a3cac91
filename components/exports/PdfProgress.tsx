import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useStores } from '@/hooks/useStores';
import { t } from '@/locales';
import { themedStyles } from '@/theme/recipes';
import { radius, shadow, size, space } from '@/theme/tokens';
import { JobProgress } from './JobProgress';

/** It floats and is no modal, since iOS shows no share sheet while a modal is leaving. */
export function PdfProgress() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { making, cancel } = useStore(useStores().pdfExport);
  if (!making) return null;
  return (
    <View
      role="region"
      aria-label={t('pdf.making')}
      style={[styles.card, { top: top + 2 * size.bar + space.lg }]}
    >
      <JobProgress
        label={t('pdf.making')}
        detail={t('pdf.page', making)}
        done={(making.number - 1) / making.pageCount}
        onCancel={cancel}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    ...shadow,
    position: 'absolute',
    zIndex: 1,
    alignSelf: 'center',
    width: '92%',
    maxWidth: size.dialog,
    paddingVertical: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
