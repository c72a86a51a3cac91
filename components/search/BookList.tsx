import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { SectionList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { PressArea } from '@/components/ui/PressArea';
import { Text } from '@/components/ui/Text';
import { toggleState } from '@/components/ui/toggleState';
import type { BookCode } from '@/contract/passage';
import { BOOKS, bookName, bookOrder } from '@/lib/scripture/books';
import { t } from '@/locales';
import type { CitedBook } from '@/services/search/mentions';
import { themedStyles } from '@/theme/recipes';
import { radius, size, space } from '@/theme/tokens';

const TESTAMENTS = ['old', 'new'] as const;

interface Props {
  books: CitedBook[];
  /** The book shown beside the list. Without one, each row leads to another screen. */
  chosen?: BookCode;
  onChoose(book: BookCode): void;
}

export function BookList({ books, chosen, onChoose }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const sections = TESTAMENTS.map((key) => ({
    key,
    data: books.filter(({ book }) => BOOKS[bookOrder(book)].testament === key),
  }));

  function renderBook({ item: { book, count } }: { item: CitedBook }) {
    const isChosen = book === chosen;
    return (
      <PressArea
        aria-label={t('scriptureIndex.counted', { name: bookName(book), count })}
        {...toggleState(chosen && isChosen)}
        onPress={() => onChoose(book)}
        style={[styles.book, chosen ? styles.inPane : styles.alone, isChosen && styles.chosen]}
      >
        <Text
          variant={isChosen ? 'bodyStrong' : 'body'}
          tone={isChosen ? 'accent' : 'text'}
          style={styles.fill}
        >
          {bookName(book)}
        </Text>
        <Text variant="small" tone={isChosen ? 'accent' : 'muted'}>
          {t('scriptureIndex.count', { amount: count })}
        </Text>
        {!chosen && <Icon glyph={ChevronRight} tone="muted" small />}
      </PressArea>
    );
  }

  return (
    <View role="navigation" aria-label={t('scriptureIndex.books')} style={styles.fill}>
      <SectionList
        sections={sections.filter(({ data }) => data.length > 0)}
        keyExtractor={({ book }) => book}
        renderItem={renderBook}
        renderSectionHeader={({ section }) => (
          <Text
            role="heading"
            aria-level={2}
            variant="smallStrong"
            tone="muted"
            style={[styles.testament, chosen && styles.inPane]}
          >
            {t(`scriptureIndex.testaments.${section.key}`)}
          </Text>
        )}
        initialNumToRender={30}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[styles.list, { paddingBottom: bottom + space.xl }]}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { paddingHorizontal: space.lg },
  testament: { paddingTop: space.xl, paddingBottom: space.sm },
  book: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  inPane: { paddingHorizontal: space.lg, borderRadius: radius.control },
  alone: { minHeight: size.bar, borderTopWidth: size.hairline, borderTopColor: colors.hairline },
  chosen: { backgroundColor: colors.tint },
  fill: { flex: 1 },
}));
