import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { MAX_TAG_LENGTH } from '@/contract/bodies';
import { useStores } from '@/hooks/useStores';
import { matchTags, type Tag, tagNamed, tagsWithIds } from '@/lib/library/tags';
import { t } from '@/locales';
import type { ListedNote } from '@/services/library/listing';
import { size, space } from '@/theme/tokens';
import { lengthError } from './lengthError';
import { TagRow } from './TagRow';
import { useDiscardQuestion } from './useDiscardQuestion';

export function TagSheet({ note, onClose }: { note: ListedNote; onClose(): void }) {
  const { openTagEditor } = useStores();
  const [editor] = useState(() => openTagEditor(note));
  const { known, tagIds, add, remove, recolor } = useStore(editor);
  const [text, setText] = useState('');

  const typed = tagNamed(text);
  const hasTyped = typed.name !== '';
  const tooLong = lengthError(MAX_TAG_LENGTH, text);
  const canAdd = hasTyped && !tooLong;
  const isNew = canAdd && !known.some(({ id }) => id === typed.id);
  const ownTags = tagsWithIds(known, tagIds);
  const { close, question } = useDiscardQuestion(hasTyped, onClose);

  /** The field empties at once for the next name, and gets this one back if it is not saved. */
  async function choose(tag: Tag) {
    setText('');
    const saved = await add(tag);
    if (!saved) setText(text);
    return saved;
  }

  async function finish() {
    if (!hasTyped || (canAdd && (await choose(typed)))) onClose();
  }

  const top = (
    <View style={styles.top}>
      <View style={styles.pills}>
        {ownTags.length === 0 && (
          <Text tone="muted" numberOfLines={1}>
            {t('tags.none', { title: note.title })}
          </Text>
        )}
        {ownTags.map((tag) => (
          <Pill
            key={tag.id}
            label={tag.name}
            aria-label={t('tags.remove', { name: tag.name })}
            dotColor={tag.color}
            glyph={X}
            onPress={() => remove(tag)}
          />
        ))}
      </View>
      <Field
        label={t('tags.field')}
        placeholder={t('tags.examples')}
        value={text}
        error={tooLong}
        // Where there are tags to tap, a keyboard would only cover them.
        autoFocus={known.length === 0}
        autoCorrect={false}
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={() => canAdd && choose(typed)}
      />
    </View>
  );

  return (
    <Sheet
      holdsList
      title={t('tags.edit')}
      onClose={close}
      footer={<Button variant="filled" label={t('app.done')} onPress={finish} />}
    >
      <FlatList
        data={matchTags(known, text)}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.rows}
        ListHeaderComponent={top}
        renderItem={({ item: tag }) => (
          <TagRow
            tag={tag}
            checked={tagIds.includes(tag.id)}
            onToggle={() => (tagIds.includes(tag.id) ? remove(tag) : choose(tag))}
            onRecolor={(color) => recolor(tag, color)}
          />
        )}
        ListFooterComponent={
          isNew ? (
            <Row
              label={t('tags.create', { name: typed.name })}
              glyph={Plus}
              tone="accent"
              style={styles.create}
              onPress={() => choose(typed)}
            />
          ) : null
        }
      />
      {question}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    minHeight: size.target,
  },
  // Fixed, so that the sheet keeps still as typing narrows the list.
  list: { flexGrow: 0, height: 9 * size.target },
  rows: { paddingHorizontal: space.md, paddingBottom: space.sm },
  create: { minHeight: size.target, paddingHorizontal: space.md },
});
