import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PressArea } from '@/components/ui/PressArea';
import { Text } from '@/components/ui/Text';
import { toggleState } from '@/components/ui/toggleState';
import type { BookCode } from '@/contract/passage';
import { formatPassage } from '@/lib/scripture/passage';
import { chaptersToMap, partOfBook, shadeOf } from '@/lib/search/citations';
import { t } from '@/locales';
import { themedStyles } from '@/theme/recipes';
import { radius, size, space } from '@/theme/tokens';

const GAP = space.xs;

/** How much of the accent colour each shade lays over the tint. */
const STRENGTHS = [0, 0.1, 0.36, 1];

interface Props {
  book: BookCode;
  /** Mentions in each chapter, from the first. */
  counts: readonly number[];
  chosen?: number;
  width: number;
  onChoose(chapter?: number): void;
}

/** A tile for each chapter, the deeper in colour the more has been written there. */
export function ChapterMap({ book, counts, chosen, width, onChoose }: Props) {
  const styles = useStyles();
  const least = size.target * Math.max(1, useWindowDimensions().fontScale);
  const columns = Math.max(1, Math.floor((width + GAP) / (least + GAP)));
  const side = Math.floor((width + GAP) / columns - GAP);
  const square = [styles.tile, { width: side, height: side }];
  const most = Math.max(...counts);

  function tile(chapter: number) {
    const count = counts[chapter - 1];
    if (count === 0) {
      return (
        <View key={chapter} aria-hidden style={[square, styles.blank]}>
          <Text variant="small" tone="muted">
            {chapter}
          </Text>
        </View>
      );
    }
    const name = formatPassage(partOfBook(book, chapter));
    const opacity = STRENGTHS[shadeOf(count, most)];
    const isChosen = chapter === chosen;
    return (
      <PressArea
        key={chapter}
        aria-label={t('scriptureIndex.counted', { name, count })}
        {...toggleState(isChosen)}
        onPress={() => onChoose(isChosen ? undefined : chapter)}
        style={[square, isChosen && styles.ring]}
      >
        <View style={[StyleSheet.absoluteFill, styles.ground, isChosen && styles.inRing]}>
          <View style={[styles.shade, { opacity }]} />
        </View>
        <Text variant="smallStrong" tone={opacity === 1 ? 'onAccent' : 'text'}>
          {chapter}
        </Text>
      </PressArea>
    );
  }

  return (
    <View role="group" aria-label={t('scriptureIndex.chapters')} style={[styles.map, { width }]}>
      {chaptersToMap(counts, columns, chosen).map(tile)}
    </View>
  );
}

const RING = 2 * size.hairline;

const useStyles = themedStyles((colors) => ({
  map: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  blank: { borderWidth: size.hairline, borderColor: colors.hairline },
  ground: { borderRadius: radius.control, backgroundColor: colors.tint, overflow: 'hidden' },
  shade: { flex: 1, backgroundColor: colors.accent },
  ring: { borderWidth: RING, borderColor: colors.accent },
  inRing: { margin: RING, borderRadius: radius.control - 2 * RING },
}));
