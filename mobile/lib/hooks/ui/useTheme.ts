import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { darkTheme, lightTheme, type Palette, type Theme } from '@/constants/theme';

// Not useColorScheme: on the web it reads the media query at every render, and a read just after
// the system has switched makes Chromium drop the change event, which leaves the two palettes mixed.
const useScheme = create(() => Appearance.getColorScheme());
Appearance.addChangeListener(({ colorScheme }) => useScheme.setState(colorScheme, true));

export function useTheme(): Theme {
  return useScheme() === 'dark' ? darkTheme : lightTheme;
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
