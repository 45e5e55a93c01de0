import { screen } from '@testing-library/react-native';

import { createErrorRoute, renderAuthRoute } from './support';
import { Button } from '../../../src/components/Button';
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

  test('sends the authorization code, which the server needs for the revocation', async () => {
    const signIn = async () => ({ identityToken: 'token-1', authorizationCode: 'code-1' });
    const appleRoute = jest.fn(() => buildAuthSession());
    await renderSignUp({ apple: { signIn }, appleRoute });

    await pressButton('Continue with Apple');

    expect(appleRoute.mock.lastCall[0].body.authorizationCode).toBe('code-1');
  });

  test("signs in through a provider's own button", async () => {
    const SignInButton = ({ onPress }) => <Button label="System button" onPress={onPress} />;
    const appleRoute = () => buildAuthSession();
    const { getSessionStatus } = await renderSignUp({ apple: { SignInButton }, appleRoute });

    await pressButton('System button');

    expect(getSessionStatus()).toBe('signed_in');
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
    { code: 'identity_email_missing', message: /didn’t share your email/ },
    { code: 'provider_not_configured', message: /isn’t available/ },
    { code: 'provider_unavailable', message: /isn’t answering/ },
  ])('explains $code', async ({ code, message }) => {
    await renderSignUp({ appleRoute: createErrorRoute(code) });

    await pressButton('Continue with Apple');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('ProviderButtons on the sign-in screen', () => {
  async function renderWithGoogle(path, googleRoute = jest.fn(() => buildAuthSession())) {
    await renderAuthRoute(path, { routes: { 'POST /auth/google': googleRoute } });
    return { getRequestBody: () => googleRoute.mock.lastCall[0].body };
  }

  test('sends a referral code entered there', async () => {
    const { getRequestBody } = await renderWithGoogle('/sign-in');
    await pressButton('Have a referral code?');
    await fillField('Referral code (optional)', 'K7M2QX');

    await pressButton('Continue with Google');

    expect(getRequestBody().referralCode).toBe('K7M2QX');
  });

  test('sends the referral code of an abandoned sign-up', async () => {
    const { getRequestBody } = await renderWithGoogle('/sign-in');
    await pressButton('Create an account');
    await fillField('Referral code (optional)', 'K7M2QX');
    await pressButton('Back');

    await pressButton('Continue with Google');

    expect(getRequestBody().referralCode).toBe('K7M2QX');
  });

  test('shows a field error for an unknown referral code', async () => {
    await renderWithGoogle('/sign-in', createErrorRoute('unknown_referral_code'));
    await pressButton('Have a referral code?');
    await fillField('Referral code (optional)', 'AAAAAA');

    await pressButton('Continue with Google');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'We can’t find that code. Check it, or add it later.',
    );
  });
});
