import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { clamp } from '@/lib/clamp';
import { t } from '@/locales';
import type { InkHit, NoteHit } from '@/services/search/hits';
import { themedStyles, useLayout } from '@/theme/recipes';
import { size, space } from '@/theme/tokens';
import { InkResult } from './InkResult';
import { NoteResult } from './NoteResult';

const NARROWEST_RESULT = 340;
const MOST_COLUMNS = 3;
const GAP = space.xl;

type Hit = NoteHit | InkHit;

export interface Section {
  heading: string;
  hits: readonly Hit[];
  /** Lengthens a section that has more. The last one does so as it is scrolled. */
  onMore?(): void;
}

type Row = { key: string } & ({ hits: Hit[] } | { starts: Section } | { ends: Section });

function rowsOf(sections: readonly Section[], columns: number): Row[] {
  return sections.flatMap((section) => {
    const { heading, hits, onMore } = section;
    const rows: Row[] = [{ key: heading, starts: section }];
    for (let at = 0; at < hits.length; at += columns) {
      rows.push({ key: `${heading}/${at}`, hits: hits.slice(at, at + columns) });
    }
    if (onMore) rows.push({ key: `${heading}/end`, ends: section });
    return rows;
  });
}

interface Props {
  /** What the sections answer. When it changes, the list goes back to its top. */
  subject: string;
  sections: readonly Section[];
  /** How much of the window's width is taken by something else. */
  beside?: number;
  /** Goes above the sections, and is given the width between the margins. */
  header?(width: number): ReactElement;
}

/** Hits under headings, in as many columns as fit. */
export function ResultList({ subject, sections, beside = 0, header }: Props) {
  const styles = useStyles();
  const list = useRef<FlatList<Row>>(null);
  const layout = useLayout();
  const { left, right, bottom } = useSafeAreaInsets();
  const room = layout.width - left - right - beside - 2 * layout.margin;
  const fitting = Math.floor((room + GAP) / (NARROWEST_RESULT + GAP));
  const columns = clamp(fitting, 1, MOST_COLUMNS);
  const width = Math.floor((room + GAP) / columns - GAP);

  // biome-ignore lint/correctness/useExhaustiveDependencies: a new subject is the reason to scroll
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);

  function renderRow({ item: row }: { item: Row }) {
    if ('starts' in row) {
      return (
        <View style={styles.heading}>
          <Text role="heading" aria-level={2} variant="title">
            {row.starts.heading}
          </Text>
          <View style={styles.rule} />
        </View>
      );
    }
    if ('ends' in row) {
      const { heading, onMore } = row.ends;
      return (
        <Button
          variant="plain"
          label={t('search.more')}
          aria-label={t('search.moreUnder', { heading })}
          onPress={onMore}
        />
      );
    }
    return (
      <View style={styles.row}>
        {row.hits.map((hit) =>
          'box' in hit ? (
            <InkResult key={hit.key} hit={hit} width={width} />
          ) : (
            <NoteResult key={hit.key} hit={hit} width={width} />
          )
        )}
      </View>
    );
  }

  return (
    <FlatList
      ref={list}
      data={rowsOf(sections, columns)}
      renderItem={renderRow}
      ListHeaderComponent={header?.(room)}
      onEndReached={sections.at(-1)?.onMore}
      onEndReachedThreshold={0.5}
      // Each mounted row decodes and draws ink.
      initialNumToRender={8}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: layout.margin, paddingBottom: bottom + space.xl }}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.lg },
  rule: { flex: 1, height: size.hairline, backgroundColor: colors.hairline },
  row: { flexDirection: 'row', gap: GAP, paddingBottom: GAP },
}));
