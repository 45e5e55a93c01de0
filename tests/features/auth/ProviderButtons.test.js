import { screen } from '@testing-library/react-native';

import { createErrorRoute, renderAuthRoute } from './support';
import { buildAuthSession } from '../../support/accounts';
import { createTestServices } from '../../support/createTestServices';
import { fillField, pressButton } from '../../support/interactions';

function renderSignUp({ apple, appleRoute }) {
  const services = createTestServices();
  Object.assign(services.identity.apple, apple);
  return renderAuthRoute('/sign-up', { services, routes: { 'POST /auth/apple': appleRoute } });
}

describe('ProviderButtons', () => {
  test('shows only the available providers', async () => {
    await renderSignUp({ apple: { isAvailable: async () => false } });

    const button = screen.getByRole('button', { name: /^Continue with/ });
    expect(button).toHaveAccessibleName('Continue with Google');
  });

  test('sends the referral code with the identity token', async () => {
    const appleRoute = jest.fn(() => buildAuthSession());
    await renderSignUp({ appleRoute });
    await fillField('Referral code (optional)', 'K7M2QX');

    await pressButton('Continue with Apple');

    expect(appleRoute.mock.lastCall[0].body.referralCode).toBe('K7M2QX');
  });

  test('sends no request after a canceled prompt', async () => {
    const appleRoute = jest.fn();
    await renderSignUp({ apple: { signIn: async () => null }, appleRoute });

    await pressButton('Continue with Apple');

    expect(appleRoute).not.toHaveBeenCalled();
  });

  test('resends the name that Apple returned only for a failed attempt', async () => {
    const signIn = jest
      .fn()
      .mockResolvedValueOnce({ identityToken: 'token-1', displayName: 'Riley Park' })
      .mockResolvedValueOnce({ identityToken: 'token-2', displayName: null });
    const appleRoute = createErrorRoute('provider_unavailable', { status: 503 });
    await renderSignUp({ apple: { signIn }, appleRoute });
    await pressButton('Continue with Apple');

    await pressButton('Retry');

    const { body } = appleRoute.mock.lastCall[0];
    expect(body).toEqual({ identityToken: 'token-2', displayName: 'Riley Park' });
  });

  test('shows an error when the native prompt rejects', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const signIn = () => Promise.reject(new Error('signInAsync failed'));
    await renderSignUp({ apple: { signIn } });

    await pressButton('Continue with Apple');

    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  });

  test.each([
    { code: 'invalid_identity_token', message: /couldn’t confirm that sign-in/ },
    { code: 'provider_not_configured', message: /isn’t available/ },
    { code: 'provider_unavailable', message: /isn’t answering/ },
  ])('explains $code', async ({ code, message }) => {
    await renderSignUp({ appleRoute: createErrorRoute(code) });

    await pressButton('Continue with Apple');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
