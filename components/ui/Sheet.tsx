import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/locales';
import { themedStyles, useLayout } from '@/theme/recipes';
import { FADE_MS, radius, shadow, size, space } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  onClose(): void;
  /** Buttons, pinned under the content. */
  footer?: ReactNode;
  /** The content is a list that scrolls by itself. */
  holdsList?: boolean;
  children: ReactNode;
}

/** A centred card on a tablet and a bottom sheet on a phone. It is open while it is mounted. */
export function Sheet({ title, onClose, footer, holdsList, children }: Props) {
  const styles = useStyles();
  const { isPhone } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const parts = (
    <>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <IconButton label={t('app.close')} glyph={X} onPress={onClose} />
      </View>
      {holdsList ? (
        children
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
  return (
    <Overlay label={title} onClose={onClose}>
      {isPhone ? (
        <Rising>{parts}</Rising>
      ) : (
        <View style={[styles.card, { marginTop: top + space.lg, marginBottom: bottom + space.lg }]}>
          {parts}
        </View>
      )}
    </Overlay>
  );
}

const SLIDE = { duration: FADE_MS };

/** It cannot be swiped away, since a sheet may need to ask before it closes. */
function Rising({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [room, setRoom] = useState(useLayout().height);
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={null}
        enableContentPanningGesture={false}
        animationConfigs={SLIDE}
      >
        <BottomSheetView>
          <View
            style={[styles.rising, { maxHeight: room - top - space.lg, paddingBottom: bottom }]}
          >
            {children}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    ...shadow,
    flexShrink: 1,
    width: '94%',
    maxWidth: size.column,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  room: { flex: 1, alignSelf: 'stretch', pointerEvents: 'box-none' },
  rising: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xl,
    paddingRight: space.md,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  title: { flex: 1 },
  content: { gap: space.lg, padding: space.xl, paddingTop: space.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderTopWidth: size.hairline,
    borderTopColor: colors.hairline,
  },
}));
