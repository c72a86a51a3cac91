import { StyleSheet, View } from 'react-native';
import { InkCrop } from '@/components/ink/InkCrop';
import { useInkReady } from '@/hooks/search/useInkReady';
import { excerptAround } from '@/lib/search/excerpt';
import type { InkHit } from '@/services/search/hits';
import { paper } from '@/theme/paper';
import { radius, shadow, size } from '@/theme/tokens';

/** About three lines of handwriting. */
const HEIGHT = 84;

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
          box={excerptAround(box, width, HEIGHT)}
          mark={box}
          height={HEIGHT}
        />
      )}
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
});
