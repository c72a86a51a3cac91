import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Toast } from '@/components/ui/Toast';
import { useStores } from '@/hooks/useStores';
import { size, space } from '@/theme/tokens';

/** Floats clear of a phone's toolbar and of a sheet's buttons. */
export function Notices() {
  const { current, dismiss } = useStore(useStores().toasts);
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.notices, { bottom: bottom + size.bar + space.xxl }]}>
      {current && <Toast {...current} onHide={dismiss} />}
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
