import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors } from '@/theme/recipes';
import { size, type Tone } from '@/theme/tokens';

/** Import each from `lucide-react-native/icons/<name>`; the package's index bundles them all. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  tone?: Tone;
  /** For icons on paper, which ignores the theme. */
  color?: string;
  small?: boolean;
}

export function Icon({ glyph: Drawing, tone = 'text', color, small }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing
        size={small ? size.smallIcon : size.icon}
        color={color ?? colors[tone]}
        strokeWidth={small ? 2.25 : 1.75}
      />
    </View>
  );
}
