import { screen } from '@testing-library/react-native';

import { createErrorRoute, EMAIL, PASSWORD, renderAuthRoute } from './support';
import { buildAuthSession, buildUnverifiedAccount } from '../../support/accounts';
import { fillField, pressButton } from '../../support/interactions';

async function submitSignUp(signUpRoute, referralCode = '') {
  await renderAuthRoute('/sign-up', { routes: { 'POST /auth/email': signUpRoute } });
  await fillField('Email', EMAIL);
  await fillField('Password', PASSWORD);
  await fillField('Referral code (optional)', referralCode);
  await pressButton('Create account');
}

function createSignUpRoute() {
  return jest.fn(() => buildAuthSession(buildUnverifiedAccount()));
}

describe('SignUpScreen', () => {
  test('shows the new account as unverified', async () => {
    await submitSignUp(createSignUpRoute());

    expect(screen.getByText('Unverified')).toBeOnTheScreen();
  });

  test('sends a pasted referral code without invisible characters', async () => {
    const signUpRoute = createSignUpRoute();

    await submitSignUp(signUpRoute, '\u202aK7M2QX\u202c');

    expect(signUpRoute.mock.lastCall[0].body.referralCode).toBe('K7M2QX');
  });

  test.each([
    { code: 'email_taken', message: /already has an account/ },
    { code: 'unknown_referral_code', message: /can’t find that code/ },
  ])('shows a field error for $code', async ({ code, message }) => {
    await submitSignUp(createErrorRoute(code));

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('prefills the email typed on the sign-in screen', async () => {
    await renderAuthRoute('/sign-in');
    await fillField('Email', 'riley+set@example.com');

    await pressButton('Create an account');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('riley+set@example.com');
  });
});
