import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { MAX_TITLE_LENGTH } from '@/contract/bodies';
import { useSuggestedTitle } from '@/hooks/library/useSuggestedTitle';
import { tidyText } from '@/lib/library/text';
import { t } from '@/locales';
import { space } from '@/theme/tokens';
import { lengthError } from './lengthError';
import { useDiscardQuestion } from './useDiscardQuestion';

interface Props {
  noteId: string;
  title: string;
  /** If it rejects, the sheet stays open and says so. */
  onRename(title: string): void | Promise<void>;
  onClose(): void;
}

export function RenameSheet({ noteId, title, onRename, onClose }: Props) {
  const suggestion = useSuggestedTitle(noteId);
  const [text, setText] = useState(title);
  const [refusal, setRefusal] = useState<string>();
  const typed = tidyText(text);
  const tooLong = lengthError(MAX_TITLE_LENGTH, text);
  const { close, question } = useDiscardQuestion(typed !== '' && text !== title, onClose);

  async function rename(next: string) {
    try {
      if (next !== title) await onRename(next);
      onClose();
    } catch {
      setRefusal(t('notes.notSaved'));
    }
  }

  function submit() {
    if (typed === '') setRefusal(t('rename.empty'));
    else if (!tooLong) rename(typed);
  }

  function edit(next: string) {
    setText(next);
    setRefusal(undefined);
  }

  return (
    <Sheet
      title={t('rename.title')}
      onClose={close}
      footer={
        <>
          <Button label={t('app.cancel')} onPress={close} />
          <Button variant="filled" label={t('app.save')} onPress={submit} />
        </>
      }
    >
      <Field
        label={t('rename.field')}
        value={text}
        error={tooLong ?? refusal}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={edit}
        onSubmitEditing={submit}
      />
      {suggestion !== null && suggestion !== title && (
        <View style={styles.suggestion}>
          <Text variant="small" tone="muted">
            {t('rename.suggested')}
          </Text>
          <Pill
            label={suggestion}
            aria-label={t('rename.use', { title: suggestion })}
            onPress={() => rename(suggestion)}
          />
        </View>
      )}
      {question}
    </Sheet>
  );
}

const styles = StyleSheet.create({ suggestion: { alignItems: 'flex-start', gap: space.xs } });
