import { Appearance } from 'react-native';

export const appearance = {
  /** Applies `theme` to native UI, such as pickers and share sheets. */
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
