import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { themeOf, type Theme } from '@/constants/theme';

export const ActiveTheme = createContext<Theme>(themeOf('light', 'indigo', 1));

export function useTheme(): Theme {
  return useContext(ActiveTheme);
}

/** Makes a hook that gives these styles in the active theme. Each sheet is built once a theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>();
  const sheetFor = (theme: Theme): Styles => {
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create<Styles>(describe(theme)));
    return sheets.get(theme)!;
  };
  return function useStyles(): Styles {
    return sheetFor(useTheme());
  };
}
