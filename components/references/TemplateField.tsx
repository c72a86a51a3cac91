import { StyleSheet, View } from 'react-native';
import { CardBody } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { Passage } from '@/contract/passage';
import {
  fillTemplate,
  MAX_TEMPLATE_LENGTH,
  PLACEHOLDERS,
  templateProblem,
} from '@/lib/scripture/linkTemplate';
import { formatPassage } from '@/lib/scripture/passage';
import { t } from '@/locales';
import { space } from '@/theme/tokens';

export const SAMPLE_PASSAGES: Passage[] = [
  { book: 'JHN', chapter: 3, verseStart: 16, chapterEnd: null, verseEnd: null },
  { book: 'ROM', chapter: 8, verseStart: 28, chapterEnd: null, verseEnd: null },
];

interface Props {
  template: string;
  onChange(template: string): void;
}

/** The custom link template, with what is wrong with it or else the links that it makes. */
export function TemplateField({ template, onChange }: Props) {
  const problem = templateProblem(template);
  const message = problem
    ? t(`bibleApp.problem.${problem.kind}`, { ...problem, limit: MAX_TEMPLATE_LENGTH })
    : undefined;
  return (
    <CardBody>
      <Field
        label={t('bibleApp.template')}
        placeholder={t('bibleApp.example')}
        value={template}
        onChangeText={onChange}
        hint={message}
        error={problem?.kind === 'empty' ? undefined : message}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {/* Braces are two keyboard pages deep on a tablet. */}
      <View style={styles.placeholders}>
        {PLACEHOLDERS.map((name) => `{${name}}`).map((placeholder) => (
          <Pill
            key={placeholder}
            label={placeholder}
            aria-label={t('bibleApp.insert', { placeholder })}
            onPress={() => onChange(template + placeholder)}
          />
        ))}
      </View>
      {!problem &&
        SAMPLE_PASSAGES.map((passage) => (
          <View key={passage.book}>
            <Text variant="caption" tone="muted">
              {t('bibleApp.preview', { passage: formatPassage(passage) })}
            </Text>
            <Text variant="small" selectable>
              {fillTemplate(template, passage)}
            </Text>
          </View>
        ))}
    </CardBody>
  );
}

const styles = StyleSheet.create({
  placeholders: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
