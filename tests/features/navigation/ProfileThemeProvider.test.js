import { screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';

import { createTestServices } from '../../support/createTestServices';
import { renderScreen } from '../../support/renderApp';

describe('ProfileThemeProvider with the dark theme', () => {
  const profile = { theme: 'dark' };

  test('applies the theme to native dialogs', async () => {
    const appearance = { setTheme: jest.fn() };

    await renderScreen(null, { profile, services: createTestServices({ appearance }) });

    expect(appearance.setTheme).toHaveBeenLastCalledWith('dark');
  });

  test('gives the Android navigation bar light buttons', async () => {
    await renderScreen(null, { profile });

    expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe('light');
  });
});
