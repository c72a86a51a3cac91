import { View } from 'react-native';
import { themedStyles } from '@/theme/recipes';
import { radius, size, space } from '@/theme/tokens';
import { type Glyph, Icon } from './Icon';
import { PressArea, type PressAreaProps } from './PressArea';
import { Text } from './Text';
import { toggleState } from './toggleState';

interface Props extends PressAreaProps {
  label: string;
  selected?: boolean;
  dotColor?: string;
  /** Follows the label. */
  glyph?: Glyph;
}

export function Pill({ label, selected, dotColor, glyph, style, ...props }: Props) {
  const styles = useStyles();
  const tone = selected ? 'accent' : 'text';
  return (
    <PressArea
      aria-label={label}
      {...toggleState(selected)}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {dotColor && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
        <Text variant="smallStrong" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {glyph && <Icon glyph={glyph} tone={tone} small />}
      </View>
    </PressArea>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%', borderRadius: radius.round },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target - space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    borderWidth: size.hairline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.tint, borderColor: colors.accent },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.round },
  label: { flexShrink: 1 },
}));
