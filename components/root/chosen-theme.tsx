import { DefaultTheme, ThemeProvider as StackTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { MAX_TEXT_SCALE, themeOf } from '@/constants/theme';
import { ActiveTheme } from '@/hooks/use-theme';
import { useSettings } from '@/stores/settings';

/** Applies the theme and text size of the settings, and of the system, to the app and its status bar. */
export function ChosenTheme({ children }: { readonly children: ReactNode }): ReactNode {
  const choice = useSettings((settings) => settings.theme);
  const percent = useSettings((settings) => settings.textScale);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale } = useWindowDimensions();
  const textScale = Math.min((percent / 100) * fontScale, MAX_TEXT_SCALE);
  const theme = themeOf(choice === 'system' ? systemTheme : choice, 'indigo', textScale);

  // The window and the stack show their own grounds while a screen slides or turns.
  const background = theme.colors.page;
  const stackTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ActiveTheme value={theme}>
      <StatusBar style={theme.name === 'light' ? 'dark' : 'light'} />
      <StackTheme value={stackTheme}>{children}</StackTheme>
    </ActiveTheme>
  );
}
