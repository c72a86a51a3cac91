import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/locales';
import { opacity, space } from '@/theme/tokens';
import { PageThumbnail } from './PageThumbnail';
import { useCardLayout } from './useCardLayout';

/** A quicker load shows nothing, rather than a flash. */
const PATIENCE_MS = 200;

/** A row of blank paper, while the list is slow to load. */
export function LoadingCards() {
  const { columns, cardWidth, gap, margin } = useCardLayout();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isSlow) return null;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('notes.loading')}
      style={[styles.row, { gap, paddingLeft: margin }]}
    >
      {[...Array(columns).keys()].map((column) => (
        <PageThumbnail key={column} pageId={null} ruling="none" width={cardWidth} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingTop: space.md, opacity: opacity.pressed },
});
