import { screen } from '@testing-library/react-native';

import { buildUnverifiedAccount } from '../support/accounts';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

describe('NotFoundScreen', () => {
  test.each(['/unknown', '/shoot/unknown'])('opens Home from %s', async (path) => {
    await renderApp(path);

    await pressButton('Go to Home');

    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  test('opens sign-in for a signed-out user', async () => {
    const { getPathname } = await renderApp('/unknown', { account: null });

    await pressButton('Go to Home');

    expect(getPathname()).toBe('/sign-in');
  });

  test('opens the code screen for an unverified user', async () => {
    await renderApp('/unknown', { account: buildUnverifiedAccount() });

    await pressButton('Go to Home');

    expect(screen.getByRole('heading', { name: 'Check your email' })).toBeOnTheScreen();
  });
});
