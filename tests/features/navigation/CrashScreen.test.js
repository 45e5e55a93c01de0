import { screen } from '@testing-library/react-native';

import { BudgetScreen } from '../../../src/features/budget/BudgetScreen';
import { HomeScreen } from '../../../src/features/home/HomeScreen';
import { pressButton, selectTab } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

jest.mock('../../../src/features/budget/BudgetScreen', () => ({ BudgetScreen: jest.fn() }));
jest.mock('../../../src/features/home/HomeScreen', () => ({ HomeScreen: jest.fn() }));

function throwRenderError() {
  throw new Error('Simulated render failure');
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  HomeScreen.mockImplementation(throwRenderError);
  BudgetScreen.mockImplementation(throwRenderError);
});

describe('CrashScreen', () => {
  test('replaces a screen that throws while rendering', async () => {
    await renderApp('/');

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  test('renders the screen again after Try again', async () => {
    await renderApp('/');
    HomeScreen.mockImplementation(() => null);

    await pressButton('Try again');

    expect(screen.queryByRole('heading', { name: 'Something went wrong' })).toBeNull();
  });

  test('leaves the other tabs working', async () => {
    await renderApp('/');

    await selectTab('Shoots');

    expect(screen.getByRole('heading', { name: 'Shoots' })).toBeOnTheScreen();
  });

  test('leaves a stacked screen through Go back', async () => {
    const { getPathname } = await renderApp('/budget');

    await pressButton('Go back');

    expect(getPathname()).toBe('/');
  });
});
