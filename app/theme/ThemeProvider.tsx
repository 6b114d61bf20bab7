import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { setEagerTheme } from './create-styles';
import { useThemePreference } from './theme-preference';
import { darkTheme, lightTheme } from './themes';
import { ThemeContext } from './use-theme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const preference = useThemePreference();
  const systemScheme = useColorScheme();
  const theme = (preference === 'system' ? systemScheme : preference) === 'light' ? lightTheme : darkTheme;

  useEffect(() => {
    setEagerTheme(theme);
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  useEffect(() => {
    // Applies the preference to system dialogs and the share sheet. react-native-web lacks the method.
    Appearance.setColorScheme?.(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
