import { themedStyles } from '@/theme/recipes';
import { radius, type Tone } from '@/theme/tokens';
import { type Glyph, Icon } from './Icon';
import { PressArea, type PressAreaProps } from './PressArea';
import { toggleState } from './toggleState';

interface Props extends PressAreaProps {
  label: string;
  glyph: Glyph;
  tone?: Tone;
  /** Set it, to true or false, only on a button that stays on. */
  active?: boolean;
}

export function IconButton({ label, glyph, tone, active, style, ...props }: Props) {
  const styles = useStyles();
  return (
    <PressArea
      aria-label={label}
      {...toggleState(active)}
      style={[styles.button, active && styles.active, style]}
      {...props}
    >
      <Icon glyph={glyph} tone={active ? 'accent' : tone} />
    </PressArea>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  active: { backgroundColor: colors.tint },
}));
