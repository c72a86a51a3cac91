import { Text as NativeText, type TextProps } from 'react-native';
import { useColors } from '@/theme/recipes';
import type { Tone } from '@/theme/tokens';
import { type TypeVariant, typeScale } from '@/theme/type';

interface Props extends TextProps {
  variant?: TypeVariant;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'text', style, ...props }: Props) {
  const color = useColors()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typeScale[variant], { color }, style]}
      {...props}
    />
  );
}
