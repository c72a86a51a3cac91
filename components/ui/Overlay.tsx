import { createContext, type ReactNode, useContext, useEffect, useId } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { create } from 'zustand';
import { useColors } from '@/theme/recipes';

const useOpenOverlays = create<{ ids: string[] }>(() => ({ ids: [] }));

const Notices = createContext<ReactNode>(null);

/** Shows `notices` above everything. A modal covers the whole app, so the top one takes them over. */
export function NoticeHost({ notices, children }: { notices: ReactNode; children: ReactNode }) {
  const uncovered = useOpenOverlays(({ ids }) => ids.length === 0);
  return (
    <Notices value={notices}>
      {children}
      {uncovered && notices}
    </Notices>
  );
}

function NoticesWhenOnTop({ id }: { id: string }) {
  const notices = useContext(Notices);
  useEffect(() => {
    useOpenOverlays.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useOpenOverlays.setState(({ ids }) => ({ ids: ids.filter((open) => open !== id) }));
  }, [id]);
  return useOpenOverlays(({ ids }) => ids.at(-1) === id) ? notices : null;
}

interface Props {
  label: string;
  onClose(): void;
  /** Neither dims the screen nor fades in. */
  bare?: boolean;
  visible?: boolean;
  /** Called on iOS once the overlay has left the screen. */
  onGone?(): void;
  children: ReactNode;
}

/** What Sheet, Dialog and Menu share: a modal layer that a tap outside, Escape or Back closes. */
export function Overlay({ label, onClose, bare, visible = true, onGone, children }: Props) {
  const { scrim } = useColors();
  const id = useId();
  const covered = useOpenOverlays(({ ids }) => ids.slice(0, -1).includes(id));
  const still = useReducedMotion() || bare;
  return (
    <Modal
      aria-label={label}
      // Tablets hide a covered modal themselves, and would hide its child with it.
      aria-hidden={covered && Platform.OS === 'web'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={still ? 'none' : 'fade'}
      visible={visible}
      onRequestClose={onClose}
      onDismiss={onGone}
    >
      <GestureHandlerRootView style={[styles.fill, !bare && { backgroundColor: scrim }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View onAccessibilityEscape={onClose} style={styles.content}>
            {children}
          </View>
          {/* Not a button: the lift that ends a long press would click it. */}
          <View
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
            onTouchEnd={(event) => event.preventDefault()}
            style={StyleSheet.absoluteFill}
          />
        </KeyboardAvoidingView>
        <NoticesWhenOnTop id={id} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flex: 1,
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
