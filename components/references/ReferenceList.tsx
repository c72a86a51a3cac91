import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AskAi } from '@/components/cleanup/AskAi';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/hooks/useStores';
import { isOpenToAi } from '@/lib/references/reference';
import { t } from '@/locales';
import { space } from '@/theme/tokens';
import { ReferenceRow, type RowActions } from './ReferenceRow';
import { tally } from './wording';

/** In screenfuls. Each row's crop loads its page's ink, so few are kept ready. */
const ROWS_READY = 5;

/** The open note's references, under a heading for each page. */
export function ReferenceList(actions: RowActions) {
  const { pageIds, byPage, references, status, retry } = useStore(useStores().noteReferences);
  const sections = useMemo(
    () =>
      pageIds
        .map((key, index) => ({ key, number: index + 1, data: byPage.get(key) ?? [] }))
        .filter(({ data }) => data.length > 0),
    [pageIds, byPage]
  );

  if (references.length === 0 && status === 'read') {
    return <EmptyState title={t('references.emptyTitle')} message={t('references.emptyMessage')} />;
  }
  const unclear = references.filter(isOpenToAi);
  const summary = (
    <View style={styles.summary}>
      <Text variant="small" tone="muted" aria-live="polite">
        {status === 'reading' ? t('references.reading') : tally(references)}
      </Text>
      {status === 'failed' && (
        <>
          <Banner urgent glyph={TriangleAlert} message={t('references.readFailed')} />
          <Button label={t('app.retry')} onPress={retry} />
        </>
      )}
      {unclear.length > 0 && <AskAi label={t('cleanup.askAll')} references={unclear} />}
    </View>
  );
  return (
    <SectionList
      sections={sections}
      windowSize={ROWS_READY}
      stickySectionHeadersEnabled={false}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={summary}
      renderItem={({ item }) => <ReferenceRow reference={item} {...actions} />}
      renderSectionHeader={({ section: { number } }) => (
        <Text role="heading" aria-level={3} variant="smallStrong" tone="muted" style={styles.page}>
          {t('references.page', { number })}
        </Text>
      )}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm, paddingHorizontal: space.lg },
  page: { padding: space.lg, paddingBottom: space.sm },
});
