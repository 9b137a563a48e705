import { StyleSheet, useColorScheme } from 'react-native';
import { darkTheme, lightTheme, type Palette, type Theme } from '@/constants/theme';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet once for each palette and returns the hook that picks the current one. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Palette) => T,
): () => T {
  const light = StyleSheet.create(build(lightTheme.colors));
  const dark = StyleSheet.create(build(darkTheme.colors));
  return function useStyles(): T {
    return useTheme().dark ? dark : light;
  };
}
