import { useStore } from 'zustand';
import { RulingPicker } from '@/components/ink/RulingPicker';
import { Card, CardBody } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/hooks/useStores';
import { t } from '@/locales';

export function WritingSettings() {
  const { writing } = useStores();
  const { fingerDrawing, defaultRuling } = useStore(writing);
  return (
    <Card title={t('settings.writing')}>
      <SwitchRow
        label={t('settings.fingerDrawing')}
        detail={t(fingerDrawing ? 'settings.fingerDrawingOn' : 'settings.fingerDrawingOff')}
        value={fingerDrawing}
        onChange={(on) => writing.setState({ fingerDrawing: on })}
      />
      <CardBody>
        <Text>{t('settings.defaultRuling')}</Text>
        <RulingPicker
          label={t('settings.defaultRuling')}
          value={defaultRuling}
          onChange={(ruling) => writing.setState({ defaultRuling: ruling })}
        />
      </CardBody>
    </Card>
  );
}
