import { StyleSheet, View } from 'react-native';
import { InkCrop } from '@/components/ink/InkCrop';
import { useInkReady } from '@/hooks/search/useInkReady';
import { growBox } from '@/lib/ink/box';
import { excerptAround } from '@/lib/search/excerpt';
import type { InkHit } from '@/services/search/hits';
import { paper } from '@/theme/paper';
import { radius, shadow, size, space } from '@/theme/tokens';

/** About three lines of handwriting. */
const HEIGHT = 80;

/** The handwriting around a hit, with the hit marked. */
export function Excerpt({ hit, width }: { hit: InkHit; width: number }) {
  const { pageId, box, changedAt } = hit;
  return (
    <View style={styles.paper}>
      {useInkReady(pageId) && (
        <InkCrop
          // The ink may have been edited while the note lay over this list.
          key={changedAt}
          pageId={pageId}
          // Less the margin that a crop adds.
          box={growBox(excerptAround(box, width, HEIGHT), -space.sm)}
          mark={box}
          height={HEIGHT}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.fade]} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    ...shadow,
    height: HEIGHT + 2 * size.hairline,
    borderRadius: radius.paper,
    backgroundColor: paper.sheet,
  },
  // Ink that runs off the strip fades out instead of being sliced.
  fade: {
    margin: size.hairline,
    borderRadius: radius.paper,
    boxShadow: `inset 0 0 ${space.sm}px ${space.xs}px ${paper.sheet}`,
  },
});
