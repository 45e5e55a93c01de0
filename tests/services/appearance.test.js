import { Appearance } from 'react-native';

import { appearance } from '../../src/services/appearance';

describe('appearance.setTheme', () => {
  test.each([
    { theme: 'dark', colorScheme: 'dark' },
    { theme: 'system', colorScheme: 'unspecified' },
  ])('sets the color scheme $colorScheme for the theme $theme', ({ theme, colorScheme }) => {
    jest.spyOn(Appearance, 'setColorScheme');

    appearance.setTheme(theme);

    expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(colorScheme);
  });
});
