import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { BookCode } from '@/contract/passage';
import { bookName } from '@/lib/scripture/books';
import { formatPassage } from '@/lib/scripture/passage';
import { partOfBook } from '@/lib/search/citations';
import { t } from '@/locales';
import type { Found, Mention } from '@/services/search/hits';
import { space } from '@/theme/tokens';
import { ChapterMap } from './ChapterMap';
import { ResultList } from './ResultList';

interface Props {
  book: BookCode;
  chapter?: number;
  /** Mentions in the whole book, and in each of its chapters. */
  total: number;
  chapters: readonly number[];
  mentions: Found<Mention>;
  /** The width of the list of books, where that is shown too. */
  beside: number;
  onChoose(chapter?: number): void;
  onMore(): void;
}

/** A book's chapter map, over the mentions of the book or of one chapter. */
export function BookMentions({ book, chapter, total, chapters, mentions, ...props }: Props) {
  const nameOf = (number: number) => formatPassage(partOfBook(book, number));
  const name = chapter ? nameOf(chapter) : bookName(book);
  const listedUnder = ({ passage }: Mention) => chapter ?? passage.chapter;
  const listed = [...new Set(mentions.items.map(listedUnder))];
  const sections = listed.map((number) => ({
    heading: nameOf(number),
    hits: mentions.items.filter((mention) => listedUnder(mention) === number),
    onMore: mentions.hasMore && number === listed.at(-1) ? props.onMore : undefined,
  }));

  const header = (width: number) => (
    <View style={styles.header}>
      <View style={styles.line}>
        <View>
          <Text role="heading" aria-level={2} variant="display">
            {bookName(book)}
          </Text>
          <Text variant="small" tone="muted">
            {t('scriptureIndex.mentions', { count: total })}
          </Text>
        </View>
        {chapter !== undefined && (
          <Button
            variant="plain"
            label={t('scriptureIndex.allChapters')}
            onPress={() => props.onChoose()}
          />
        )}
      </View>
      <ChapterMap
        book={book}
        counts={chapters}
        chosen={chapter}
        width={width}
        onChoose={props.onChoose}
      />
      {sections.length === 0 && <Text tone="muted">{t('scriptureIndex.nothingOn', { name })}</Text>}
    </View>
  );

  return <ResultList subject={name} sections={sections} beside={props.beside} header={header} />;
}

const styles = StyleSheet.create({
  header: { gap: space.lg, paddingVertical: space.lg },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
});
