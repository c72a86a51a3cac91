import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PressArea } from '@/components/ui/PressArea';
import { Text } from '@/components/ui/Text';
import { toggleState } from '@/components/ui/toggleState';
import type { BookCode } from '@/contract/passage';
import { clamp } from '@/lib/clamp';
import {
  DRAFT_FIELDS,
  type Draft,
  type DraftField,
  judgeDraft,
  pressKey,
} from '@/lib/references/draft';
import { BOOKS, bookOrder } from '@/lib/scripture/books';
import { t } from '@/locales';
import { themedStyles, useLayout } from '@/theme/recipes';
import { radius, size, space } from '@/theme/tokens';
import { BookGrid } from './BookGrid';
import { DigitPad } from './DigitPad';
import { problemMessage, rangeHint } from './wording';

const KEY_ROW = size.target + space.xs;

/** What the rest of the sheet takes of the window. */
const SURROUNDINGS = 436;

/** Room for the digit pad at least. Half a row of books shows that the rest scroll. */
function usePanelHeight() {
  const { height, isPhone } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const rows = Math.round((height - top - bottom - SURROUNDINGS) / KEY_ROW) - 0.5;
  return clamp(rows, 4.5, isPhone ? 9 : 8) * KEY_ROW;
}

/** The Book, Chapter, From and To fields, over a panel that fills in the chosen one. */
export function PassagePicker({ draft, onChange }: { draft: Draft; onChange(next: Draft): void }) {
  const styles = useStyles();
  const { isPhone } = useLayout();
  const height = usePanelHeight();
  const { fault } = judgeDraft(draft);
  const [field, setField] = useState(fault?.field ?? (draft.book ? 'chapter' : 'book'));
  /** The draft as the last key left it. After any other change, the next digit starts afresh. */
  const [keyed, setKeyed] = useState<Draft | null>(null);
  const book = draft.book && BOOKS[bookOrder(draft.book)];
  const values = { ...draft, book: (isPhone ? book?.shortName : book?.name) ?? '' };

  function choose(next: DraftField) {
    setField(next);
    setKeyed(null);
  }

  function pickBook(code: BookCode) {
    onChange({ ...draft, book: code });
    choose('chapter');
  }

  function press(key: string) {
    const next = { ...draft, [field]: pressKey(values[field], key, keyed !== draft) };
    setKeyed(next);
    onChange(next);
  }

  return (
    <View style={styles.picker}>
      <View style={styles.fields}>
        {DRAFT_FIELDS.map((name) => (
          <PressArea
            key={name}
            aria-label={`${t(`correction.field.${name}`)} ${values[name]}`.trim()}
            {...toggleState(name === field)}
            onPress={() => choose(name)}
            style={[
              styles.field,
              name === 'book' && !isPhone && styles.wide,
              name === field && styles.chosen,
              name === fault?.field && styles.faulty,
            ]}
          >
            <Text variant="caption" tone="muted" numberOfLines={1} adjustsFontSizeToFit>
              {t(`correction.field.${name}`)}
            </Text>
            <Text
              variant="bodyStrong"
              tone={values[name] ? 'text' : 'muted'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {values[name] || t('correction.blank')}
            </Text>
          </PressArea>
        ))}
      </View>
      <Text
        variant={fault ? 'smallStrong' : 'small'}
        tone={fault ? 'danger' : 'muted'}
        aria-live="polite"
      >
        {fault ? problemMessage(fault.problem) : rangeHint(draft, field)}
      </Text>
      <View style={{ height }}>
        {field === 'book' ? (
          <BookGrid chosen={draft.book} onPick={pickBook} />
        ) : (
          <DigitPad takesColon={field === 'to'} onKey={press} />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  picker: { gap: space.sm },
  fields: { flexDirection: 'row', gap: space.sm },
  field: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: colors.outline,
  },
  wide: { flex: 2 },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tint },
  faulty: { borderColor: colors.danger },
}));
