import { screen } from '@testing-library/react-native';

import { buildUnverifiedAccount } from '../../support/accounts';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

describe('NotFoundScreen', () => {
  test.each(['/unknown', '/shoot/unknown'])('leads from %s to Home', async (path) => {
    await renderApp(path);

    await pressButton('Go to Home');

    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  test('leads a signed-out user to sign-in', async () => {
    const { getPathname } = await renderApp('/unknown', { account: null });

    await pressButton('Go to Home');

    expect(getPathname()).toBe('/sign-in');
  });

  test('leads an unverified user to the code screen', async () => {
    await renderApp('/unknown', { account: buildUnverifiedAccount() });

    await pressButton('Go to Home');

    expect(screen.getByRole('heading', { name: 'Check your email' })).toBeOnTheScreen();
  });
});
