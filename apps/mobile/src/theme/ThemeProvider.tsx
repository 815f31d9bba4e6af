import type { Theme as NavigationTheme } from '@react-navigation/native';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkColors, lightColors } from './colors';
import { createNavigationTheme, createPaperTheme, type AppTheme } from './libraryThemes';

const lightTheme: AppTheme = { isDark: false, colors: lightColors };
const darkTheme: AppTheme = { isDark: true, colors: darkColors };

const ThemeContext = createContext(lightTheme);

/** Follows the system's colour scheme. Dialogs render here, so put app-wide providers above it. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export function useAppTheme(): AppTheme {
  return use(ThemeContext);
}

export function useNavigationTheme(): NavigationTheme {
  const theme = useAppTheme();
  return useMemo(() => createNavigationTheme(theme), [theme]);
}
