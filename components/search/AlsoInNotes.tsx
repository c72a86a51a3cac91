import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PressArea } from '@/components/ui/PressArea';
import { Text } from '@/components/ui/Text';
import type { Passage } from '@/contract/passage';
import { useLiveQuery } from '@/hooks/search/useLiveQuery';
import { useStores } from '@/hooks/useStores';
import { formatPassage } from '@/lib/scripture/passage';
import { t } from '@/locales';
import { space } from '@/theme/tokens';
import { InkResult } from './InkResult';

const NOTES_AT_A_TIME = 5;
const INDENT = space.md;

interface Props {
  /** The open note, which does not count. */
  noteId: string;
  passage: Passage;
  /** Closes the drawer. Call it before going to another screen. */
  onLeave(): void;
}

/** The last line of a plain reference's row in the References drawer. It unfolds into the notes. */
export function AlsoInNotes(props: Props) {
  return <OtherNotes key={`${props.noteId} ${formatPassage(props.passage)}`} {...props} />;
}

function OtherNotes({ noteId, passage, onLeave }: Props) {
  const { openAlsoIn } = useStores();
  const { question: limit, answer, ask } = useLiveQuery(() => openAlsoIn(passage, noteId));
  const [width, setWidth] = useState(0);
  if (!answer || answer.notes === 0) return null;

  const isOpen = limit > 0;
  const label = t('alsoIn.notes', { count: answer.notes });
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <PressArea
        aria-label={label}
        aria-expanded={isOpen}
        onPress={() => ask(isOpen ? 0 : NOTES_AT_A_TIME)}
        style={styles.toggle}
      >
        <Text variant="smallStrong" tone="accent" style={styles.label}>
          {label}
        </Text>
        <Icon glyph={isOpen ? ChevronUp : ChevronDown} tone="accent" small />
      </PressArea>
      {isOpen && (
        <View style={styles.notes}>
          {answer.items.map((hit) => (
            <InkResult key={hit.key} hit={hit} width={width - INDENT} onOpen={onLeave} />
          ))}
          {answer.hasMore && (
            <Button
              variant="plain"
              label={t('search.more')}
              onPress={() => ask(limit + NOTES_AT_A_TIME)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginBottom: -space.sm },
  label: { flexShrink: 1 },
  notes: { gap: space.lg, paddingLeft: INDENT, paddingVertical: space.sm },
});
