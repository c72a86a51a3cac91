import { useEffect } from 'react';
import { View } from 'react-native';
import { LoadFailed } from '@/components/library/LoadFailed';
import { BookList } from '@/components/search/BookList';
import { BookMentions } from '@/components/search/BookMentions';
import { ReadingNotice } from '@/components/search/ReadingNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header, Screen } from '@/components/ui/Screen';
import { useAppNavigation, useRouteParams } from '@/hooks/navigation';
import { useLiveQuery } from '@/hooks/search/useLiveQuery';
import { useStores } from '@/hooks/useStores';
import { readPlace } from '@/lib/search/citations';
import { t } from '@/locales';
import { BATCH } from '@/stores/search/queries';
import { themedStyles, useLayout } from '@/theme/recipes';
import { size } from '@/theme/tokens';

const PANE_WIDTH = 280;

/** The cited books beside one book's mentions. On a phone, each is a screen of its own. */
export function ScriptureIndexScreen() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { isPhone } = useLayout();
  const { openScriptureIndex } = useStores();
  const place = readPlace(useRouteParams<'ScriptureIndex'>());
  const { status, question, answer, ask, reload } = useLiveQuery(() => openScriptureIndex(place));
  const hasMoved = place.book !== question.book || place.chapter !== question.chapter;

  useEffect(() => {
    if (hasMoved) ask({ ...place, limit: BATCH });
  });

  function content() {
    if (status === 'failed') return <LoadFailed onRetry={reload} />;
    if (!answer) return null;
    const { books, book, ...inBook } = answer;
    if (!book || books.length === 0) {
      return (
        <EmptyState
          title={t('scriptureIndex.empty.title')}
          message={t('scriptureIndex.empty.message')}
        >
          <Button
            label={t('scriptureIndex.empty.action')}
            onPress={() => navigation.popTo('Notes')}
          />
        </EmptyState>
      );
    }
    if (isPhone && !place.book) {
      return (
        <BookList
          books={books}
          onChoose={(code) => navigation.push('ScriptureIndex', { book: code })}
        />
      );
    }
    return (
      <View style={styles.panes}>
        {!isPhone && (
          <View style={styles.pane}>
            <BookList
              books={books}
              chosen={place.book ?? book}
              onChoose={(code) => navigation.setParams({ book: code, chapter: undefined })}
            />
          </View>
        )}
        <BookMentions
          {...inBook}
          book={book}
          total={books.find((cited) => cited.book === book)?.count ?? 0}
          beside={isPhone ? 0 : PANE_WIDTH}
          onChoose={(chapter) => navigation.setParams({ book, chapter })}
          onMore={() => ask({ ...place, limit: inBook.mentions.items.length + BATCH })}
        />
      </View>
    );
  }

  return (
    <Screen>
      <Header title={t('scriptureIndex.title')} />
      {answer && <ReadingNotice />}
      {content()}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { width: PANE_WIDTH, borderRightWidth: size.hairline, borderRightColor: colors.hairline },
}));
