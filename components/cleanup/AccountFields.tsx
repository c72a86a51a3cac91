import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CardBody } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { useStores } from '@/hooks/useStores';
import { t } from '@/locales';
import type { Vendor } from '@/services/cleanup';
import { DEFAULT_MODELS, explainFailure } from '@/stores/cleanup/setup';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

/** A hosted provider's key and model, each saved as it is typed. */
export function AccountFields({ vendor }: { vendor: Vendor }) {
  const { cleanupSetup, device } = useStores();
  const { settings, readKey, saveKey, reach } = cleanupSetup;
  const { models } = useStore(settings);
  const [key, setKey] = useState<string | null>(null);
  const [test, setTest] = useState<'running' | { passed: boolean; message: string } | null>(null);

  useEffect(() => {
    readKey(vendor).then((stored) => setKey((typed) => typed ?? stored));
  }, [readKey, vendor]);

  async function runTest() {
    setTest('running');
    try {
      await (await reach(vendor)).test();
      setTest({ passed: true, message: t('cleanup.testPassed') });
    } catch (error) {
      setTest({ passed: false, message: explainFailure(vendor, error) });
    }
  }

  return (
    <CardBody>
      <Field
        {...VERBATIM}
        secureTextEntry
        label={t('cleanup.key')}
        hint={t(device.secrets.lasting ? 'cleanup.keyKept' : 'cleanup.keyInMemory')}
        value={key ?? ''}
        onChangeText={(typed) => {
          setKey(typed);
          setTest(null);
          saveKey(vendor, typed);
        }}
        action={
          <Button
            label={t('cleanup.test')}
            busy={test === 'running'}
            disabled={!key}
            onPress={runTest}
          />
        }
      />
      {test && test !== 'running' && (
        <Banner
          urgent={!test.passed}
          glyph={test.passed ? Check : TriangleAlert}
          message={test.message}
        />
      )}
      <Field
        {...VERBATIM}
        label={t('cleanup.model')}
        hint={t('cleanup.modelHint')}
        placeholder={DEFAULT_MODELS[vendor]}
        value={models[vendor]}
        onChangeText={(model) => {
          setTest(null);
          settings.setState({ models: { ...models, [vendor]: model } });
        }}
      />
    </CardBody>
  );
}
