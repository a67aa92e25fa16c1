import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK, LIGHT, type Palette } from './palettes';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
type ThemeChoice = (typeof THEME_CHOICES)[number];

const PaletteContext = createContext(LIGHT);

export function ThemeProvider({ choice, children }: { choice: ThemeChoice; children: ReactNode }) {
  const system = useColorScheme();
  const scheme = choice === 'system' ? system : choice;
  return <PaletteContext value={scheme === 'dark' ? DARK : LIGHT}>{children}</PaletteContext>;
}

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Builds a component's styles once for each palette, and returns the hook that picks between them. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
  const light = StyleSheet.create(build(LIGHT));
  const dark = StyleSheet.create(build(DARK));
  return function useStyles() {
    return usePalette().isDark ? dark : light;
  };
}
