import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';

export const fonts = { Inter_400Regular, Inter_600SemiBold, Literata_600SemiBold };

const face = (fontFamily: keyof typeof fonts, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typeScale = {
  display: face('Literata_600SemiBold', 32, 40),
  title: face('Literata_600SemiBold', 20, 28),
  body: face('Inter_400Regular', 16, 24),
  bodyStrong: face('Inter_600SemiBold', 16, 24),
  small: face('Inter_400Regular', 14, 20),
  smallStrong: face('Inter_600SemiBold', 14, 20),
  caption: face('Inter_400Regular', 12, 16),
  captionStrong: face('Inter_600SemiBold', 12, 16),
};

export type TypeVariant = keyof typeof typeScale;
