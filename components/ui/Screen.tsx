import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/locales';
import { themedStyles, useLayout } from '@/theme/recipes';
import { size, space } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The ground of every screen. It leaves the bottom inset to its content, which may scroll under it. */
export function Screen({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View role="main" style={[useStyles().screen, insets]}>
      {children}
    </View>
  );
}

/** Back, then the title, then `children`. */
export function Header({ title, children }: { title?: string; children?: ReactNode }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton label={t('app.back')} glyph={ChevronLeft} onPress={() => navigation.goBack()} />
      {title !== undefined && (
        <Text role="heading" variant="title" numberOfLines={1} style={styles.fill}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

/** One centred, scrolling column that stays usable with the keyboard open. */
export function Column({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { margin } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const padding = { paddingHorizontal: margin, paddingBottom: bottom + space.huge };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={padding}>
        <View style={styles.column}>{children}</View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.bar,
    paddingHorizontal: space.sm,
  },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    gap: space.xl,
    paddingTop: space.lg,
  },
}));
