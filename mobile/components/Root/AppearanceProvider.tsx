import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { useApplication } from '@/api/context';
import { AppearanceContext } from '@/styles/appearance';
import { LIGHT_THEME, NIGHT_THEME } from '@/styles/theme';

const SCHEME_BY_CHOICE = { system: 'unspecified', light: 'light', night: 'dark' } as const;

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { displayStore, services } = useApplication();
  const { themeChoice, textScale } = useStore(displayStore);
  const systemScheme = useColorScheme();
  const isNight = themeChoice === 'system' ? systemScheme === 'dark' : themeChoice === 'night';
  const theme = isNight ? NIGHT_THEME : LIGHT_THEME;
  const { background, card, text, border, accent } = theme.colors;
  const navigationColors = {
    background,
    card,
    text,
    border,
    primary: accent,
    notification: accent,
  };

  useEffect(() => {
    services.display.setColorScheme(SCHEME_BY_CHOICE[themeChoice]);
  }, [services, themeChoice]);

  return (
    <AppearanceContext value={{ theme, textScale }}>
      <ThemeProvider value={{ ...DefaultTheme, dark: isNight, colors: navigationColors }}>
        {children}
      </ThemeProvider>
    </AppearanceContext>
  );
}
