import { useRef, useState } from 'react';
import { type LayoutRectangle, Platform, ScrollView, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, useLayout } from '@/theme/recipes';
import { radius, shadow, size, space } from '@/theme/tokens';
import type { Glyph } from './Icon';
import { Overlay } from './Overlay';
import { Row } from './Row';

export interface MenuItem {
  label: string;
  glyph?: Glyph;
  destructive?: boolean;
  onPress(): void;
}

/** Put `anchor` on the view that the menu hangs from, and spread `menu` over a `Menu`. */
export function useMenu() {
  const anchor = useRef<View>(null);
  const [at, setAt] = useState<LayoutRectangle | null>(null);
  const open = () =>
    anchor.current?.measureInWindow((x, y, width, height) => setAt({ x, y, width, height }));
  return { anchor, open, menu: { at, onClose: () => setAt(null) } };
}

interface Props {
  label: string;
  items: MenuItem[];
  at: LayoutRectangle | null;
  onClose(): void;
}

export function Menu({ label, items, at, onClose }: Props) {
  // iOS cannot present a sheet or dialog until this modal has gone.
  const [waiting, setWaiting] = useState<MenuItem | null>(null);
  if (!at && !waiting) return null;

  const choose = (item: MenuItem) => {
    onClose();
    if (Platform.OS === 'ios') setWaiting(item);
    // A closing menu hands focus back, which must happen before a sheet takes it.
    else setTimeout(() => item.onPress());
  };
  const runWaiting = () => {
    setWaiting(null);
    waiting?.onPress();
  };

  return (
    <Overlay bare label={label} visible={at !== null} onClose={onClose} onGone={runWaiting}>
      {at && <Panel at={at} items={items} onChoose={choose} />}
    </Overlay>
  );
}

interface PanelProps {
  at: LayoutRectangle;
  items: MenuItem[];
  onChoose(item: MenuItem): void;
}

function Panel({ at, items, onChoose }: PanelProps) {
  const styles = useStyles();
  const { width, height } = useLayout();
  const insets = useSafeAreaInsets();
  const left = Math.max(space.sm, Math.min(at.x + at.width, width - space.sm) - size.menu);
  const top = at.y + at.height + space.xs;
  const below = height - top - insets.bottom - space.sm;
  const above = at.y - insets.top - space.md;
  const place =
    below >= Math.min(above, items.length * size.bar)
      ? { top, maxHeight: below }
      : { bottom: height - at.y + space.xs, maxHeight: above };

  return (
    <ScrollView style={[styles.panel, { left }, place]} contentContainerStyle={styles.items}>
      {items.map((item) => (
        <Row
          key={item.label}
          label={item.label}
          glyph={item.glyph}
          tone={item.destructive ? 'danger' : 'text'}
          style={styles.item}
          onPress={() => onChoose(item)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    ...shadow,
    position: 'absolute',
    width: size.menu,
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  items: { padding: space.xs },
  item: { minHeight: size.target, paddingHorizontal: space.md },
}));
