import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import { type Colors, darkColors, lightColors, size, space } from './tokens';

function onThemeChange(listener: () => void) {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** Not `useColorScheme`: in a browser it resubscribes at each render and can miss the change. */
export const useIsDark = () =>
  useSyncExternalStore(onThemeChange, Appearance.getColorScheme) === 'dark';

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
