import { createContext, use } from 'react';

import { darkColors, lightColors } from '../theme';

const LIGHT_THEME = { colors: lightColors, isDark: false };
const DARK_THEME = { colors: darkColors, isDark: true };

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ isDark, children }) {
  return <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>;
}

export function useTheme() {
  return use(ThemeContext);
}
