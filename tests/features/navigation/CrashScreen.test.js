import { screen } from '@testing-library/react-native';

import { HomeScreen } from '../../../src/features/home/HomeScreen';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

jest.mock('../../../src/features/home/HomeScreen', () => ({ HomeScreen: jest.fn() }));

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  HomeScreen.mockImplementation(() => {
    throw new Error('Simulated render failure');
  });
});

describe('CrashScreen', () => {
  test('replaces a screen that throws while rendering', async () => {
    await renderApp('/');

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  test('renders the app again after Try again', async () => {
    await renderApp('/');
    HomeScreen.mockImplementation(() => null);

    await pressButton('Try again');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});
