import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/hooks/useStores';
import type { Reference } from '@/lib/references/reference';
import { t } from '@/locales';
import { themedStyles, useLayout } from '@/theme/recipes';
import { shadow, size, space } from '@/theme/tokens';
import { Correction } from './Correction';
import { ReferenceList } from './ReferenceList';

const WIDTH = 320;

/** The drawer docks only if that leaves the page as wide as on a tablet held upright. */
const LEAST_BESIDE = 800;

/** Docked beside the page where it fits, else over its edge, and a sheet on a phone. */
export function ReferencesDrawer({ noteId, onClose }: { noteId: string; onClose(): void }) {
  const styles = useStyles();
  const { spotlight } = useStores();
  const { width, isPhone } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const [correcting, setCorrecting] = useState<Reference | null>(null);
  const isDocked = width - WIDTH >= LEAST_BESIDE;
  const title = t('references.title');

  function show({ pageId, box }: Reference) {
    if (!isDocked) onClose();
    spotlight.setState({ spot: { noteId, pageId, box } });
  }

  const content = (
    <>
      <ReferenceList onShow={show} onCorrect={setCorrecting} onLeave={onClose} />
      {/* iOS presents a second sheet only from inside the first. */}
      {correcting && <Correction subject={correcting} onClose={() => setCorrecting(null)} />}
    </>
  );

  if (isPhone) {
    return (
      <Sheet holdsList title={title} onClose={onClose}>
        <View style={styles.inSheet}>{content}</View>
      </Sheet>
    );
  }
  return (
    <View
      role="complementary"
      style={[styles.drawer, !isDocked && styles.floating, { paddingBottom: bottom }]}
    >
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="title" style={styles.title}>
          {title}
        </Text>
        <IconButton label={t('app.close')} glyph={X} onPress={onClose} />
      </View>
      {content}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  drawer: {
    width: WIDTH,
    borderLeftWidth: size.hairline,
    borderLeftColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  floating: { ...shadow, position: 'absolute', top: 0, right: 0, bottom: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
  title: { flex: 1 },
  inSheet: { flexShrink: 1, paddingHorizontal: space.sm, paddingBottom: space.sm },
}));
