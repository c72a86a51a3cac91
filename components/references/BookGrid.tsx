import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { BookCode } from '@/contract/passage';
import { BOOKS, bookOrder, type Testament } from '@/lib/scripture/books';
import { t } from '@/locales';
import { useLayout } from '@/theme/recipes';
import { space } from '@/theme/tokens';
import { Key, KeyGrid } from './KeyGrid';

const TESTAMENTS: Testament[] = ['old', 'new'];

interface Props {
  chosen: BookCode | null;
  onPick(book: BookCode): void;
}

/** The books of one testament at a time, in canon order. */
export function BookGrid({ chosen, onPick }: Props) {
  const { isPhone } = useLayout();
  const [shown, setShown] = useState(chosen ? BOOKS[bookOrder(chosen)].testament : 'old');
  return (
    <>
      <View style={styles.testaments}>
        {TESTAMENTS.map((testament) => (
          <Pill
            key={testament}
            label={t(`correction.testament.${testament}`)}
            selected={testament === shown}
            onPress={() => setShown(testament)}
            style={styles.testament}
          />
        ))}
      </View>
      <ScrollView key={shown} nestedScrollEnabled>
        <KeyGrid>
          {BOOKS.filter(({ testament }) => testament === shown).map(({ code, name, shortName }) => (
            <Key
              key={code}
              across={isPhone ? 5 : 6}
              aria-label={name}
              selected={code === chosen}
              onPress={() => onPick(code)}
            >
              <Text
                variant="smallStrong"
                tone={code === chosen ? 'onAccent' : 'text'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {shortName}
              </Text>
            </Key>
          ))}
        </KeyGrid>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  testaments: { flexDirection: 'row', gap: space.sm, marginBottom: space.xs },
  testament: { flexShrink: 1 },
});
