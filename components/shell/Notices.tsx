import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Toast } from '@/components/ui/Toast';
import { useStores } from '@/hooks/useStores';
import { t } from '@/locales';
import { size, space } from '@/theme/tokens';

/** The passing toast and the lasting warning. They float clear of a phone's toolbar. */
export function Notices() {
  const { toasts, saves } = useStores();
  const { current, dismiss } = useStore(toasts);
  const failing = useStore(saves, (state) => state.failing);
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.notices, { bottom: bottom + size.bar + space.xxl }]}>
      {current && <Toast {...current} onHide={dismiss} />}
      {failing && (
        <Banner urgent glyph={TriangleAlert} message={t('editor.notSaved')}>
          <Button variant="plain" label={t('app.retry')} onPress={saves.getState().flush} />
        </Banner>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    position: 'absolute',
    zIndex: 2,
    alignSelf: 'center',
    width: '92%',
    maxWidth: size.column,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
