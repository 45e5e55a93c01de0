import { NavigationBar } from 'expo-navigation-bar';
import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { ThemeProvider, useTheme } from '../../context/ThemeContext';
import { useStore } from '../../hooks/useStore';
import { selectTheme } from '../../store/selectors';

/** Applies the profile's theme to the app, the navigator, the system bars and native dialogs. */
export function ProfileThemeProvider({ children }) {
  const { appearance } = useServices();
  const profileTheme = useStore(selectTheme);
  const systemTheme = useColorScheme();
  const theme = profileTheme === 'system' ? systemTheme : profileTheme;

  useEffect(() => {
    appearance.setTheme(profileTheme);
  }, [appearance, profileTheme]);

  return (
    <ThemeProvider isDark={theme === 'dark'}>
      <SystemTheme>{children}</SystemTheme>
    </ThemeProvider>
  );
}

function SystemTheme({ children }) {
  const { colors, isDark } = useTheme();
  const barStyle = isDark ? 'light' : 'dark';
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
      {children}
    </NavigationThemeProvider>
  );
}
