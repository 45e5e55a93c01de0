import { screen } from '@testing-library/react-native';

import { buildAccount } from '../../support/createTestClient';
import { renderApp } from '../../support/renderApp';

describe('NotFoundScreen', () => {
  test.each(['/unknown', '/shoot/unknown'])('leads from %s to Home', async (path) => {
    const { user } = await renderApp(path);

    await user.press(screen.getByRole('button', { name: 'Go to Home' }));

    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  test('leads a signed-out user to sign-in', async () => {
    const { user, getPathname } = await renderApp('/unknown', { account: null });

    await user.press(screen.getByRole('button', { name: 'Go to Home' }));

    expect(getPathname()).toBe('/sign-in');
  });

  test('leads an unverified user to the code screen', async () => {
    const account = buildAccount({ emailVerified: false });
    const { user } = await renderApp('/unknown', { account });

    await user.press(screen.getByRole('button', { name: 'Go to Home' }));

    expect(screen.getByRole('heading', { name: 'Check your email' })).toBeOnTheScreen();
  });
});
