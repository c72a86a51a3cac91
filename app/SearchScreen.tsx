import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { KeyboardAvoidingView, StyleSheet, type TextInput, View } from 'react-native';
import { LoadFailed } from '@/components/library/LoadFailed';
import { ReadingNotice } from '@/components/search/ReadingNotice';
import { ResultList } from '@/components/search/ResultList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Header, Screen } from '@/components/ui/Screen';
import { useLiveQuery } from '@/hooks/search/useLiveQuery';
import { useStores } from '@/hooks/useStores';
import { MAX_QUERY_LENGTH } from '@/lib/search/query';
import { t } from '@/locales';
import { BATCH, FIRST_LIMITS, GROUPS, type Group } from '@/stores/search/queries';

export function SearchScreen() {
  const { status, question, answer, ask, reload } = useLiveQuery(useStores().openSearch);
  const field = useRef<TextInput>(null);
  const { text, limits } = question;
  const type = (typed: string) => ask({ text: typed, limits: FIRST_LIMITS });
  const lengthen = (group: Group) => () =>
    ask({ text, limits: { ...limits, [group]: limits[group] + BATCH } });

  function clear() {
    type('');
    field.current?.focus();
  }

  function content() {
    if (status === 'failed') return <LoadFailed onRetry={reload} />;
    if (!answer) return null;
    const sections = GROUPS.map((group) => ({
      heading: t(`search.groups.${group}`),
      hits: answer.groups[group].items,
      onMore: answer.groups[group].hasMore ? lengthen(group) : undefined,
    })).filter(({ hits }) => hits.length > 0);
    if (sections.length > 0) return <ResultList subject={answer.text} sections={sections} />;
    // One letter is too little to look for in handwriting, so it is too soon to say "nothing".
    const state = /^[a-z\d]?$/i.test(answer.text.trim()) ? 'start' : 'none';
    return <EmptyState title={t(`search.${state}.title`)} message={t(`search.${state}.message`)} />;
  }

  return (
    <Screen>
      <Header>
        <View style={styles.fill}>
          <Field
            ref={field}
            hideLabel
            autoFocus
            label={t('search.field')}
            placeholder={t('search.placeholder')}
            value={text}
            onChangeText={type}
            maxLength={MAX_QUERY_LENGTH}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="search"
          />
        </View>
        <IconButton label={t('search.clear')} glyph={X} disabled={text === ''} onPress={clear} />
      </Header>
      {answer && <ReadingNotice />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {content()}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
