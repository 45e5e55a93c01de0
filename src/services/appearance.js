import { Appearance } from 'react-native';

export const appearance = {
  /** Themes what the platform draws for the app, such as pickers and share sheets. */
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
