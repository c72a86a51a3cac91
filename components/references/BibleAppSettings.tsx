import ExternalLink from 'lucide-react-native/icons/external-link';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { RadioRow, Row } from '@/components/ui/Row';
import { useStores } from '@/hooks/useStores';
import { BIBLE_TARGETS } from '@/lib/scripture/links';
import { templateProblem } from '@/lib/scripture/linkTemplate';
import { formatPassage } from '@/lib/scripture/passage';
import { t } from '@/locales';
import { SAMPLE_PASSAGES, TemplateField } from './TemplateField';

export function BibleAppSettings() {
  const { bibleApp, openPassage } = useStores();
  const { target, customTemplate } = useStore(bibleApp);
  const [sample] = SAMPLE_PASSAGES;
  const isCustom = target === 'custom';
  return (
    <Card title={t('bibleApp.title')} footnote={t('bibleApp.footnote')}>
      {BIBLE_TARGETS.map((choice) => (
        <RadioRow
          key={choice}
          label={t(`bibleApp.target.${choice}`)}
          checked={choice === target}
          onPress={() => bibleApp.setState({ target: choice })}
        />
      ))}
      {isCustom && (
        <TemplateField
          template={customTemplate}
          onChange={(typed) => bibleApp.setState({ customTemplate: typed })}
        />
      )}
      <Row
        label={t('bibleApp.try', { passage: formatPassage(sample) })}
        tone="accent"
        trailing={<Icon glyph={ExternalLink} tone="accent" />}
        disabled={isCustom && templateProblem(customTemplate) !== null}
        onPress={() => openPassage(sample)}
      />
    </Card>
  );
}
