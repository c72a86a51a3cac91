import { useDeferredValue, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { MenuItem } from '@/components/ui/Menu';
import { useStores } from '@/hooks/useStores';
import { spanInWindow } from '@/lib/library/grid';
import type { ListedNote } from '@/services/library/listing';
import { useLayout } from '@/theme/recipes';
import { size, space } from '@/theme/tokens';
import { NoteCard } from './NoteCard';
import { useCardLayout } from './useCardLayout';

/** Rows mounted above and below the window, so that their pictures are there when they arrive. */
const SPARE_ROWS = 3;

/**
 * Mounts only the cards near the window. Each is placed by itself, not in a row, so that it keeps
 * its picture, focus and open menu when the order changes.
 */
export function NoteGrid({ menuFor }: { menuFor(note: ListedNote): MenuItem[] }) {
  const { notes, first, count, tags, reach } = useStore(useStores().noteList);
  const grid = useCardLayout();
  const { columns, cardWidth, gap, margin, rowHeight } = grid;
  const { height, isPhone } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const [scrolledRow, setScrolledRow] = useState(0);
  // The first render is just what can be seen.
  const spareRows = useDeferredValue(SPARE_ROWS, 0);

  const rows = Math.ceil(count / columns);
  const topRow = Math.min(scrolledRow, rows - 1);
  const seen = spanInWindow(grid, topRow, height);
  const { first: from, end } = spanInWindow(grid, topRow, height, spareRows);
  useEffect(() => reach({ first: from, end }), [reach, from, end]);

  const clearance = bottom + space.xl + (isPhone ? size.bar : 0);
  return (
    <ScrollView
      role="list"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) =>
        setScrolledRow(Math.max(0, Math.floor(nativeEvent.contentOffset.y / rowHeight)))
      }
      contentContainerStyle={{ height: rows * rowHeight + clearance }}
    >
      {notes.map((note, i) => {
        const index = first + i;
        if (index < from || index >= end) return null;
        const left = margin + (index % columns) * (cardWidth + gap);
        const top = space.md + Math.floor(index / columns) * rowHeight;
        return (
          <View key={note.id} role="listitem" style={[styles.place, { left, top }]}>
            <NoteCard
              note={note}
              tags={tags}
              width={cardWidth}
              inView={index >= seen.first && index < seen.end}
              menuFor={menuFor}
            />
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ place: { position: 'absolute' } });
