import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitColumns } from '@/lib/library/grid';
import { useLayout } from '@/theme/recipes';
import { space } from '@/theme/tokens';
import { cardHeight } from './NoteCard';

const IDEAL_CARD_WIDTH = 222;

/** How the note cards share the window. */
export function useCardLayout() {
  const { width, margin, isPhone } = useLayout();
  const { fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const gap = isPhone ? space.lg : space.xl;
  const { columns, cardWidth } = fitColumns(
    width - left - right - 2 * margin,
    IDEAL_CARD_WIDTH,
    gap
  );
  return {
    columns,
    cardWidth,
    gap,
    margin,
    rowHeight: cardHeight(cardWidth, fontScale) + space.lg,
  };
}
