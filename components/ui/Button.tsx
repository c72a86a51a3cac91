import { ActivityIndicator } from 'react-native';
import { themedStyles, useColors } from '@/theme/recipes';
import { radius, size, space, type Tone } from '@/theme/tokens';
import { type Glyph, Icon } from './Icon';
import { PressArea, type PressAreaProps } from './PressArea';
import { Text } from './Text';

const TONES = {
  /** The one main action of a screen or sheet. */
  filled: 'onAccent',
  outlined: 'text',
  plain: 'accent',
  danger: 'onAccent',
} satisfies Record<string, Tone>;

interface Props extends PressAreaProps {
  label: string;
  variant?: keyof typeof TONES;
  glyph?: Glyph;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'outlined',
  glyph,
  busy,
  disabled,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  const colors = useColors();
  const tone = TONES[variant];
  return (
    <PressArea
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        glyph && <Icon glyph={glyph} tone={tone} />
      )}
      <Text variant="bodyStrong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </PressArea>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  filled: { backgroundColor: colors.accent },
  outlined: { borderWidth: size.hairline, borderColor: colors.outline },
  plain: { paddingHorizontal: space.md },
  danger: { backgroundColor: colors.danger },
}));
