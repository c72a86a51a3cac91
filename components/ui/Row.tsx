import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/theme/recipes';
import { radius, size, space, type Tone } from '@/theme/tokens';
import { type Glyph, Icon } from './Icon';
import { PressArea, type PressAreaProps } from './PressArea';
import { Text } from './Text';

export interface RowProps extends Omit<PressAreaProps, 'children'> {
  label: string;
  detail?: string;
  glyph?: Glyph;
  tone?: Tone;
  trailing?: ReactNode;
}

/** A line of a card or menu. With `onPress`, all of it is one button. */
export function Row({ label, detail, glyph, tone, trailing, style, ...props }: RowProps) {
  const styles = useStyles();
  const content = (
    <>
      {glyph && <Icon glyph={glyph} tone={tone} />}
      <View style={styles.words}>
        <Text tone={tone}>{label}</Text>
        {detail !== undefined && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <PressArea aria-label={label} accessibilityHint={detail} style={[styles.row, style]} {...props}>
      {content}
    </PressArea>
  );
}

/** Browsers press only buttons with the space bar, though switches and radios should take it too. */
const pressedBySpace = (onPress: () => void) => ({
  onPress,
  onKeyDown(event: { key: string; preventDefault(): void }) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});

export function RadioRow({
  checked,
  onPress,
  ...props
}: RowProps & { checked: boolean; onPress(): void }) {
  const styles = useStyles();
  const mark = <View style={[styles.radio, checked && styles.radioOn]} />;
  return (
    <Row
      role="radio"
      aria-checked={checked}
      trailing={mark}
      {...pressedBySpace(onPress)}
      {...props}
    />
  );
}

export function SwitchRow({
  value,
  onChange,
  ...props
}: RowProps & { value: boolean; onChange(value: boolean): void }) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Row
      role="switch"
      aria-checked={value}
      trailing={track}
      {...pressedBySpace(() => onChange(!value))}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.bar,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  words: { flex: 1 },
  radio: {
    width: size.icon,
    height: size.icon,
    borderRadius: radius.round,
    borderWidth: size.hairline,
    borderColor: colors.outline,
  },
  radioOn: { borderWidth: size.icon / 3, borderColor: colors.accent },
  track: {
    width: space.huge + space.xs,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: size.icon,
    height: size.icon,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
}));
