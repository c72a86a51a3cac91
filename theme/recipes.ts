import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { type Colors, darkColors, lightColors, size, space } from './tokens';

export const useIsDark = () => useColorScheme() === 'dark';

export const useColors = (): Colors => (useIsDark() ? darkColors : lightColors);

/** Turns a recipe into a hook that returns its styles for the current theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  recipe: (colors: Colors) => Styles
): () => Styles {
  const light = StyleSheet.create(recipe(lightColors));
  const dark = StyleSheet.create(recipe(darkColors));
  // biome-ignore lint/correctness/noComponentHookFactories: made once, as a module loads
  return function useStyles() {
    return useIsDark() ? dark : light;
  };
}

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const isPhone = width < size.tablet;
  return { width, height, isPhone, margin: isPhone ? space.lg : space.xxl };
}
