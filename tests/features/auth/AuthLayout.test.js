import { screen } from '@testing-library/react-native';

import { renderAuthRoute } from './support';
import { buildUnverifiedAccount } from '../../support/accounts';

describe('AuthLayout', () => {
  test.each(['/', '/verify'])('shows sign-in at %s without a session', async (path) => {
    await renderAuthRoute(path);

    expect(screen.getByRole('heading')).toHaveTextContent('Sign in to Callwrap');
  });

  test.each(['/', '/sign-up'])('shows the code screen at %s while unverified', async (path) => {
    await renderAuthRoute(path, { account: buildUnverifiedAccount() });

    expect(screen.getByRole('heading')).toHaveTextContent('Check your email');
  });
});
